import type { Refusal } from '../api/contract';
import type { CustomExercise } from '../exercises/exercise';
import type { Split } from '../splits/split';
import { shiftDay, type Day } from '../time/day';

export const GATES = ['rivalry', 'splits', 'history', 'customExercises'] as const;
export type Gate = (typeof GATES)[number];

export const FREE_HISTORY_DAYS = 90;
export const FREE_CUSTOM_EXERCISES = 3;

/** `premiumUntil` outlives a lapse, and is null for someone who never subscribed. */
export interface Account {
  premiumUntil: number | null;
}

export const isPremiumAt = ({ premiumUntil }: Account, instant: number): boolean =>
  premiumUntil !== null && instant < premiumUntil;

/** The oldest day that a lifter may view, or null when all of their history is open. */
export const firstOpenDay = (isPremium: boolean, today: Day): Day | null =>
  isPremium ? null : shiftDay(today, -FREE_HISTORY_DAYS);

/** A period is locked when its first day is. */
export const isDayLocked = (day: Day, firstOpen: Day | null): boolean =>
  firstOpen !== null && day < firstOpen;

type Slot = Pick<CustomExercise, 'deletedAt' | 'historyOnly'>;

export const takesCustomSlot = ({ deletedAt, historyOnly }: Slot): boolean =>
  deletedAt === null && !historyOnly;

/** How many more exercises a lifter may create or bring back into the picker. */
export const customSlotsLeft = (isPremium: boolean, exercises: readonly Slot[]): number =>
  isPremium ? Infinity : Math.max(0, FREE_CUSTOM_EXERCISES - exercises.filter(takesCustomSlot).length);

interface Arrival {
  account: Account;
  /** The slots that the lifter's other exercises take. */
  slotsTaken: number;
  /** The server's copy, if it has one. */
  stored: Slot | undefined;
  now: number;
}

/** The server never refuses an exercise, since workouts depend on it: one over the limit becomes history-only. */
export function admitCustomExercise<Incoming extends Slot & Pick<CustomExercise, 'createdAt'>>(
  exercise: Incoming,
  { account, slotsTaken, stored, now }: Arrival,
): Incoming {
  const hasEarnedSlot = stored ? takesCustomSlot(stored) : isPremiumAt(account, exercise.createdAt);
  const fits = hasEarnedSlot || isPremiumAt(account, now) || slotsTaken < FREE_CUSTOM_EXERCISES;
  return fits || !takesCustomSlot(exercise) ? exercise : { ...exercise, historyOnly: true };
}

export const maySaveSplit = (isPremium: boolean, split: Pick<Split, 'deletedAt'>): boolean =>
  isPremium || split.deletedAt !== null;

const GATED_ACTIONS: Record<Gate, string> = {
  rivalry: 'Starting a rivalry',
  splits: 'Saving a split',
  history: `Looking back past ${FREE_HISTORY_DAYS} days`,
  customExercises: `Keeping more than ${FREE_CUSTOM_EXERCISES} custom exercises`,
};

/** What the server answers, with status 403, at a closed gate. */
export const gateRefusal = (gate: Gate): Refusal => ({
  code: 'premium_required',
  message: `${GATED_ACTIONS[gate]} needs Premium.`,
});
