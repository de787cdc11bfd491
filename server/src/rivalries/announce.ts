import type { RivalryMessage } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import type { Context } from '../context';
import { readMembers, standingsOf, userIdsOf } from './members';
import { findReaderIds } from './messages';
import type { RivalryRow } from './tables';

export function push(
  { realtime }: Context,
  rivalry: Pick<RivalryRow, 'id' | 'metric' | 'muscle'>,
  userIds: string[],
  body: string,
): void {
  const path = `/rivalries/${rivalry.id}`;
  realtime.emit(userIds, 'push:message', { topic: 'rivalries', title: rivalryTitle(rivalry), body, path });
}

/** `alsoTo` is for someone who has just left, whose other devices need to know. */
export async function announceChange({ db, realtime }: Context, rivalryId: string, ...alsoTo: string[]) {
  const audience = userIdsOf(await readMembers(db, rivalryId), 'joined', 'invited');
  realtime.emit([...audience, ...alsoTo], 'rivalry:changed', { rivalryId });
}

export async function announceStandings({ db, realtime }: Context, rivalryId: string) {
  const members = await readMembers(db, rivalryId);
  realtime.emit(userIdsOf(members, 'joined'), 'rivalry:standings', {
    rivalryId,
    standings: standingsOf(members),
  });
}

/** Sends a line to the members who may read it. With `notice`, all but its author are notified too. */
export async function announceMessage(
  context: Context,
  rivalry: RivalryRow,
  message: RivalryMessage,
  notice?: string,
) {
  const readers = await findReaderIds(context.db, message.id);
  context.realtime.emit(readers, 'rivalry:message', message);
  const others = readers.filter((id) => id !== message.author.id);
  if (notice !== undefined) push(context, rivalry, others, notice);
}
