import { roles } from '@vialdesk/domain/permissions';
import type { NotNull } from 'drizzle-orm';
import { boolean, index, integer, numeric, pgTable, text } from 'drizzle-orm/pg-core';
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
    authSubject: text().notNull(),
    name: text().notNull(),
    role: text({ enum: roles }).notNull(),
    active: boolean().notNull().default(true),
    pushToken: text(),
    qualification: text(),
    registrationNo: text(),
  },
  (table) => [index('staff_by_lab').on(table.labId)],
);
