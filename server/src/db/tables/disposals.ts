import {
  disposalCategories,
  disposalLimits as limits,
  disposalStatuses,
  MAX_PHOTO_BYTES,
} from '@vialdesk/domain/disposals/rules';
import { between, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  numeric,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';
import { labId, staff } from './labs';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

function filled(column: Column, max: number): SQL {
  return between(sql`length(btrim(${column}))`, 1, max).inlineParams();
}

/** The network's field tool may write this table itself, so the table checks its own rows. */
export const disposalRequests = pgTable(
  'disposal_requests',
  {
    id: randomId(),
    labId: labId(),
    requesterName: text().notNull(),
    item: text().notNull(),
    quantity: numeric().notNull(),
    unit: text().notNull(),
    category: text({ enum: disposalCategories }).notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
    status: text({ enum: disposalStatuses }).notNull().default('pending'),
    decidedBy: text(),
    decidedById: text().references(() => staff.id),
    decisionNote: text(),
    decidedAt: instant(),
    /** Whether the lab's owners have been notified. */
    announced: boolean().notNull().default(false),
  },
  (table) => [
    index('disposals_by_age').on(table.labId, table.createdAt, table.id),
    index('disposals_by_status').on(table.labId, table.status, table.createdAt, table.id),
    index('disposals_to_announce')
      .on(table.createdAt)
      .where(sql`not announced`),
    check('disposal_id_valid', sql`${filled(table.id, 100)} and id = btrim(id)`.inlineParams()),
    check('disposal_requester_name_valid', filled(table.requesterName, limits.requesterName)),
    check('disposal_item_valid', filled(table.item, limits.item)),
    check('disposal_unit_valid', filled(table.unit, limits.unit)),
    check('disposal_reason_valid', filled(table.reason, limits.reason)),
    check(
      'disposal_quantity_valid',
      sql`quantity > 0 and quantity <= ${limits.quantity}`.inlineParams(),
    ),
    check('disposal_category_valid', inArray(table.category, disposalCategories).inlineParams()),
    check(
      'disposal_created_at_valid',
      sql`created_at >= '2000-01-01Z' and created_at < '2100-01-01Z'`,
    ),
    check('disposal_status_valid', inArray(table.status, disposalStatuses).inlineParams()),
    check(
      'disposal_decided_in_app',
      sql`num_nonnulls(nullif(status, 'pending'), decided_by, decided_by_id, decided_at) in (0, 4)`,
    ),
  ],
);

export const disposalPhotos = pgTable(
  'disposal_photos',
  {
    key: text().primaryKey(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    disposalId: text()
      .notNull()
      .references(() => disposalRequests.id),
    /** Of the file as it was sent, so that sending it again adds nothing. */
    sha256: text().notNull(),
    /** The owner's name, or null for a photo from the field. */
    addedBy: text(),
    addedAt: instant().notNull(),
  },
  (table) => [uniqueIndex('disposal_photo_once').on(table.disposalId, table.sha256)],
);

/** Where the field tool leaves a photo. An accepted one's row is deleted; a refused one's says why. */
export const disposalPhotoInbox = pgTable(
  'disposal_photo_inbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    disposalId: text()
      .notNull()
      .references(() => disposalRequests.id),
    content: bytes(),
    refusal: text(),
  },
  (table) => [
    index('disposal_photos_waiting')
      .on(table.id)
      .where(sql`refusal is null`),
    check('disposal_photo_has_content', sql`num_nonnulls(content, refusal) = 1`),
    check(
      'disposal_photo_size_valid',
      sql`octet_length(content) <= ${MAX_PHOTO_BYTES}`.inlineParams(),
    ),
  ],
);
