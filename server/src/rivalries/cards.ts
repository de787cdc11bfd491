import { randomUUID } from 'node:crypto';
import { leadChange } from '@rackmates/core/rivalries/lead';
import { roundKg } from '@rackmates/core/weights/units';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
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
  workout: { userId: string; workoutId: string },
): Promise<void> {
  const { tx, afterCommit } = transaction;
  const isThisOne = ({ workoutId }: { workoutId: string }) => workoutId === workout.workoutId;
  if (!(await sessionsIn(tx, rivalry, workout.userId)).some(isThisOne)) {
    return removeCards(context, transaction, workout.workoutId, rivalry.id);
  }
  const gain = (await gainsIn(tx, rivalry, workout.userId)).find(isThisOne)?.gain ?? 0;
  const [posted] = await tx
    .update(rivalryMessages)
    .set({ gain })
    .where(and(eq(rivalryMessages.workoutId, workout.workoutId), eq(rivalryMessages.rivalryId, rivalry.id)))
    .returning();
  const id = posted?.id ?? randomUUID();
  if (!posted) {
    const marginBefore = roundKg((await marginOverBestRival(tx, rivalry.id, workout.userId)) - gain);
    await appendLine(tx, rivalry, { id, ...workout, marginBefore, gain, createdAt: context.clock.now() });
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
