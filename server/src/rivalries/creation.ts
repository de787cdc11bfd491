import { dayIn, startOfDayIn } from '@rackmates/core/board/zonedDay';
import { gateRefusal, isPremiumAt } from '@rackmates/core/premium/gates';
import type { NewRivalry } from '@rackmates/core/rivalries/contract';
import { END_DAY_REFUSAL, isValidEndDay } from '@rackmates/core/rivalries/endDay';
import { OPEN_STATES, WAIT_FOR_RIVALS } from '@rackmates/core/rivalries/rivalry';
import { shiftDay } from '@rackmates/core/time/day';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transaction';
import { friendIds } from '../friends/visibility';
import { Refused } from '../http/Refused';
import { lockUser } from '../users/profiles';
import type { User } from '../users/tables';
import { announceChange, push } from './announce';
import { rivalries, rivalryMembers } from './tables';

const MOST_OPEN = 20;

async function check(tx: Database, user: User, { endDay, inviteeIds }: NewRivalry, now: number) {
  if (!isPremiumAt(user, now)) throw new Refused(403, gateRefusal('rivalry'));
  if (!isValidEndDay(endDay, dayIn(now, user.timeZone))) {
    throw new Refused(400, { code: 'bad_end_day', field: 'endDay', message: END_DAY_REFUSAL });
  }
  const friends = await friendIds(tx, user.id);
  if (inviteeIds.some((id) => !friends.includes(id))) {
    const message = 'Someone you picked isn’t in your crew. You can only invite friends.';
    throw new Refused(400, { code: 'not_a_friend', field: 'inviteeIds', message });
  }
  const open = and(eq(rivalries.creatorId, user.id), inArray(rivalries.state, OPEN_STATES));
  if ((await tx.$count(rivalries, open)) >= MOST_OPEN) {
    const message = `You have ${MOST_OPEN} rivalries going. Start another when one ends.`;
    throw new Refused(409, { code: 'too_many_rivalries', message });
  }
}

/** Does nothing when the id is taken, so that a retry makes no second rivalry. */
export const createRivalry = (context: Context, userId: string, form: NewRivalry): Promise<void> =>
  inTransaction(context, async ({ tx, afterCommit }) => {
    const { id, metric, muscle, endDay, inviteeIds } = form;
    const user = await lockUser(tx, userId);
    const now = context.clock.now();
    if ((await tx.$count(rivalries, eq(rivalries.id, id))) > 0) return;
    await check(tx, user, form, now);

    const rivalry = {
      id,
      creatorId: userId,
      metric,
      muscle: metric === 'muscle' ? muscle : null,
      startAt: now + WAIT_FOR_RIVALS,
      endAt: startOfDayIn(shiftDay(endDay, 1), user.timeZone),
    };
    await tx.insert(rivalries).values(rivalry);
    await tx
      .insert(rivalryMembers)
      .values([
        { rivalryId: id, userId, status: 'joined' },
        ...inviteeIds.map((inviteeId) => ({ rivalryId: id, userId: inviteeId, status: 'invited' as const })),
      ]);
    afterCommit(() => announceChange(context, id));
    afterCommit(() => push(context, rivalry, inviteeIds, `${user.displayName} challenged you`));
  });
