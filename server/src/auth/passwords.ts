import { hash, verify } from '@node-rs/argon2';
import type { Tokens } from '@vialdesk/domain/contracts/auth';
import type { NewPassword, PasswordState } from '@vialdesk/domain/contracts/me';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, ne } from 'drizzle-orm';
import { accounts } from '../db/tables/accounts';
import { staff } from '../db/tables/labs';
import { sessions } from '../db/tables/sign-ins';
import { transact } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { findClaimant } from './claimant';
import { countTry, forgetTries, giveTryBack } from './limits';
import { signedOut, startSession } from './sessions';

/** How long after a code sign-in a forgotten password can be replaced. */
const RESET_MINUTES = 15;

/** Hashing takes as long as verifying, so an account without a password answers no sooner. */
function matches(passwordHash: string | null, password: string): Promise<boolean> {
  return passwordHash ? verify(passwordHash, password) : hash(password).then(() => false);
}

export async function signInWithPassword(
  deps: Deps,
  address: string,
  { identifier, password }: { identifier: string; password: string },
): Promise<Tokens> {
  await countTry(deps, 'addressGuesses', address);
  const { subject, passwordHash } = await findClaimant(deps, identifier);
  await countTry(deps, 'accountPasswords', subject);
  if (!(await matches(passwordHash, password))) {
    throw new Refusal('UNAUTHENTICATED', 'Wrong email, phone or password.');
  }
  await Promise.all([
    giveTryBack(deps, 'addressGuesses', address),
    forgetTries(deps, 'accountPasswords', subject),
  ]);
  return startSession(deps, subject, 'password');
}

interface Credentials {
  accountId: string;
  passwordHash: string | null;
  state: PasswordState;
}

async function credentialsOf({ db, clock }: Deps, actor: Actor): Promise<Credentials> {
  const [row] = await db
    .select({
      accountId: accounts.id,
      passwordHash: accounts.passwordHash,
      codeProvedAt: sessions.codeProvedAt,
    })
    .from(sessions)
    .innerJoin(staff, eq(staff.id, sessions.staffId))
    .innerJoin(accounts, eq(accounts.id, staff.authSubject))
    .where(eq(sessions.id, actor.sessionId));
  if (!row) throw signedOut();
  const { codeProvedAt, ...account } = row;
  const isSet = account.passwordHash !== null;
  const justProved = codeProvedAt !== null && codeProvedAt > subMinutes(clock(), RESET_MINUTES);
  return { ...account, state: { isSet, needsCurrent: isSet && !justProved } };
}

export async function passwordStateOf(deps: Deps, actor: Actor): Promise<PasswordState> {
  return (await credentialsOf(deps, actor)).state;
}

export async function savePassword(
  deps: Deps,
  actor: Actor,
  { password, currentPassword }: NewPassword,
): Promise<void> {
  const { accountId, passwordHash: oldHash, state } = await credentialsOf(deps, actor);
  if (state.needsCurrent) {
    if (!currentPassword) throw invalid('currentPassword', 'Enter your current password.');
    await countTry(deps, 'accountPasswords', accountId);
    if (!(await matches(oldHash, currentPassword))) {
      throw invalid('currentPassword', 'That is not your current password.');
    }
  }

  const passwordHash = await hash(password);
  await transact(deps, async (tx) => {
    await tx.db.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    if (!state.isSet) return;
    await tx.db
      .delete(sessions)
      .where(and(eq(sessions.staffId, actor.id), ne(sessions.id, actor.sessionId)));
    tx.changed(actor.labId, 'staff', actor.id);
  });
  await forgetTries(deps, 'accountPasswords', accountId);
}
