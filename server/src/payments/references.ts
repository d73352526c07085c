import {
  referenceKey,
  repeatedReference,
  unusualReference,
  usedReference,
  type Instrument,
} from '@vialdesk/domain/payments/references';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { statement, type Db } from '../db/database';
import { payments } from '../db/tables/payments';

const reversals = alias(payments, 'reversals');

const selectUse = statement((db) =>
  db
    .select({ receiptNo: payments.receiptNo })
    .from(payments)
    .where(
      and(
        eq(payments.labId, sql.placeholder('labId')),
        eq(payments.referenceKey, sql.placeholder('key')),
        notExists(db.select().from(reversals).where(eq(reversals.reverses, payments.id))),
      ),
    )
    .limit(1)
    .prepare('find_reference_use'),
);

/** The number of a receipt on which this reference still stands. */
export async function findReceiptUsing(
  db: Db,
  labId: string,
  instrument: Instrument,
): Promise<string | null> {
  const key = referenceKey(instrument);
  const [use] = key ? await selectUse(db).execute({ labId, key }) : [];
  return use?.receiptNo ?? null;
}

export async function referenceWarnings(
  db: Db,
  labId: string,
  instruments: readonly Instrument[],
): Promise<string[]> {
  const warnings = [];
  for (const [place, instrument] of instruments.entries()) {
    const receiptNo = await findReceiptUsing(db, labId, instrument);
    warnings.push(
      receiptNo && usedReference(receiptNo),
      repeatedReference(instrument, instruments.slice(0, place)),
      unusualReference(instrument),
    );
  }
  return warnings.filter((warning) => warning !== null);
}
