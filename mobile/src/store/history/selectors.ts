import { METRICS, totalsOf, type Totals } from '@rackmates/core/progress/totals';
import type { Day } from '@rackmates/core/time/day';
import { roundKg } from '@rackmates/core/weights/units';
import { isCompleted, type ExerciseSession, type Workout } from '@rackmates/core/workouts/workout';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import type { Chunk } from './chunks';
import type { HistoryState } from './historySlice';

interface LifetimeTotals extends Totals {
  xp: number;
  firstDay: Day | null;
  lastDay: Day | null;
}

type ExerciseUsage = Record<string, { workouts: number; lastAt: number }>;

export const selectIndex = (state: RootState) => state.history.index;

export const selectDeletedWorkoutIds = (state: RootState) => state.history.deletedIds;

export const selectLifetimeTotals = createSelector([selectIndex], (index): LifetimeTotals => {
  const summaries = Object.values(index);
  const totals = { ...totalsOf([]), xp: 0 };
  for (const metric of [...METRICS, 'xp'] as const) {
    totals[metric] = roundKg(summaries.reduce((sum, summary) => sum + summary[metric], 0));
  }
  const days = summaries.flatMap(({ days: { from, to } }) => [from, to]).sort();
  return { ...totals, firstDay: days[0] ?? null, lastDay: days.at(-1) ?? null };
});

export const selectExerciseUsage = createSelector([selectIndex], (index) => {
  const usage: ExerciseUsage = {};
  for (const { exercises } of Object.values(index)) {
    for (const [id, [workouts, lastAt]] of Object.entries(exercises)) {
      const used = (usage[id] ??= { workouts: 0, lastAt });
      used.workouts += workouts;
      used.lastAt = Math.max(used.lastAt, lastAt);
    }
  }
  return usage;
});

/** Counted from the workouts on the device, so it is right offline. Until they are all here, the server knows more. */
export function selectXp(state: RootState): number {
  const { xp } = selectLifetimeTotals(state);
  return state.sync.position.restore ? Math.max(xp, state.account.me?.xp ?? 0) : xp;
}

/** Null if there is no such workout, and undefined while what is loaded cannot tell. */
export function findWorkout(history: HistoryState, id: string): Workout | null | undefined {
  const isIt = (held: { id: string }) => held.id === id;
  if (history.open[id]) return history.open[id];
  let isRuledOut = true;
  for (const chunk of Object.keys(history.index)) {
    const found = history.workouts[chunk]?.find(isIt);
    if (found) return found;
    if (!history.workouts[chunk] && (history.digests[chunk]?.some(isIt) ?? true)) isRuledOut = false;
  }
  return isRuledOut ? null : undefined;
}

/** The lists of these chunks as one, and undefined unless all of them are loaded. */
export function joinChunks<Item>(loaded: Record<Chunk, Item[]>, chunks: Chunk[]): Item[] | undefined {
  const lists = chunks.map((chunk) => loaded[chunk]);
  return lists.every((list) => list !== undefined) ? ([] as Item[]).concat(...lists) : undefined;
}

export function sessionsOf(workouts: Workout[], exerciseId: string, limit: number): ExerciseSession[] {
  const sessions = [];
  for (const { id, day, startedAt, sets: all } of workouts) {
    if (sessions.length >= limit) break;
    const sets = all.filter((set) => set.exerciseId === exerciseId && isCompleted(set));
    if (sets.length > 0) sessions.push({ workoutId: id, day, startedAt, sets });
  }
  return sessions;
}
