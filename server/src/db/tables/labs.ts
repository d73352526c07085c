import { roles } from '@vialdesk/domain/permissions';
import { sql, type NotNull } from 'drizzle-orm';
import { boolean, index, integer, numeric, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { instant, randomId, type TextColumn } from './columns';

export const labs = pgTable('labs', {
  id: text().primaryKey(),
  name: text().notNull(),
  gstin: text().notNull(),
  stateCode: text().notNull(),
  verified: boolean().notNull().default(false),
  verifiedAt: instant(),
  slaAcceptMinutes: integer().notNull().default(15),
  commissionPct: numeric().notNull(),
  address: text(),
  phone: text(),
  email: text(),
  upiId: text(),
});

export function labId(): NotNull<TextColumn> {
  return text()
    .notNull()
    .references(() => labs.id);
}

export const staff = pgTable(
  'staff',
  {
    id: randomId(),
    labId: labId(),
    authSubject: text()
      .notNull()
      .references(() => accounts.id),
    name: text().notNull(),
    role: text({ enum: roles }).notNull(),
    active: boolean().notNull().default(true),
    pushToken: text(),
    email: text(),
    phone: text(),
    qualification: text(),
    registrationNo: text(),
  },
  (table) => [
    index('staff_by_lab').on(table.labId),
    uniqueIndex('staff_by_account').on(table.authSubject),
    uniqueIndex('staff_active_email')
      .on(table.email)
      .where(sql`active`),
    uniqueIndex('staff_active_phone')
      .on(table.phone)
      .where(sql`active`),
  ],
);
