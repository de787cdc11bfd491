import { beatenKinds, type Bests, type Lift } from '../records/record';
import { fromKg, type Unit } from '../weights/units';
import { MAX_REPS, MAX_WEIGHT_KG, MIN_REPS } from '../workouts/workout';
import { asShown, loadShownAs, SESSIONS_READ, shownLoad, type Load, type Situation } from './situation';
import { likelyWeights, PLATE_STEP } from './weightOdds';

const WEIGHT_KEYS = 5;
const REP_KEYS = 12;

const FIRST_WEIGHTS: Record<Unit, number[]> = { kg: [10, 20, 30, 40, 60], lb: [25, 45, 65, 95, 135] };
const NEIGHBOURING_STEPS = [1, -1, 2, -2, 3, -3, 4, -4];

/** The dock's five weights, ascending. The row's own load is always among them. */
export function weightKeys(situation: Situation, selected: Load | null): Load[] {
  const { unit } = situation;
  const likely = likelyWeights(asShown(situation));
  const held = selected ? shownLoad(selected, unit) : likely[0];
  const wanted =
    held === undefined
      ? FIRST_WEIGHTS[unit]
      : [held, ...likely, ...NEIGHBOURING_STEPS.map((steps) => held + steps * PLATE_STEP[unit])];
  return [...new Set(wanted)]
    .filter((weight) => weight === held || (weight >= 0 && weight <= fromKg(MAX_WEIGHT_KG, unit)))
    .slice(0, WEIGHT_KEYS)
    .sort((a, b) => a - b)
    .map((weight) => (selected && weight === held ? selected : loadShownAs(weight, situation)));
}

/** The dock's twelve rep counts, ascending. They rest on past sessions alone, so they stay in place all exercise. */
export function repKeys(sessions: Situation['sessions']): number[] {
  const done = sessions.slice(0, SESSIONS_READ).flatMap(({ sets }) => sets.map(({ reps }) => reps));
  const odds = (reps: number) => done.reduce((sum, past) => sum + 0.4 ** Math.abs(past - reps), 0);
  return Array.from({ length: MAX_REPS }, (_, index) => MIN_REPS + index)
    .map((reps) => ({ reps, odds: odds(reps) }))
    .sort((a, b) => b.odds - a.odds || a.reps - b.reps)
    .slice(0, REP_KEYS)
    .map(({ reps }) => reps)
    .sort((a, b) => a - b);
}

/** A gold key would beat a record. With no record yet, no key is gold. */
export const isGoldKey = (bests: Bests, lift: Lift): boolean =>
  Object.keys(bests).length > 0 && beatenKinds(bests, lift).length > 0;
