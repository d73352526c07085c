import type { Staff } from '@vialdesk/domain/contracts/staff';
import { and, eq, notInArray } from 'drizzle-orm';
import { accounts, identifiers } from '../db/tables/accounts';
import { sessions, signInCodes } from '../db/tables/sign-ins';
import type { Tx } from '../db/transact';

export type Contact = Pick<Staff, 'email' | 'phone'>;

export function identifiersOf({ email, phone }: Contact): string[] {
  return [email, phone].filter((identifier) => identifier !== null);
}

export async function openAccount(tx: Tx): Promise<string> {
  const [account] = await tx.db.insert(accounts).values({}).returning();
  return account!.id;
}

export async function dropOtherIdentifiers(
  tx: Tx,
  accountId: string,
  kept: Contact,
): Promise<void> {
  await tx.db
    .delete(identifiers)
    .where(
      and(
        eq(identifiers.accountId, accountId),
        notInArray(identifiers.identifier, identifiersOf(kept)),
      ),
    );
}

/**
 * Makes an active member's email and phone sign in to their account. No two active members share
 * either, so they are only ever taken from an account that cannot sign in.
 */
export async function claimIdentifiers(tx: Tx, member: Staff): Promise<void> {
  const accountId = member.authSubject;
  await tx.db
    .insert(identifiers)
    .values(identifiersOf(member).map((identifier) => ({ identifier, accountId })))
    .onConflictDoUpdate({ target: identifiers.identifier, set: { accountId } });
}

/** An account with no staff record. It never takes an identifier from one that has. */
export async function savePartnerAccount(tx: Tx, id: string, contact: Contact): Promise<void> {
  const accountId = `network:${id}`;
  await tx.db.insert(accounts).values({ id: accountId }).onConflictDoNothing();
  await dropOtherIdentifiers(tx, accountId, contact);
  await tx.db
    .insert(identifiers)
    .values(identifiersOf(contact).map((identifier) => ({ identifier, accountId })))
    .onConflictDoNothing();
}

export async function endSignIns(tx: Tx, member: Staff): Promise<void> {
  await tx.db.delete(signInCodes).where(eq(signInCodes.subject, member.authSubject));
  await tx.db.delete(sessions).where(eq(sessions.staffId, member.id));
}

export async function forgetPassword(tx: Tx, member: Staff): Promise<void> {
  await tx.db
    .update(accounts)
    .set({ passwordHash: null })
    .where(eq(accounts.id, member.authSubject));
}
