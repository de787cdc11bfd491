import type { ShownHistory, ShownSet } from './situation';

/** A change of weight that the lifter once made, and how much that moment was like this one. */
export interface Precedent {
  from: number;
  to: number;
  likeness: number;
}

/** How fast likeness fades: for each session ago, each set position apart, and by the log ratio of weight and reps. */
const FADE = { age: 0.4, position: 1, weight: 4, reps: 6 };
const FURTHEST_POSITION = 3;
/** Keeps a ratio of weights meaningful near zero. */
const WEIGHT_FLOOR = 5;
/** With no close precedent, lifters keep the weight. */
const STAYING_PUT = 0.05;

const logDistance = (a: number, b: number) => Math.abs(Math.log(a / b));

/**
 * What followed sets like `anchor`. Within an exercise that is the next set of the same session. For its
 * first set, it is the first set of the next session.
 */
export function precedents({ sessions, today }: ShownHistory, anchor: ShownSet): Precedent[] {
  const found = [{ from: anchor.weight, to: anchor.weight, likeness: STAYING_PUT }];
  const add = (from: ShownSet | undefined, to: ShownSet | undefined, age: number, positionsApart = 0) => {
    if (!from || !to) return;
    const distance =
      FADE.age * age +
      FADE.position * Math.min(positionsApart, FURTHEST_POSITION) +
      FADE.weight * logDistance(from.weight + WEIGHT_FLOOR, anchor.weight + WEIGHT_FLOOR) +
      FADE.reps * logDistance(from.reps, anchor.reps);
    found.push({ from: from.weight, to: to.weight, likeness: Math.exp(-distance) });
  };
  const addSession = (sets: ShownSet[], age: number) =>
    sets.forEach((set, position) => add(sets[position - 1], set, age, Math.abs(position - today.length)));

  if (today.length === 0) {
    sessions.forEach((sets, age) => add(sessions[age + 1]?.[0], sets[0], age));
  } else {
    addSession(today, 0);
    sessions.forEach(addSession);
  }
  return found;
}
