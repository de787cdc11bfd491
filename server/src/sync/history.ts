import type { HistoryPage } from '@rackmates/core/sync/contract';
import { WORKOUTS_PER_PAGE } from '@rackmates/core/sync/limits';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { readWorkouts } from '../workouts/readWorkouts';
import { workouts } from '../workouts/tables';

function olderThan(startedAt: number | undefined, id: string | undefined) {
  if (startedAt === undefined) return undefined;
  if (id === undefined) return lt(workouts.startedAt, startedAt);
  return sql`(${workouts.startedAt}, ${workouts.id}) < (${sql.param(startedAt, workouts.startedAt)}, ${id})`;
}

export async function readHistory(
  tx: Database,
  userId: string,
  { beforeStartedAt, beforeId }: { beforeStartedAt?: number; beforeId?: string },
): Promise<HistoryPage> {
  const finished = and(eq(workouts.userId, userId), eq(workouts.state, 'finished'));
  const page = await readWorkouts(tx, and(finished, olderThan(beforeStartedAt, beforeId)), WORKOUTS_PER_PAGE);
  const last = page.at(-1);
  const remaining = last ? await tx.$count(workouts, and(finished, olderThan(last.startedAt, last.id))) : 0;
  return { workouts: page, remaining };
}
