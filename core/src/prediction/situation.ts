import { entryWeight, toKg, type Unit } from '../weights/units';
import type { SetEntry } from '../workouts/workout';

/** How many of an exercise's latest sessions the prediction reads. */
export const SESSIONS_READ = 12;

export type PastSet = Pick<SetEntry, 'weightKg' | 'assistKg' | 'typedIn' | 'reps'>;

/** What is known of one exercise when its next set is due. */
export interface Situation {
  /** Newest first. */
  sessions: readonly { sets: readonly PastSet[] }[];
  /** The sets before this one in today's workout. */
  today: readonly PastSet[];
  unit: Unit;
}

/** The number in a row's weight column: the weight, or the help on an assisted exercise. */
export interface Load {
  kg: number;
  typedIn: Unit;
}

export const loadOf = (set: PastSet): Load => ({ kg: set.assistKg ?? set.weightKg, typedIn: set.typedIn });

export const shownLoad = ({ kg, typedIn }: Load, unit: Unit): number => entryWeight(kg, typedIn, unit);

/** The load behind a shown number: the one last stored under it, so that a converted weight never drifts. */
export function loadShownAs(weight: number, { sessions, today, unit }: Situation): Load {
  for (const sets of [today, ...sessions.slice(0, SESSIONS_READ).map((session) => session.sets)]) {
    const used = sets.findLast((set) => shownLoad(loadOf(set), unit) === weight);
    if (used) return loadOf(used);
  }
  return { kg: toKg(weight, unit), typedIn: unit };
}

export interface ShownSet {
  weight: number;
  reps: number;
}

/** A situation in the numbers that the lifter sees, which is where their habits are. */
export interface ShownHistory {
  sessions: ShownSet[][];
  today: ShownSet[];
  unit: Unit;
}

export function asShown({ sessions, today, unit }: Situation): ShownHistory {
  const show = (set: PastSet) => ({ weight: shownLoad(loadOf(set), unit), reps: set.reps });
  return {
    sessions: sessions.slice(0, SESSIONS_READ).map(({ sets }) => sets.map(show)),
    today: today.map(show),
    unit,
  };
}
