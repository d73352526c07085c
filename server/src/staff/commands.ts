import type { NewStaff, Staff, StaffEdit } from '@vialdesk/domain/contracts/staff';
import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import { differences, logChanges, type Editor } from '../audit/log';
import { staff } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import {
  claimIdentifiers,
  dropOtherIdentifiers,
  endSignIns,
  forgetPassword,
  identifiersOf,
  openAccount,
  type Contact,
} from './accounts';
import { lockStaffOf, requireFreeContact, requireOwnerKept, requireReachable } from './guards';
import { invite } from './invitation';
import { findMember } from './queries';

const editable = [
  'name',
  'role',
  'email',
  'phone',
  'qualification',
  'registrationNo',
  'active',
] as const;

/** The name must match too: a desk's shared address may pass to somebody new. */
async function findFormerMember(
  tx: Tx,
  person: Contact & Pick<Staff, 'labId' | 'name'>,
): Promise<Staff | undefined> {
  const known = identifiersOf(person);
  const [former] = await tx.db
    .select()
    .from(staff)
    .where(
      and(
        eq(staff.labId, person.labId),
        not(staff.active),
        sql`lower(${staff.name}) = lower(${person.name})`,
        or(inArray(staff.email, known), inArray(staff.phone, known)),
      ),
    );
  return former;
}

export async function addMember(tx: Tx, deps: Deps, by: Editor, fields: NewStaff): Promise<Staff> {
  const person = { email: null, phone: null, ...fields, labId: by.labId };
  requireReachable(deps, person);
  await lockStaffOf(tx, by.labId);
  const former = await findFormerMember(tx, person);
  if (former) return editMember(tx, deps, by, former.id, { ...fields, active: true });

  await requireFreeContact(tx, person);
  const rows = await tx.db
    .insert(staff)
    .values({ ...person, authSubject: await openAccount(tx) })
    .returning();
  const member = rows[0]!;
  await claimIdentifiers(tx, member);
  await logChanges(tx, by, [{ field: 'added', before: null, after: member.role }], member);
  await invite(tx, deps, member);
  tx.changed(by.labId, 'staff', member.id);
  return member;
}

/** Whether an address that sign-in codes went to has been taken off the record. */
function lostAddress({ sms }: Deps, before: Contact, after: Contact): boolean {
  const lost = (field: keyof Contact): boolean =>
    before[field] !== null && before[field] !== after[field];
  return lost('email') || (sms !== null && lost('phone'));
}

export async function editMember(
  tx: Tx,
  deps: Deps,
  by: Editor,
  id: string,
  edit: StaffEdit,
): Promise<Staff> {
  await lockStaffOf(tx, by.labId);
  const before = await findMember(tx.db, by.labId, id);
  const update = edit.active === false ? { ...edit, pushToken: null } : edit;
  const after = { ...before, ...update };
  const changes = differences(editable, before, after);
  if (changes.length === 0) return before;

  if (after.email !== before.email || after.phone !== before.phone) requireReachable(deps, after);
  await requireOwnerKept(tx, before, after);
  if (after.active) await requireFreeContact(tx, after);

  await tx.db.update(staff).set(update).where(eq(staff.id, id));
  await dropOtherIdentifiers(tx, after.authSubject, after);
  if (after.active) await claimIdentifiers(tx, after);

  // The old address may have been mistyped, so whoever read it keeps no way in.
  const readdressed = by.id !== id && lostAddress(deps, before, after);
  if (readdressed) await forgetPassword(tx, after);
  // Sign-ins outlive a deactivation only so that each phone can be told why it was signed out.
  const returned = after.active && !before.active;
  if (readdressed || returned) {
    await endSignIns(tx, after);
    if (after.active) await invite(tx, deps, after);
  }

  await logChanges(tx, by, changes, after);
  tx.changed(by.labId, 'staff', id);
  return after;
}
