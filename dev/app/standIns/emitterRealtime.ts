import type { NewCheer } from '@rackmates/core/crew/contract';
import { createEventHub } from '@rackmates/mobile/src/services/realtime/eventHub';
import type { Realtime } from '@rackmates/mobile/src/services/realtime/realtime';
import { createSignal } from '@rackmates/mobile/src/services/signals/signal';

/** The socket's events with no socket: a test plays the server with `emit`, and reads `sentCheers`. */
export function createEmitterRealtime() {
  const hub = createEventHub();
  const connected = createSignal(false);
  const sentCheers: NewCheer[] = [];
  const realtime: Realtime = () => ({
    connected,
    open: () => connected.set(true),
    close: () => connected.set(false),
    on: hub.on,
    sendCheer(cheer) {
      sentCheers.push(cheer);
      return Promise.resolve(null);
    },
  });
  return { realtime, emit: hub.emit, sentCheers };
}
