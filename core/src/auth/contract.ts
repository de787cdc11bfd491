import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { meSchema } from '../users/contract';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .check(z.email('Enter a full email address'));

const codeSchema = z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter all ${CODE_LENGTH} digits`);

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    url: '/auth/code',
    summary: 'Mail a one-time sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
  },
  signIn: {
    method: 'POST',
    url: '/auth/session',
    summary: 'Exchange a code for a session token; `me` is null until onboarding is done',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    reply: z.object({ token: z.string(), me: meSchema.nullable() }),
  },
  signOut: { method: 'DELETE', url: '/auth/session', summary: 'End this session', access: 'session' },
});
