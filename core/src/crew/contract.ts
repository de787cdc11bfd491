import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { typedText } from '../api/text';
import { MAX_EXERCISE_NAME } from '../exercises/exercise';
import { DAY } from '../time/spans';
import { lifterSchema, normalHandle } from '../users/contract';
import { MAX_REPS, MAX_WEIGHT_KG, MIN_REPS } from '../workouts/workout';
import { CHEER_EMOJI } from './cheers';
import { RELATIONS } from './friendship';

export const MAX_CONTACTS_PER_MATCH = 2000;

const userParams = z.object({ userId: z.uuid().toLowerCase() });
const exerciseName = typedText(MAX_EXERCISE_NAME);
const relation = z.enum(RELATIONS);

const personSchema = lifterSchema.extend({ relation });
/** A lifter, with where the viewer stands with them. */
export type Person = z.infer<typeof personSchema>;

const prSchema = z.object({
  exerciseName,
  weightKg: z.number().min(0).max(MAX_WEIGHT_KG),
  reps: z.int().min(MIN_REPS).max(MAX_REPS),
});
export type SharedPr = z.infer<typeof prSchema>;

const heartbeatSchema = z.object({
  workoutId: z.uuid(),
  // A span and not an instant, so that a wrong clock on the phone does not matter.
  elapsedMs: z.int().min(0).max(DAY),
  exerciseName: exerciseName.nullable().default(null),
  lastPr: prSchema.nullable().default(null),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

const presenceSchema = z.object({
  workoutId: z.uuid(),
  elapsedMs: z.number(),
  exerciseName: z.string().nullable(),
  lastPr: prSchema.nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;

export const newCheerSchema = z.object({
  toUserId: z.uuid(),
  workoutId: z.uuid(),
  emoji: z.enum(CHEER_EMOJI),
});
export type NewCheer = z.infer<typeof newCheerSchema>;

const cheerSchema = z.object({
  id: z.uuid(),
  from: lifterSchema,
  workoutId: z.uuid(),
  emoji: z.string(),
  createdAt: z.number(),
});
export type Cheer = z.infer<typeof cheerSchema>;

const friendFiguresSchema = z.object({
  /** Null on the viewer's own card. */
  friendsSince: z.number().nullable(),
  week: z.object({
    monday: z.string(),
    workouts: z.int(),
    volumeKg: z.number(),
    xp: z.int(),
    trainedDays: z.array(z.string()),
  }),
  recentPrs: z.array(prSchema.extend({ id: z.string(), achievedAt: z.number() })),
});
export type FriendFigures = z.infer<typeof friendFiguresSchema>;

export const crewRoutes = defineRoutes({
  crew: {
    method: 'GET',
    url: '/crew',
    summary: 'Read your friends, who of them is training now, and requests both ways',
    reply: z.object({
      friends: z.array(lifterSchema),
      training: z.array(presenceSchema.extend({ userId: z.uuid(), cheerWaitMs: z.number() })),
      incoming: z.array(lifterSchema),
      outgoing: z.array(lifterSchema),
    }),
  },
  search: {
    method: 'GET',
    url: '/lifters',
    summary: 'Find lifters by the start of their handle',
    query: z.object({ handle: typedText(100).overwrite(normalHandle) }),
    reply: z.object({ people: z.array(personSchema) }),
  },
  matchContacts: {
    method: 'POST',
    url: '/contacts/matches',
    summary: 'Find lifters by the SHA-256 of their lower-cased address; none of the hashes is kept',
    body: z.object({ hashes: z.array(z.hash('sha256')).max(MAX_CONTACTS_PER_MATCH) }),
    reply: z.object({ people: z.array(personSchema) }),
  },
  lifter: {
    method: 'GET',
    url: '/lifters/:userId',
    summary: 'Read a lifter’s card; only friends get its figures',
    params: userParams,
    reply: z.object({ person: personSchema, figures: friendFiguresSchema.nullable() }),
  },
  befriend: {
    method: 'PUT',
    url: '/friends/:userId',
    summary: 'Send a friend request, or accept theirs',
    params: userParams,
    reply: z.object({ relation }),
  },
  unfriend: {
    method: 'DELETE',
    url: '/friends/:userId',
    summary: 'Withdraw your request, decline theirs, or remove a friend',
    params: userParams,
  },
  blocked: {
    method: 'GET',
    url: '/blocks',
    summary: 'List the people you have blocked',
    reply: z.object({ people: z.array(lifterSchema) }),
  },
  block: {
    method: 'PUT',
    url: '/blocks/:userId',
    summary: 'Block someone, friend or not',
    params: userParams,
  },
  unblock: { method: 'DELETE', url: '/blocks/:userId', summary: 'Lift your block', params: userParams },
  heartbeat: {
    method: 'POST',
    url: '/heartbeat',
    summary: 'Show under Training now for the next two minutes',
    body: heartbeatSchema,
  },
  cheer: {
    method: 'POST',
    url: '/cheers',
    summary: 'Cheer a friend’s live workout, at most once a minute',
    body: newCheerSchema,
  },
  cheers: {
    method: 'GET',
    url: '/cheers',
    summary: 'List the cheers that one of your workouts got, oldest first',
    query: z.object({ workoutId: z.uuid() }),
    reply: z.object({ cheers: z.array(cheerSchema) }),
  },
});
