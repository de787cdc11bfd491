import type { Refusal } from '@rackmates/core/api/contract';
import type { ClientEvents } from '@rackmates/core/realtime/events';
import { MINUTE } from '@rackmates/core/time/spans';
import type { FastifyBaseLogger } from 'fastify';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { tooManyRequests } from '../http/Refused';
import { invalid, toRefused } from '../http/toRefused';
import type { User } from '../users/tables';

const EVENTS_PER_MINUTE = 120;

type SocketHandler = (user: User, payload: unknown) => Promise<unknown>;
export type SocketHandlers = Partial<Record<keyof ClientEvents, SocketHandler>>;

/** The sender is answered with null, or with the refusal that the handler throws. */
export const socketEvent =
  <Payload>(
    schema: z.ZodType<Payload>,
    handle: (user: User, payload: Payload) => Promise<unknown>,
  ): SocketHandler =>
  async (user, payload) => {
    const read = schema.safeParse(payload);
    if (!read.success) throw invalid(read.error.issues[0]?.message);
    await handle(user, read.data);
  };

const isAnswer = (value: unknown): value is (refusal: Refusal | null) => void => typeof value === 'function';

function eventAllowance() {
  let [count, resetsAt] = [0, 0];
  return () => {
    const now = performance.now();
    if (now >= resetsAt) [count, resetsAt] = [0, now + MINUTE];
    count += 1;
    if (count > EVENTS_PER_MINUTE) throw tooManyRequests(resetsAt - now);
  };
}

/** `sender` is asked afresh for each event, since the session may have ended after the handshake. */
export function answerEvents(
  socket: Socket,
  handlers: SocketHandlers,
  sender: () => Promise<User>,
  log: FastifyBaseLogger,
) {
  const countEvent = eventAllowance();
  async function verdictOn(handle: SocketHandler, payload: unknown) {
    try {
      countEvent();
      await handle(await sender(), payload);
      return null;
    } catch (error) {
      return toRefused(error, log).refusal;
    }
  }
  for (const [name, handle] of Object.entries(handlers)) {
    socket.on(name, async (payload: unknown, answer: unknown) => {
      const refusal = await verdictOn(handle, payload);
      if (isAnswer(answer)) answer(refusal);
    });
  }
}
