import { reportSources } from '@vialdesk/domain/reports/versions';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { labId, staff } from './labs';
import { orders } from './orders';

/** A version's status is not stored: `versionStatus` reads it from this row and its order's. */
export const reportVersions = pgTable(
  'report_versions',
  {
    orderId: text()
      .notNull()
      .references(() => orders.id),
    version: integer().notNull(),
    labId: labId(),
    key: text().notNull().unique(),
    /** What a generated report's QR code holds. It shows the status and never opens the file. */
    code: text().unique(),
    source: text({ enum: reportSources }).notNull(),
    fileName: text().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    releasedAt: instant().notNull(),
    releasedBy: text()
      .notNull()
      .references(() => staff.id),
    releasedByName: text().notNull(),
    reason: text(),
    notice: text(),
    withdrawnAt: instant(),
    withdrawnByName: text(),
    withdrawalReason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.version] }),
    index('report_versions_by_content').on(table.labId, table.sha256),
  ],
);
