import {
  bookingStatuses,
  bookingTypes,
  declineReasons,
  sexes,
} from '@vialdesk/domain/bookings/terms';
import type { TestRef } from '@vialdesk/domain/contracts/lab-tests';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, rupees } from './columns';
import { labId } from './labs';

/** What an order takes over from its booking. */
export const visitColumns = {
  labId: labId(),
  type: text({ enum: bookingTypes }).notNull(),
  patientName: text().notNull(),
  patientPhoneMasked: text().notNull(),
  patientRef: text(),
  patientAge: doublePrecision(),
  patientSex: text({ enum: sexes }),
  referrerName: text(),
  callbackPhone: text(),
  slotStart: instant().notNull(),
  address: text(),
  amount: rupees().notNull(),
  prepaid: rupees().notNull(),
  tests: json().$type<TestRef[]>().notNull(),
};

export const bookings = pgTable(
  'bookings',
  {
    id: text().primaryKey(),
    ...visitColumns,
    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    /** When to warn the owners that it is still unanswered. Null once they have been told. */
    remindAt: instant(),
    status: text({ enum: bookingStatuses }).notNull(),
    rejectReason: text({ enum: declineReasons }),
    rejectNote: text(),
    respondedById: text(),
    respondedBy: text(),
    sentByName: text(),
    respondedAt: instant(),
    orderId: text(),
  },
  (table) => [
    index('bookings_by_status').on(table.labId, table.status, table.respondBy, table.id),
    index('bookings_pending')
      .on(table.respondBy)
      .where(sql`status = 'pending'`),
  ],
);
