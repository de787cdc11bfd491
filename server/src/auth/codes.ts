import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@rackmates/core/auth/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refused } from '../http/Refused';
import { keyedHash } from './hashes';
import { signInCodes } from './tables';

const MAX_TRIES = 5;

const codeMail = (to: string, code: string) => ({
  to,
  subject: `${code} is your Rackmates code`,
  text: [
    `Your Rackmates sign-in code is ${code}.`,
    `It works once, within ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
  ].join('\n\n'),
});

export async function mailCode({ db, clock, settings, mailer, log }: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: keyedHash(settings.CODE_SECRET, email, code),
    tries: 0,
    expiresAt: clock.now() + CODE_LIFE_MINUTES * MINUTE,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  try {
    await mailer.send(codeMail(email, code));
  } catch (error) {
    log.error({ err: error }, 'a sign-in code could not be mailed');
    throw new Refused(503, {
      code: 'mail_failed',
      message: 'We couldn’t send the code. Check the address and try again in a moment.',
    });
  }
}

/** True once for the right code. The try is counted first, so that guesses sent together gain nothing. */
export async function spendCode(
  { db, clock, settings }: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const ofAddress = eq(signInCodes.email, email);
  const tried = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, clock.now())));
  if (tried.rowCount === 0) return false;
  const codeHash = keyedHash(settings.CODE_SECRET, email, code);
  const spent = await db.delete(signInCodes).where(and(ofAddress, eq(signInCodes.codeHash, codeHash)));
  return spent.rowCount === 1;
}
