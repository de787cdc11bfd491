import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { typedText } from '../api/text';
import { UNITS } from '../weights/units';
import { TIERS } from '../xp/levels';

/** People type a handle with or without its @, in any letter case. */
export const normalHandle = (typed: string): string => typed.trim().replace(/^@/, '').toLowerCase();

export const handleSchema = z
  .string()
  .overwrite(normalHandle)
  .regex(/^[a-z0-9_]*$/, 'Use only letters a–z, digits and _')
  .min(3, 'Use at least 3 characters')
  .max(20, 'Keep it to 20 characters');

export const displayNameSchema = typedText(40).min(1, 'Enter the name your crew knows you by');

const BODY_WEIGHT_RANGE = 'Enter 20–500 kg (45–1,100 lb), or leave it empty';
export const bodyWeightKgSchema = z
  .number(BODY_WEIGHT_RANGE)
  .min(20, BODY_WEIGHT_RANGE)
  .max(500, BODY_WEIGHT_RANGE)
  .nullable();

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const profileSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  bodyWeightKg: bodyWeightKgSchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'That time zone is not known'),
});

/** A lifter as other people see them. */
export const lifterSchema = z.object({
  id: z.uuid(),
  handle: z.string(),
  displayName: z.string(),
  level: z.int(),
  tier: z.enum(TIERS),
});
export type Lifter = z.infer<typeof lifterSchema>;

/** The signed-in lifter's own account. */
export const meSchema = lifterSchema.extend({
  email: z.string(),
  unit: z.enum(UNITS),
  bodyWeightKg: z.number().nullable(),
  timeZone: z.string(),
  findableByContacts: z.boolean(),
  xp: z.int(),
  isPremium: z.boolean(),
  premiumUntil: z.number().nullable(),
  createdAt: z.number(),
});
export type Me = z.infer<typeof meSchema>;

export const userRoutes = defineRoutes({
  checkHandle: {
    method: 'GET',
    url: '/handles/:handle',
    summary: 'Tell whether the caller can take a handle',
    access: 'session',
    params: z.object({ handle: handleSchema }),
    reply: z.object({ available: z.boolean() }),
  },
  onboard: {
    method: 'POST',
    url: '/me',
    summary: 'Create the profile of a new account; a repeat returns the one that exists',
    access: 'session',
    body: profileSchema.extend({ unit: z.enum(UNITS) }),
    reply: meSchema,
  },
  me: { method: 'GET', url: '/me', summary: 'Read your account', reply: meSchema },
  update: {
    method: 'PATCH',
    url: '/me',
    summary: 'Change your profile',
    body: profileSchema.extend({ findableByContacts: z.boolean() }).partial(),
    reply: meSchema,
  },
  export: {
    method: 'GET',
    url: '/me/export',
    summary: 'Read everything that your account holds, keyed by section',
    reply: z.record(z.string(), z.unknown()),
  },
  remove: { method: 'DELETE', url: '/me', summary: 'Delete your account and all that it holds' },
});
