import { totalsOf, type Totals } from '@rackmates/core/progress/totals';
import type { Day, DayRange } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';

export const RECENT_WORKOUTS = 20;

/** History is stored and loaded by calendar quarter, named as `2027-Q1`. Chunks order as strings. */
export type Chunk = string;

/** What is known of a chunk without reading it. */
export interface ChunkSummary extends Totals {
  xp: number;
  days: DayRange;
  exercises: Record<string, [workouts: number, lastAt: number]>;
}

/** Holds only the chunks that have workouts. */
export type HistoryIndex = Record<Chunk, ChunkSummary>;

export const chunkOf = (day: Day): Chunk => `${day.slice(0, 4)}-Q${Math.ceil(Number(day.slice(5, 7)) / 3)}`;

/** Takes digests newest first. */
export function summarise(digests: WorkoutDigest[]): ChunkSummary | undefined {
  const [newest, oldest] = [digests[0], digests.at(-1)];
  if (!newest || !oldest) return undefined;
  const exercises: ChunkSummary['exercises'] = {};
  let xp = 0;
  for (const digest of digests) {
    xp += digest.xp;
    for (const { exerciseId } of digest.exercises) (exercises[exerciseId] ??= [0, digest.startedAt])[0] += 1;
  }
  return { ...totalsOf(digests), xp, days: { from: oldest.day, to: newest.day }, exercises };
}

const newestFirst = (index: HistoryIndex) =>
  Object.entries(index).sort(([one], [other]) => (one < other ? 1 : -1));

export const allChunks = (index: HistoryIndex): Chunk[] => newestFirst(index).map(([chunk]) => chunk);

export const chunksWithin = (index: HistoryIndex, { from, to }: DayRange): Chunk[] =>
  newestFirst(index).flatMap(([chunk, { days }]) => (days.from <= to && from <= days.to ? [chunk] : []));

function newestHolding(index: HistoryIndex, wanted: number, countIn: (summary: ChunkSummary) => number) {
  let found = 0;
  return newestFirst(index).flatMap(([chunk, summary]) => {
    if (found >= wanted || countIn(summary) === 0) return [];
    found += countIn(summary);
    return [chunk];
  });
}

export const recentChunks = (index: HistoryIndex, workouts = RECENT_WORKOUTS): Chunk[] =>
  newestHolding(index, workouts, (summary) => summary.workouts);

export const chunksWithExercise = (index: HistoryIndex, exerciseId: string, sessions: number): Chunk[] =>
  newestHolding(index, sessions, (summary) => summary.exercises[exerciseId]?.[0] ?? 0);
