import type { Result, Tube } from '@vialdesk/domain/contracts/order-parts';
import {
  eventKinds,
  rejectionReasons,
  sampleStatuses,
  stages,
} from '@vialdesk/domain/pipeline/terms';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgSequence,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { visitColumns } from './bookings';
import { instant, rupees } from './columns';

export const orderNumbers = pgSequence('order_numbers', { startWith: 10_001 });

/** Work is left on the order. Queries use this very text, so that its partial index serves them. */
export const isOpen = sql`(has_open_panic or (cancelled_at is null and report_status is distinct from 'current'))`;
export const isOnTheClock = sql`(stage <> 'done' and not breached and tat_due_at is not null)`;

export const orders = pgTable(
  'orders',
  {
    id: text().primaryKey(),
    bookingId: text().notNull().unique(),
    acceptedAt: instant().notNull(),
    acceptedOn: date().notNull(),
    slotOn: date().notNull(),
    searchText: text().notNull(),
    stage: text({ enum: stages }).notNull(),
    sampleStatus: text({ enum: sampleStatuses }).notNull(),
    attempt: integer().notNull().default(1),
    receivedAt: instant(),
    tatDueAt: instant(),
    /** Its one breach alert has been raised. */
    breached: boolean().notNull().default(false),
    hasOpenPanic: boolean().notNull().default(false),
    /** When its first report went out. */
    doneAt: instant(),
    reportKey: text(),
    reportUploadedAt: instant(),
    reportStatus: text({ enum: ['current', 'outdated', 'withdrawn'] }),
    paid: rupees().notNull(),
    cancelledAt: instant(),
    cancelReason: text(),
    testNames: json().$type<string[]>().notNull(),
    redraw: json().$type<string[]>().notNull().default([]),
    ...visitColumns,
    tubes: json().$type<Tube[]>().notNull(),
    results: json().$type<Result[]>().notNull().default([]),
    /** The values that passed QC, in brief, for the patient's later orders to show. */
    checkedValues: json().$type<[paramKey: string, value: string, unit: string][]>(),
  },
  (table) => [
    // It carries the search text, so that a search for a common name reads this index alone.
    index('orders_by_acceptance').on(table.labId, table.acceptedAt, table.id, table.searchText),
    index('orders_by_other_slot_day')
      .on(table.labId, table.slotOn, table.acceptedAt, table.id)
      .where(sql`slot_on <> accepted_on`),
    index('orders_open').on(table.labId).where(isOpen),
    index('orders_on_the_clock').on(table.tatDueAt).where(isOnTheClock),
    index('orders_by_completion')
      .on(table.labId, table.doneAt)
      .where(sql`done_at is not null`),
    index('orders_by_patient')
      .on(table.labId, table.patientRef, table.acceptedAt)
      .where(sql`patient_ref is not null`),
    // Without `fastupdate`, a search never has to read through a list of recent writes.
    index('orders_search')
      .using('gin', table.labId, table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
    index('orders_with_dues')
      .on(table.labId, table.acceptedAt, table.id, table.amount, table.paid)
      .where(sql`paid < amount and cancelled_at is null`),
    check('orders_paid_within_amount', sql`paid between 0 and amount`),
  ],
);

/** Only ever added to. */
export const stepEvents = pgTable(
  'step_events',
  {
    orderId: text().notNull(),
    /** From 0, within the order. */
    position: integer().notNull(),
    labId: text().notNull(),
    step: text({ enum: eventKinds }).notNull(),
    /** When it was done, which for a queued step is before it arrived. */
    at: instant().notNull(),
    arrivedAt: instant().notNull(),
    staffId: text().notNull(),
    staffName: text().notNull(),
    sentByName: text(),
    attempt: integer().notNull(),
    reason: text({ enum: rejectionReasons }),
    detail: text(),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.position] }),
    index('step_events_intake')
      .on(table.labId, table.step, table.at)
      .where(sql`step in ('receive', 'reject')`),
  ],
);
