import { randomUUID } from 'node:crypto';
import { dayIn } from '@rackmates/core/board/zonedDay';
import type { NewRivalry, Rivalry } from '@rackmates/core/rivalries/contract';
import { weeksAhead } from '@rackmates/core/rivalries/endDay';
import { deliverMessage } from '@rackmates/mobile/src/api/messageDelivery';
import { createRivalry, joinRivalry } from '@rackmates/mobile/src/api/rivalries';
import type { DevServer } from '../../server/devServer';
import { grantPremium } from '../../server/grantPremium';
import type { SignedUp } from '../../server/signUp';
import { makeFriends } from '../social/acts';

type Terms = Partial<NewRivalry> & { weeks?: number };

/** Sends the invitations, after seeing to the premium and the friendships that they need. */
export async function challenge(
  server: DevServer,
  creator: SignedUp,
  invitees: SignedUp[],
  { weeks = 1, ...terms }: Terms = {},
): Promise<Rivalry> {
  if (!creator.me.isPremium) await grantPremium(server, creator);
  await makeFriends(creator, ...invitees);
  return createRivalry(creator.api, {
    id: randomUUID(),
    metric: 'volume',
    muscle: null,
    endDay: weeksAhead(dayIn(server.clock.now(), creator.me.timeZone), weeks),
    inviteeIds: invitees.map(({ me }) => me.id),
    ...terms,
  });
}

/** A challenge that everyone joins at once. */
export async function startRivalry(
  server: DevServer,
  creator: SignedUp,
  rivals: SignedUp[],
  terms?: Terms,
): Promise<Rivalry> {
  let rivalry = await challenge(server, creator, rivals, terms);
  for (const { api } of rivals) rivalry = await joinRivalry(api, rivalry.id);
  return rivalry;
}

export const say = ({ api }: Pick<SignedUp, 'api'>, rivalryId: string, body: string) =>
  deliverMessage(api, { id: randomUUID(), rivalryId, body });
