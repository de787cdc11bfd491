import { beatenKinds, type Bests, type Lift } from '../records/record';
import type { Unit } from '../weights/units';
import { MAX_REPS, MIN_REPS } from '../workouts/workout';
import { PLATE_STEP } from './gymWeights';
import { isLoggable, likelyWeights } from './likelyWeights';
import { asShown, loadShownAs, SESSIONS_READ, shownLoad, type Load, type Situation } from './situation';
import { toHundredths } from './tally';

const WEIGHT_KEYS = 5;
const REP_KEYS = 12;

const FIRST_WEIGHTS: Record<Unit, number[]> = { kg: [10, 20, 30, 40, 60], lb: [25, 45, 65, 95, 135] };
const NEIGHBOURING_STEPS = [1, -1, 2, -2, 3, -3, 4, -4];

/** Lifters aim for these, so they count a little even when not done lately. */
const ROUND_REPS = [5, 6, 8, 10, 12, 15];
/** What one past set says for the same reps, for one more or fewer, for two, and so on. */
const REP_SPREAD = [2, 0.5, 0.25, 0.12, 0.06, 0.03, 0.015];

const around = (weight: number, unit: Unit) =>
  NEIGHBOURING_STEPS.map((steps) => toHundredths(weight + steps * PLATE_STEP[unit])).filter((near) =>
    isLoggable(near, unit),
  );

/** The dock's five weights, ascending. The row's own load is always among them. */
export function weightKeys(situation: Situation, selected: Load | null): Load[] {
  const { unit } = situation;
  const held = selected ? [shownLoad(selected, unit)] : [];
  const likely = likelyWeights(asShown(situation));
  const centre = likely[0] ?? held.find((weight) => !FIRST_WEIGHTS[unit].includes(weight));
  return [
    ...new Set([...held, ...likely, ...(centre === undefined ? FIRST_WEIGHTS[unit] : around(centre, unit))]),
  ]
    .slice(0, WEIGHT_KEYS)
    .sort((a, b) => a - b)
    .map((weight) => (selected && held.includes(weight) ? selected : loadShownAs(weight, situation)));
}

/** The dock's twelve rep counts, ascending. They rest on past sessions alone, so they stay in place all exercise. */
export function repKeys(sessions: Situation['sessions']): number[] {
  const done = sessions.slice(0, SESSIONS_READ).flatMap(({ sets }) => sets.map(({ reps }) => reps));
  const odds = (reps: number) =>
    done.reduce(
      (sum, past) => sum + (REP_SPREAD[Math.abs(past - reps)] ?? 0),
      Number(ROUND_REPS.includes(reps)),
    );
  const highest = Math.min(MAX_REPS, Math.max(REP_KEYS, ...done.map((reps) => reps + REP_SPREAD.length)));
  return Array.from({ length: highest }, (_, index) => MIN_REPS + index)
    .map((reps) => ({ reps, odds: odds(reps) }))
    .sort((a, b) => b.odds - a.odds || a.reps - b.reps)
    .slice(0, REP_KEYS)
    .map(({ reps }) => reps)
    .sort((a, b) => a - b);
}

/** A gold key would beat a record. With no record yet, no key is gold. */
export const isGoldKey = (bests: Bests, lift: Lift): boolean =>
  Object.keys(bests).length > 0 && beatenKinds(bests, lift).length > 0;
