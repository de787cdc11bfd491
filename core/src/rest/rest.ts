import { SECOND } from '../time/spans';
import { MAX_REST_SECONDS, REST_STEP_SECONDS } from '../users/preferences';

/** A deadline and not a count, so that it is right however long the app slept. */
export interface Rest {
  startedAt: number;
  endsAt: number;
}

export const startRest = (at: number, seconds: number): Rest | null =>
  seconds > 0 ? { startedAt: at, endsAt: at + seconds * SECOND } : null;

/** One step more or less. After zero, a step more counts from now. */
export function adjustRest(rest: Rest, direction: -1 | 1, now: number): Rest {
  const step = direction * REST_STEP_SECONDS * SECOND;
  if (rest.endsAt <= now) return direction > 0 ? { startedAt: now, endsAt: now + step } : rest;
  return { ...rest, endsAt: Math.min(now + MAX_REST_SECONDS * SECOND, Math.max(now, rest.endsAt + step)) };
}

export const stepRestSeconds = (seconds: number, direction: -1 | 1): number =>
  Math.min(MAX_REST_SECONDS, Math.max(REST_STEP_SECONDS, seconds + direction * REST_STEP_SECONDS));

/** Whole seconds as a countdown shows them. Negative is time over. */
export const secondsLeft = (rest: Rest, now: number): number =>
  Math.ceil((rest.endsAt - Math.max(now, rest.startedAt)) / SECOND);

export const restLength = (rest: Rest): number => secondsLeft(rest, rest.startedAt);
