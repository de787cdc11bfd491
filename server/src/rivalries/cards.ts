import { randomUUID } from 'node:crypto';
import { leadChange } from '@rackmates/core/rivalries/lead';
import { roundKg } from '@rackmates/core/weights/units';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import type { WorkoutChanged } from '../feature';
import { announceChange, announceMessage } from './announce';
import { rankMembers, readMembers } from './members';
import { appendLine, findMessage } from './messages';
import { gainsIn, sessionsIn } from './scores';
import { rivalryMessages, type RivalryRow } from './tables';

async function marginOverBestRival(tx: Database, rivalryId: string, userId: string): Promise<number> {
  const ranked = rankMembers(await readMembers(tx, rivalryId));
  const own = ranked.find((member) => member.userId === userId);
  const bestRival = ranked.find((member) => member !== own);
  return (own?.score ?? 0) - (bestRival?.score ?? 0);
}

/** Removes a workout's card from one rivalry, or from all. */
export async function removeCards(
  context: Context,
  { tx, afterCommit }: Transaction,
  workoutId: string,
  rivalryId?: string,
) {
  const inRivalry = rivalryId === undefined ? undefined : eq(rivalryMessages.rivalryId, rivalryId);
  const removed = await tx
    .delete(rivalryMessages)
    .where(and(eq(rivalryMessages.workoutId, workoutId), inRivalry))
    .returning();
  for (const card of removed) afterCommit(() => announceChange(context, card.rivalryId));
}

/** Keeps exactly one card for a workout while it counts as finished in the window. Runs after the recount. */
export async function keepCard(
  context: Context,
  transaction: Transaction,
  rivalry: RivalryRow,
  { user, workoutId, before, after, laterFinishedIds }: WorkoutChanged,
): Promise<void> {
  const { tx, afterCommit } = transaction;
  const isChangedWorkout = (row: { workoutId: string }) => row.workoutId === workoutId;
  if (!(await sessionsIn(tx, rivalry, user.id)).some(isChangedWorkout)) {
    return removeCards(context, transaction, workoutId, rivalry.id);
  }
  const gains = await gainsIn(tx, rivalry, user.id);
  const gain = gains.find(isChangedWorkout)?.gain ?? 0;
  const [posted] = await tx
    .update(rivalryMessages)
    .set({ gain })
    .where(and(eq(rivalryMessages.workoutId, workoutId), eq(rivalryMessages.rivalryId, rivalry.id)))
    .returning();
  // An edit must not recreate a card that the operator removed.
  const isEdit = before?.state === 'finished' && before.endedAt === after?.endedAt;
  if (!posted && isEdit) return;
  const id = posted?.id ?? randomUUID();
  if (!posted) {
    const laterGain = gains
      .filter((row) => laterFinishedIds.includes(row.workoutId))
      .reduce((sum, row) => sum + row.gain, 0);
    const marginBefore = roundKg((await marginOverBestRival(tx, rivalry.id, user.id)) - gain - laterGain);
    await appendLine(tx, rivalry, {
      id,
      userId: user.id,
      workoutId,
      marginBefore,
      gain,
      createdAt: context.clock.now(),
    });
  }

  afterCommit(async () => {
    const message = await findMessage(context.db, id);
    if (message?.kind !== 'workout_card') return;
    const isNews = !posted && leadChange(message.card) === 'tookLead';
    await announceMessage(
      context,
      rivalry,
      message,
      isNews ? `${message.author.displayName} took the lead` : undefined,
    );
  });
}
