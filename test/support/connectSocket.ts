import type { ClientEvents, ServerEvents } from '@rackmates/core/realtime/events';
import { io, type Socket } from 'socket.io-client';

/** Rejects when the handshake is refused. It never reconnects, so it ends with its server. */
export function connectSocket(server: { url: string }, token: string) {
  const socket: Socket<ServerEvents, ClientEvents> = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise<typeof socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
