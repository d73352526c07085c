import type { Staff } from '@vialdesk/domain/contracts/staff';
import { invalid, Refusal } from '@vialdesk/domain/refusal';
import { and, eq, ne, sql } from 'drizzle-orm';
import { labs, staff } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import type { Contact } from './accounts';

/** Makes a lab's staff changes take turns, without holding up its other work. */
export async function lockStaffOf(tx: Tx, labId: string): Promise<void> {
  await tx.db.select({ id: labs.id }).from(labs).where(eq(labs.id, labId)).for('no key update');
}

export function requireReachable({ sms }: Deps, { email, phone }: Contact): void {
  if (email || (sms && phone)) return;
  throw invalid(
    'email',
    sms ? 'Enter an email or a phone number.' : 'Enter an email. Sign-in codes are sent there.',
  );
}

const contactWords = { email: 'email', phone: 'phone number' } as const;

export async function requireFreeContact(
  tx: Tx,
  member: Contact & { labId: string; id?: string },
): Promise<void> {
  for (const field of ['email', 'phone'] as const) {
    const value = member[field];
    if (!value) continue;
    // Two labs may ask for the same person at once. The second waits here, and is then refused.
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${value}, 0))`);
    const [holder] = await tx.db
      .select()
      .from(staff)
      .where(and(eq(staff[field], value), staff.active));
    if (!holder || holder.id === member.id) continue;
    const whose =
      holder.labId === member.labId
        ? `${holder.name}.`
        : 'active staff at another center. That center must deactivate them first.';
    throw new Refusal('CONFLICT', `This ${contactWords[field]} belongs to ${whose}`, { field });
  }
}

export async function requireOwnerKept(tx: Tx, before: Staff, after: Staff): Promise<void> {
  const owns = (member: Staff): boolean => member.active && member.role === 'owner';
  if (!owns(before) || owns(after)) return;
  const others = await tx.db.$count(
    staff,
    and(
      eq(staff.labId, before.labId),
      eq(staff.role, 'owner'),
      staff.active,
      ne(staff.id, before.id),
    ),
  );
  if (others === 0) {
    throw new Refusal('CONFLICT', 'A lab needs an active owner. Make someone else an owner first.');
  }
}
