import type { PushMessage } from '@rackmates/core/realtime/push';
import type { PushSource } from '@rackmates/mobile/src/services/push/push';
import { socketPush } from '@rackmates/mobile/src/services/push/socketPush';
import { createEventHub } from '@rackmates/mobile/src/services/realtime/eventHub';

const localEvents = createEventHub();

export const fireLocalPush = (message: PushMessage): void => localEvents.emit('push:message', message);

/** Hears what is fired inside the app, as well as what the server sends. */
export const localPush: PushSource = (session) => {
  const fromServer = socketPush(session);
  const fromInside = socketPush({ ...session, events: localEvents });
  return {
    register: fromServer.register,
    onMessage(listener) {
      const stops = [fromServer.onMessage(listener), fromInside.onMessage(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
};
