import type { Refusal } from '@rackmates/core/api/contract';
import type { NewCheer } from '@rackmates/core/crew/contract';
import type { ServerEventName, ServerEventPayload } from '@rackmates/core/realtime/events';
import type { Signal } from '../signals/signal';

/** One session's line to the server. It can be listened to before it is opened. */
export interface RealtimeConnection {
  connected: Signal;
  /** Connects now, and from then on reconnects by itself until it is closed. */
  open: () => void;
  close: () => void;
  on: <Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEventPayload<Name>) => void,
  ) => () => void;
  /** Resolves with null once the cheer is accepted, and rejects when no answer comes. */
  sendCheer: (cheer: NewCheer) => Promise<Refusal | null>;
}

export type Realtime = (session: {
  url: string;
  token: string;
  /** The server closed or refused the socket on purpose, as it does once the session has ended. */
  onDismissed: () => void;
}) => RealtimeConnection;
