import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { findSession, stillOpen } from '../auth/sessions';
import type { Database } from '../db/database';
import { signedOut } from '../http/Refused';
import { toRefused } from '../http/toRefused';
import type { Realtime } from './realtime';
import { answerEvents, type SocketHandlers } from './socketEvents';

const MAX_EVENT_BYTES = 16 * 1024;
// NOTIFY takes under 8,000 bytes, and the adapter's own threshold lets exactly 8,000 through.
const MAX_NOTIFY_BYTES = 7900;

interface SocketOwner {
  userId: string;
  tokenHash: string;
}

/** Each socket is in two rooms, named by its user's id and by its session's hash. */
export function createSocketServer({ server, log }: FastifyInstance, db: Database) {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketOwner>(server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

  async function lifterBehind(socket: Socket) {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === 'string' ? await findSession(db, token) : undefined;
    if (!session?.user) throw signedOut();
    return { user: session.user, tokenHash: session.tokenHash };
  }

  io.use((socket, next) => {
    lifterBehind(socket).then(
      ({ user, tokenHash }) => {
        socket.data = { userId: user.id, tokenHash };
        next();
      },
      (error: unknown) => {
        const { status, refusal } = toRefused(error, log);
        next(Object.assign(new Error(refusal.message), { data: { status, ...refusal } }));
      },
    );
  });

  const realtime: Realtime = {
    emit(userIds, name, payload) {
      // To Socket.IO, no rooms means everybody.
      if (userIds.length > 0) io.to([...userIds]).emit(name, payload);
    },
    disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
    disconnectSession: (tokenHash) => io.in(tokenHash).disconnectSockets(true),
  };

  return {
    realtime,
    open(adapterPool: Pool, handlers: SocketHandlers) {
      const errorHandler = (error: Error) =>
        log.warn({ err: error }, 'an event did not reach the other processes');
      io.adapter(createAdapter(adapterPool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler }));
      io.on('connection', (socket) => {
        void socket.join([socket.data.userId, socket.data.tokenHash]);
        answerEvents(socket, handlers, async () => (await lifterBehind(socket)).user, log);
      });
    },
    /** Catches a suspension, and a sign-out that this process missed while PostgreSQL was away. */
    dropEndedSessions: async () => {
      const sockets = [...io.sockets.sockets.values()];
      const open = await stillOpen(
        db,
        sockets.map((socket) => socket.data.tokenHash),
      );
      for (const socket of sockets) if (!open.has(socket.data.tokenHash)) socket.disconnect(true);
    },
    close: () => io.close(),
  };
}
