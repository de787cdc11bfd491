import { normalizeIP } from '@fastify/rate-limit';
import { authRoutes } from '@rackmates/core/auth/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import { eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { Refused } from '../http/Refused';
import { toMe } from '../users/lifter';
import { users } from '../users/tables';
import { countAttempt } from './attempts';
import { mailCode, spendCode } from './codes';
import { dropAbandonedSessions, openSession } from './sessions';
import { sessions, signInAttempts, signInCodes } from './tables';

const wrongCode = () =>
  new Refused(400, {
    code: 'wrong_code',
    field: 'code',
    message: 'That code is wrong or has expired. Check it, or ask for a new one.',
  });

const suspended = (contact: string) =>
  new Refused(403, {
    code: 'suspended',
    message: `This account is suspended. Write to ${contact} to appeal.`,
  });

async function dropExpired({ db, clock }: Context) {
  const now = clock.now();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(signInAttempts).where(lte(signInAttempts.resetsAt, now));
  await dropAbandonedSessions(db, now);
}

export const authFeature = (context: Context): Feature => ({
  routes(serve) {
    const { db, clock, realtime, settings } = context;

    serve(authRoutes.requestCode, async ({ body: { email }, request }) => {
      await countAttempt(context, 'codesPerClient', normalizeIP(request.ip));
      await countAttempt(context, 'codesPerAddress', email);
      await countAttempt(context, 'codesPerAddressDaily', email);
      await mailCode(context, email);
    });

    serve(authRoutes.signIn, async ({ body: { email, code }, request }) => {
      await countAttempt(context, 'triesPerClient', normalizeIP(request.ip));
      if (!(await spendCode(context, email, code))) throw wrongCode();
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (user && user.suspendedAt !== null) throw suspended(settings.OPERATOR_EMAIL);
      const now = clock.now();
      return { token: await openSession(db, email, now), me: user ? toMe(user, now) : null };
    });

    serve(authRoutes.signOut, async ({ session }) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
      realtime.disconnectSession(session.tokenHash);
    });
  },
  jobs: [{ name: 'drop expired sign-ins', everyMs: 10 * MINUTE, run: () => dropExpired(context) }],
  async beforeAccountDeleted({ email }, { tx }) {
    await tx.delete(sessions).where(eq(sessions.email, email));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  },
});
