import { randomInt } from 'node:crypto';
import { isEmail } from '@vialdesk/domain/accounts/identifier';
import { CODE_DIGITS, CODE_MINUTES, type Tokens } from '@vialdesk/domain/contracts/auth';
import { Refusal } from '@vialdesk/domain/refusal';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { signInCodes as codes } from '../db/tables/sign-ins';
import type { Deps } from '../deps';
import { deliver } from '../mail/deliver';
import { findClaimant, keyedHash } from './claimant';
import { countTry, forgetTries, giveTryBack } from './limits';
import { startSession } from './sessions';

const CODE_TRIES = 5;

async function requireMailServer({ mail, log }: Deps): Promise<void> {
  await mail.check?.().catch((err: unknown) => {
    log.warn({ err }, 'mail server unreachable');
    throw new Refusal(
      'UNAVAILABLE',
      'Codes cannot be sent right now. Use your password, or try again in a moment.',
    );
  });
}

/** Does the same work for every identifier, and answers without waiting for the delivery. */
export async function sendCode(
  deps: Deps,
  address: string,
  identifier: string,
): Promise<{ message: string }> {
  const bySms = deps.sms !== null && !isEmail(identifier);
  await countTry(deps, 'addressCodesSent', address);
  if (!bySms) await requireMailServer(deps);
  const { subject, known, email } = await findClaimant(deps, identifier);
  await countTry(deps, 'accountCodesSent', subject);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: keyedHash(deps, 'code', subject, code),
    tries: 0,
    expiresAt: addMinutes(deps.clock(), CODE_MINUTES),
  };
  await deps.db
    .insert(codes)
    .values({ subject, ...fresh })
    .onConflictDoUpdate({ target: codes.subject, set: fresh });

  const to = bySms ? identifier : email;
  if (known && to) {
    const text =
      `${code} is your Vialdesk sign-in code. It works once, for ${CODE_MINUTES} minutes. ` +
      'Do not share it with anyone.';
    setImmediate(() => {
      deliver(deps, { to, subject: 'Your Vialdesk sign-in code', text }).catch((err: unknown) =>
        deps.log.error({ err }, 'sign-in code not sent'),
      );
    });
  }
  return {
    message: `If this is a partner account, a code is on its way by ${bySms ? 'SMS' : 'email'}.`,
  };
}

/** The try is taken in one statement and the code in another, so neither can be had twice. */
async function spendCode(deps: Deps, subject: string, code: string): Promise<boolean> {
  const theirs = eq(codes.subject, subject);
  const tried = await deps.db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(theirs, lt(codes.tries, CODE_TRIES), gt(codes.expiresAt, deps.clock())));
  if (!tried.rowCount) return false;
  await countTry(deps, 'accountCodeGuesses', subject);
  const spent = await deps.db
    .delete(codes)
    .where(and(theirs, eq(codes.codeHash, keyedHash(deps, 'code', subject, code))));
  return spent.rowCount === 1;
}

export async function signInWithCode(
  deps: Deps,
  address: string,
  { identifier, code }: { identifier: string; code: string },
): Promise<Tokens> {
  await countTry(deps, 'addressGuesses', address);
  const { subject, known } = await findClaimant(deps, identifier);
  if (!(await spendCode(deps, subject, code)) || !known) {
    throw new Refusal('UNAUTHENTICATED', 'That code is wrong or has expired.');
  }
  await Promise.all([
    giveTryBack(deps, 'addressGuesses', address),
    giveTryBack(deps, 'addressCodesSent', address),
    forgetTries(deps, 'accountCodesSent', subject),
    forgetTries(deps, 'accountCodeGuesses', subject),
  ]);
  return startSession(deps, subject, 'code');
}

export async function clearExpiredCodes({ db, clock }: Deps): Promise<void> {
  await db.delete(codes).where(lte(codes.expiresAt, clock()));
}
