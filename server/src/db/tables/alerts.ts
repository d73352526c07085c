import type { PanicCall } from '@vialdesk/domain/contracts/order-parts';
import { alertKinds, callOutcomes } from '@vialdesk/domain/pipeline/terms';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './orders';

/** Raised and closed only under the order's lock. */
export const alerts = pgTable(
  'alerts',
  {
    id: text().primaryKey(),
    labId: text().notNull(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    kind: text({ enum: alertKinds }).notNull(),
    createdAt: instant().notNull(),
    escalatedAt: instant(),
    resolvedAt: instant(),
    paramKey: text(),
    paramName: text(),
    value: text(),
    unit: text(),
    attempt: integer().notNull(),
    raisedByName: text(),
    outcome: text({ enum: callOutcomes }),
    calls: json().$type<PanicCall[]>().notNull().default([]),
  },
  (table) => [
    index('alerts_by_order').on(table.orderId),
    index('alerts_by_time').on(table.labId, table.kind, table.createdAt),
    index('alerts_open')
      .on(table.labId, table.kind, table.createdAt, table.id)
      .where(sql`resolved_at is null`),
    uniqueIndex('alerts_one_breach')
      .on(table.orderId)
      .where(sql`kind = 'tat_breach'`),
  ],
);
