import { roundKg } from '../weights/units';
import type { WorkoutDigest } from '../workouts/digest';

export const METRICS = ['workouts', 'sets', 'reps', 'volumeKg', 'durationMs', 'prs'] as const;
export type Metric = (typeof METRICS)[number];
export type Totals = Record<Metric, number>;

export function totalsOf(digests: readonly WorkoutDigest[]): Totals {
  const totals = { workouts: digests.length, sets: 0, reps: 0, volumeKg: 0, durationMs: 0, prs: 0 };
  for (const digest of digests) {
    totals.sets += digest.sets;
    totals.reps += digest.reps;
    totals.volumeKg += digest.volumeKg;
    totals.durationMs += digest.durationMs;
    totals.prs += digest.prs;
  }
  return { ...totals, volumeKg: roundKg(totals.volumeKg) };
}
