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
