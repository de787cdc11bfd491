import { HOUR, MINUTE } from '@rackmates/core/time/spans';
import { lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { tooManyRequests } from '../http/Refused';
import { keyedHash } from './hashes';
import { signInAttempts } from './tables';

// A whole gym can share one client address, so those limits are the looser ones.
export const SIGN_IN_LIMITS = {
  codesPerAddress: { max: 5, windowMs: 15 * MINUTE },
  codesPerAddressDaily: { max: 30, windowMs: 24 * HOUR },
  codesPerClient: { max: 30, windowMs: 15 * MINUTE },
  triesPerClient: { max: 100, windowMs: 15 * MINUTE },
};

/** Counts one attempt by `who`, and refuses it when it is over the limit. */
export async function countAttempt(
  { db, clock, settings }: Context,
  limit: keyof typeof SIGN_IN_LIMITS,
  who: string,
): Promise<void> {
  const { max, windowMs } = SIGN_IN_LIMITS[limit];
  const now = clock.now();
  const { keyHash, count, resetsAt } = signInAttempts;
  const lapsed = lte(resetsAt, now);
  const [attempts] = await db
    .insert(signInAttempts)
    .values({ keyHash: keyedHash(settings.CODE_SECRET, limit, who), count: 1, resetsAt: now + windowMs })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning();
  if (attempts && attempts.count > max) throw tooManyRequests(attempts.resetsAt - now);
}
