import { randomUUID } from 'node:crypto';
import {
  DEACTIVATED_MESSAGE,
  NOT_STAFF_MESSAGE,
  SIGNED_OUT_MESSAGE,
  type Tokens,
} from '@vialdesk/domain/contracts/auth';
import { Refusal } from '@vialdesk/domain/refusal';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { statement } from '../db/database';
import { staff } from '../db/tables/labs';
import { sessions } from '../db/tables/sign-ins';
import { transact } from '../db/transact';
import type { Deps } from '../deps';
import type { Actor } from '../http/actor';
import { issueTokens, readRefreshToken } from './tokens';

/** A sign-in ends after this long without a refresh. */
const IDLE_DAYS = 30;

export function signedOut(): Refusal {
  return new Refusal('UNAUTHENTICATED', SIGNED_OUT_MESSAGE);
}

const selectSignIn = statement((db) =>
  db
    .select({
      id: staff.id,
      name: staff.name,
      role: staff.role,
      labId: staff.labId,
      active: staff.active,
    })
    .from(sessions)
    .innerJoin(staff, eq(staff.id, sessions.staffId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.expiresAt, sql`${sql.placeholder('now')}`),
      ),
    )
    .prepare('read_sign_in'),
);

/** Who a sign-in belongs to right now, or why it no longer counts. */
export async function checkSignIn(deps: Deps, sessionId: string): Promise<Actor | Refusal> {
  const [row] = await selectSignIn(deps.db).execute({ sessionId, now: deps.clock().toISOString() });
  if (!row) return signedOut();
  if (!row.active) return new Refusal('DEACTIVATED', DEACTIVATED_MESSAGE);
  return { id: row.id, name: row.name, role: row.role, labId: row.labId, sessionId };
}

/** Signs in somebody who has just proved that the account is theirs. */
export async function startSession(
  deps: Deps,
  accountId: string,
  proof: 'password' | 'code',
): Promise<Tokens> {
  const [member] = await deps.db.select().from(staff).where(eq(staff.authSubject, accountId));
  if (!member) throw new Refusal('NOT_STAFF', NOT_STAFF_MESSAGE);
  if (!member.active) throw new Refusal('DEACTIVATED', DEACTIVATED_MESSAGE);

  const now = deps.clock();
  const [session] = await deps.db
    .insert(sessions)
    .values({
      staffId: member.id,
      lastRefreshId: randomUUID(),
      codeProvedAt: proof === 'code' ? now : null,
      expiresAt: addDays(now, IDLE_DAYS),
    })
    .returning();
  return issueTokens(deps, session!.id, session!.lastRefreshId);
}

function endSession(deps: Deps, sessionId: string): Promise<void> {
  return transact(deps, async (tx) => {
    // The staff row is locked first, as it is when an owner's change ends a sign-in.
    const [member] = await tx.db
      .update(staff)
      .set({ pushToken: null })
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), eq(staff.id, sessions.staffId)))
      .returning({ id: staff.id, labId: staff.labId });
    if (!member) return;
    await tx.db.delete(sessions).where(eq(sessions.id, sessionId));
    tx.changed(member.labId, 'staff', member.id);
  });
}

/**
 * Takes the token exchanged last (its answer may have been lost) or one issued for it. Any other
 * shows that two parties hold this sign-in's tokens, so it ends for both.
 */
export async function refreshSession(deps: Deps, refreshToken: string): Promise<Tokens> {
  const claims = await readRefreshToken(deps, refreshToken);
  if (!claims) throw signedOut();
  const { sid, jti, parent } = claims;
  const holder = await checkSignIn(deps, sid);
  if (holder instanceof Refusal) throw holder;

  const { rowCount } = await deps.db
    .update(sessions)
    .set({ lastRefreshId: jti, expiresAt: addDays(deps.clock(), IDLE_DAYS) })
    .where(and(eq(sessions.id, sid), inArray(sessions.lastRefreshId, [jti, parent])));
  if (rowCount) return issueTokens(deps, sid, jti);

  deps.log.warn({ staffId: holder.id }, 'an old refresh token was reused');
  await endSession(deps, sid);
  throw signedOut();
}

export async function signOut(deps: Deps, refreshToken: string): Promise<void> {
  const claims = await readRefreshToken(deps, refreshToken);
  if (claims) await endSession(deps, claims.sid);
}

export async function clearExpiredSessions({ db, clock }: Deps): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock()));
}
