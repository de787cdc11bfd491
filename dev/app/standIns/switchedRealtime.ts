import type { Realtime } from '@rackmates/mobile/src/services/realtime/realtime';
import { socketRealtime } from '@rackmates/mobile/src/services/realtime/socketRealtime';
import { switches } from '../switches';

/** The real socket, cut while the dev panel's socket switch is off. */
export const switchedRealtime: Realtime = (session) => {
  const connection = socketRealtime(session);
  let stopFollowing: (() => void) | undefined;

  function follow() {
    if (!switches.get().socket || !switches.get().network) connection.close();
    else if (!connection.connected.current()) connection.open();
  }

  return {
    ...connection,
    open() {
      stopFollowing = switches.subscribe(follow);
      follow();
    },
    close() {
      stopFollowing?.();
      connection.close();
    },
  };
};
