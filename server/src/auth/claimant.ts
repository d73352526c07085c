import { createHmac } from 'node:crypto';
import { and, eq, like } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts, identifiers } from '../db/tables/accounts';
import type { Deps } from '../deps';

/** Who somebody says they are. */
interface Claimant {
  /** The account's id, or a stand-in that lets an unknown identifier take the very same steps. */
  subject: string;
  known: boolean;
  email: string | null;
  passwordHash: string | null;
}

/** Keyed, because a plain hash of six digits or a phone number is undone by trying them all. */
export function keyedHash({ settings }: Deps, ...parts: string[]): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

const emails = alias(identifiers, 'emails');

export async function findClaimant(deps: Deps, identifier: string): Promise<Claimant> {
  const standIn = keyedHash(deps, 'identifier', identifier);
  const [account] = await deps.db
    .select({ subject: accounts.id, email: emails.identifier, passwordHash: accounts.passwordHash })
    .from(identifiers)
    .innerJoin(accounts, eq(accounts.id, identifiers.accountId))
    .leftJoin(emails, and(eq(emails.accountId, accounts.id), like(emails.identifier, '%@%')))
    .where(eq(identifiers.identifier, identifier));
  return account
    ? { ...account, known: true }
    : { subject: standIn, known: false, email: null, passwordHash: null };
}
