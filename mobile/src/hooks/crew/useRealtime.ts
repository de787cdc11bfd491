import type { ServerEventName, ServerEventPayload } from '@rackmates/core/realtime/events';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { RealtimeConnection } from '../../services/realtime/realtime';
import { requiredContext } from '../requiredContext';

export const [RealtimeContext, useRealtime] = requiredContext<RealtimeConnection>('The realtime connection');

export function useRealtimeEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayload<Name>) => void,
): void {
  const connection = useRealtime();
  const handle = useEffectEvent(handler);
  useEffect(() => connection.on(name, (payload) => handle(payload)), [connection, name]);
}

/** Runs each time the socket connects, the first time too: whatever was sent before then is lost. */
export function useReconnect(catchUp: () => void): void {
  const { connected } = useRealtime();
  const handle = useEffectEvent(catchUp);
  useEffect(
    () =>
      connected.subscribe((isUp) => {
        if (isUp) handle();
      }),
    [connected],
  );
}

export function useIsConnected(): boolean {
  const { connected } = useRealtime();
  return useSyncExternalStore(connected.subscribe, connected.current);
}
