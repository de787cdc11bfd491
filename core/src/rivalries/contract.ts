import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { typedText } from '../api/text';
import { MUSCLES } from '../exercises/exercise';
import { lifterSchema } from '../users/contract';
import { MAX_INVITEES, MAX_MESSAGE, METRICS, RIVALRY_STATES } from './rivalry';

const standingSchema = z.object({
  /** Null for someone who deleted their account after the result was declared. */
  lifter: lifterSchema.nullable(),
  /** Workouts, or kilograms. */
  score: z.number(),
  rank: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

const rivalrySchema = z.object({
  id: z.uuid(),
  creator: lifterSchema.nullable(),
  metric: z.enum(METRICS),
  muscle: z.enum(MUSCLES).nullable(),
  state: z.enum(RIVALRY_STATES),
  /** While pending, the moment at which it is cancelled unless someone has joined. */
  startAt: z.number(),
  endAt: z.number(),
  /** Everyone who has joined, best first. Once ended, those ranked 1 are the winners. */
  standings: z.array(standingSchema),
  invited: z.array(lifterSchema),
  myStatus: z.enum(['invited', 'joined']),
  unread: z.int(),
});
export type Rivalry = z.infer<typeof rivalrySchema>;

const cardSchema = z.object({
  workoutId: z.uuid(),
  name: z.string(),
  durationMs: z.number(),
  volumeKg: z.number(),
  sets: z.int(),
  prs: z.int(),
  /** The author's score minus the best rival's, as it was without and with this workout. */
  marginBefore: z.number(),
  marginAfter: z.number(),
});
export type RivalryCard = z.infer<typeof cardSchema>;

const lineSchema = z.object({
  id: z.uuid(),
  rivalryId: z.uuid(),
  /** The line's place in its chat, counting from 1. */
  position: z.int(),
  author: lifterSchema,
  createdAt: z.number(),
});

const messageSchema = z.discriminatedUnion('kind', [
  lineSchema.extend({ kind: z.literal('text'), body: z.string() }),
  lineSchema.extend({ kind: z.literal('workout_card'), card: cardSchema }),
]);
export type RivalryMessage = z.infer<typeof messageSchema>;

const messageBodySchema = typedText(MAX_MESSAGE).min(1, 'Write a message first');

export const newRivalrySchema = z
  .object({
    id: z.uuid(),
    metric: z.enum(METRICS),
    muscle: z.enum(MUSCLES).nullable(),
    endDay: z.iso.date('Pick an end date'),
    inviteeIds: z
      .array(z.uuid().toLowerCase())
      .overwrite((ids) => [...new Set(ids)])
      .min(1, 'Invite at least one friend')
      .max(MAX_INVITEES, `Invite up to ${MAX_INVITEES} friends`),
  })
  .refine(({ metric, muscle }) => metric !== 'muscle' || muscle !== null, {
    path: ['muscle'],
    error: 'Pick a muscle group',
  });
export type NewRivalry = z.infer<typeof newRivalrySchema>;

const params = z.object({ rivalryId: z.uuid().toLowerCase() });
const positionSchema = z.int32().min(0);

export const rivalryRoutes = defineRoutes({
  list: {
    method: 'GET',
    url: '/rivalries',
    summary: 'List your invitations and rivalries',
    reply: z.array(rivalrySchema),
  },
  create: {
    method: 'POST',
    url: '/rivalries',
    summary: 'Start a rivalry (premium); a repeat of the same id returns it',
    body: newRivalrySchema,
    reply: rivalrySchema,
  },
  read: {
    method: 'GET',
    url: '/rivalries/:rivalryId',
    summary: 'Read a rivalry with its standings',
    params,
    reply: rivalrySchema,
  },
  join: {
    method: 'PUT',
    url: '/rivalries/:rivalryId/membership',
    summary: 'Accept an invitation',
    params,
    reply: rivalrySchema,
  },
  leave: {
    method: 'DELETE',
    url: '/rivalries/:rivalryId/membership',
    summary: 'Decline an invitation, or leave',
    params,
  },
  cancel: {
    method: 'POST',
    url: '/rivalries/:rivalryId/cancellation',
    summary: 'Call off a rivalry of yours that nobody has joined',
    params,
  },
  messages: {
    method: 'GET',
    url: '/rivalries/:rivalryId/messages',
    summary: 'Read a page of the chat, newest first',
    params,
    query: z.object({ before: z.coerce.number<number>().pipe(positionSchema).optional() }),
    reply: z.object({ messages: z.array(messageSchema), hasOlder: z.boolean() }),
  },
  send: {
    method: 'POST',
    url: '/rivalries/:rivalryId/messages',
    summary: 'Write in the chat; a repeat of the same id returns the first',
    params,
    body: z.object({ id: z.uuid(), body: messageBodySchema }),
    reply: messageSchema,
  },
  markRead: {
    method: 'PUT',
    url: '/rivalries/:rivalryId/read',
    summary: 'Mark the chat as read up to a position',
    params,
    body: z.object({ position: positionSchema }),
  },
});
