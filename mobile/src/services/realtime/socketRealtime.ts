import type { Refusal } from '@rackmates/core/api/contract';
import type { ClientEvents, ServerEvents } from '@rackmates/core/realtime/events';
import { SECOND } from '@rackmates/core/time/spans';
import { io, type Socket } from 'socket.io-client';
import { createSignal } from '../signals/signal';
import { createEventHub } from './eventHub';
import type { Realtime } from './realtime';

const LONGEST_BACKOFF = 30 * SECOND;
const ANSWER_TIMEOUT = 8 * SECOND;

export const socketRealtime: Realtime = ({ url, token, onDismissed }) => {
  const hub = createEventHub();
  const connected = createSignal(false);
  let socket: Socket<ServerEvents, ClientEvents> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO backs off and retries by itself, except after the server refused or dismissed it.
  function dropped() {
    connected.set(false);
    if (socket?.active) return;
    onDismissed();
    retry = setTimeout(open, LONGEST_BACKOFF * (0.5 + Math.random() / 2));
  }

  function open() {
    close();
    // Without long-polling, several server processes need no sticky sessions.
    socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnectionDelayMax: LONGEST_BACKOFF,
      forceNew: true,
    });
    socket.on('connect', () => connected.set(true));
    socket.on('disconnect', dropped);
    socket.on('connect_error', dropped);
    socket.onAny(hub.emit);
  }

  function close() {
    clearTimeout(retry);
    socket?.off().disconnect();
    socket = undefined;
    connected.set(false);
  }

  return {
    connected,
    open,
    close,
    on: hub.on,
    async sendCheer(cheer) {
      // Socket.IO would hold the cheer and send it late.
      if (!socket?.connected) throw new Error('The socket is not connected');
      return socket.timeout(ANSWER_TIMEOUT).emitWithAck('cheer:send', cheer) as Promise<Refusal | null>;
    },
  };
};
