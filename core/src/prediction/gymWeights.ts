import type { Unit } from '../weights/units';
import type { ShownHistory, ShownSet } from './situation';
import type { Vote } from './tally';

export const PLATE_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

const FADE_PER_SESSION = 0.92;
const UNTRIED_PLATE_STEP = 0.4;
const BOLDEST_INCREASE = 1.15;

/** The weights that this lifter's gym is known to have, each with its freshness from 0 to 1. */
export function knownWeights({ sessions, today }: ShownHistory): Map<number, number> {
  const known = new Map<number, number>();
  [today, ...sessions].forEach((sets, age) => {
    for (const { weight } of sets) if (!known.has(weight)) known.set(weight, FADE_PER_SESSION ** age);
  });
  return known;
}

const heaviest = (sets: ShownSet[]) => Math.max(...sets.map(({ weight }) => weight));

/** The sizes of step that this lifter takes, from set to set and from one session's top weight to the next. */
export function usualSteps({ sessions, today, unit }: ShownHistory): Vote[] {
  const steps: Vote[] = [1, 2].map((plates) => [plates * PLATE_STEP[unit], UNTRIED_PLATE_STEP]);
  const add = (from: number | undefined, to: number, age: number) => {
    if (from !== undefined && from !== to) steps.push([Math.abs(to - from), FADE_PER_SESSION ** age]);
  };
  [today, ...sessions].forEach((sets, age) =>
    sets.forEach((set, position) => add(sets[position - 1]?.weight, set.weight, age)),
  );
  sessions.map(heaviest).forEach((top, age, tops) => add(tops[age + 1], top, age + 1));
  return steps;
}

/** The most that is worth a key. Only in an exercise's first session can the ramp still go anywhere. */
export const withinReach = ({ sessions, unit }: ShownHistory, heaviestKnown: number): number =>
  sessions.length === 0 ? Infinity : heaviestKnown * BOLDEST_INCREASE + 2 * PLATE_STEP[unit];
