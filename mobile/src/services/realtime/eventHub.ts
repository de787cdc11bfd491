import type { ServerEventName, ServerEventPayload } from '@rackmates/core/realtime/events';
import type { RealtimeConnection } from './realtime';

interface EventHub extends Pick<RealtimeConnection, 'on'> {
  emit: <Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>) => void;
}

export function createEventHub(): EventHub {
  const byName = new Map<ServerEventName, Set<(payload: never) => void>>();
  return {
    on(name, listener) {
      const listeners = byName.get(name) ?? new Set();
      byName.set(name, listeners.add(listener));
      return () => void listeners.delete(listener);
    },
    emit: (name, payload) => byName.get(name)?.forEach((listener) => listener(payload as never)),
  };
}
