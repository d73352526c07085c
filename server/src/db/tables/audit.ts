import { auditFields } from '@vialdesk/domain/contracts/audit';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { labId, staff } from './labs';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    labId: labId(),
    at: instant().notNull(),
    /** Null where the network made the change. */
    byId: text().references(() => staff.id),
    byName: text().notNull(),
    staffId: text().references(() => staff.id),
    staffName: text(),
    field: text({ enum: auditFields }).notNull(),
    before: text(),
    after: text(),
  },
  (table) => [index('audit_entries_by_lab').on(table.labId, table.id)],
);
