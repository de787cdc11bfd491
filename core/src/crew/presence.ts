import { MINUTE, SECOND } from '../time/spans';

export const HEARTBEAT_EVERY = 30 * SECOND;

/** How long after their last heartbeat a lifter still shows under Training now. */
export const PRESENCE_LIFE = 2 * MINUTE;

/** How often Training now is read over HTTP while the socket is down. */
export const POLL_EVERY = 10 * SECOND;
