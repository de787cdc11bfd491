import type { Muscle } from '../exercises/exercise';
import { MUSCLE_LABELS } from '../exercises/labels';
import { HOUR } from '../time/spans';

export const METRICS = ['sessions', 'volume', 'muscle'] as const;
export type Metric = (typeof METRICS)[number];

export const RIVALRY_STATES = ['pending', 'active', 'ended', 'cancelled'] as const;
export type RivalryState = (typeof RIVALRY_STATES)[number];

export const MEMBER_STATUSES = ['invited', 'joined', 'left'] as const;

export const MAX_INVITEES = 9;
export const MIN_WEEKS = 1;
export const MAX_WEEKS = 8;
export const MAX_MESSAGE = 500;

/** How long a new rivalry waits for its first join before it is cancelled. */
export const WAIT_FOR_RIVALS = 48 * HOUR;

export const OPEN_STATES: RivalryState[] = ['pending', 'active'];

export const isOpen = ({ state }: { state: RivalryState }): boolean => OPEN_STATES.includes(state);

/** When an open rivalry closes by itself: cancelled if still pending, and otherwise ended. */
export const dueAt = (rivalry: { state: RivalryState; startAt: number; endAt: number }): number =>
  rivalry.state === 'pending' ? rivalry.startAt : rivalry.endAt;

export function rivalryTitle({ metric, muscle }: { metric: Metric; muscle: Muscle | null }): string {
  if (muscle) return `${MUSCLE_LABELS[muscle]} rivalry`;
  return metric === 'sessions' ? 'Sessions rivalry' : 'Volume rivalry';
}
