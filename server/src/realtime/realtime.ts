import type { ServerEventName, ServerEventPayload } from '@rackmates/core/realtime/events';

/** Reaches a lifter's sockets on every server process. */
export interface Realtime {
  emit: <Name extends ServerEventName>(
    userIds: readonly string[],
    name: Name,
    payload: ServerEventPayload<Name>,
  ) => void;
  disconnectUser: (userId: string) => void;
  disconnectSession: (tokenHash: string) => void;
}
