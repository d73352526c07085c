import type { PreviousValue } from '@vialdesk/domain/contracts/order-parts';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { notFound } from '@vialdesk/domain/refusal';
import { versionStatus } from '@vialdesk/domain/reports/versions';
import { paramsOf } from '@vialdesk/domain/results/rows';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { statement, type Db } from '../db/database';
import { alerts } from '../db/tables/alerts';
import { orders, stepEvents } from '../db/tables/orders';
import { cheques, payments } from '../db/tables/payments';
import { reportVersions } from '../db/tables/reports';
import { alertColumns, eventColumns, orderColumns, versionColumns } from './columns';
import { paymentEntry, toPayments } from './payment-entries';
import { toWire, wireList, wireObject } from './wire';

/** How many of a patient's earlier orders are looked through for previous values. */
const VISITS_RECALLED = 10;

const visit = alias(orders, 'visit');
const earlierVisits = sql`(
  select id, accepted_at, received_at, checked_values from ${orders} visit
  where ${visit.labId} = ${orders.labId} and ${visit.patientRef} = ${orders.patientRef}
    and ${visit.acceptedAt} < ${orders.acceptedAt} and ${visit.checkedValues} is not null
  order by ${visit.acceptedAt} desc limit ${sql.raw(String(VISITS_RECALLED))}
) visit`;

const payment = wireObject(getTableColumns(payments));
const cheque = wireObject(paymentEntry.cheque);
const paymentWithCheque = sql<
  [typeof payment._.type, typeof cheque._.type]
>`json_build_array(${payment}, ${cheque})`;

const ofOrder = (table: typeof stepEvents | typeof alerts | typeof reportVersions): SQL =>
  sql`${table} where ${table.orderId} = ${orders.id}`;

/** Everything in an order's detail. One statement reads it all, so its parts always agree. */
export const detailFields = {
  ...orderColumns,
  history: wireList(wireObject(eventColumns), ofOrder(stepEvents), stepEvents.position),
  alerts: wireList(
    wireObject(alertColumns),
    ofOrder(alerts),
    sql`length(${alerts.id}), ${alerts.id}`,
  ),
  versions: wireList(
    wireObject(versionColumns),
    ofOrder(reportVersions),
    desc(reportVersions.version),
  ),
  entries: wireList(
    paymentWithCheque,
    sql`${payments} left join ${cheques} on ${cheques.id} = ${payments.chequeId} where ${payments.orderId} = ${orders.id}`,
    payments.position,
  ),
  visits: wireList(
    wireObject({ orderId: visit.id, at: visit.receivedAt, values: visit.checkedValues }),
    earlierVisits,
    desc(visit.receivedAt),
  ),
};

type DetailRow = SelectResultFields<typeof detailFields>;

/** The newest value of each parameter. One in another unit cannot be compared, and is left out. */
function previousValues({ visits, tests }: DetailRow): PreviousValue[] {
  const wanted = paramsOf({ tests });
  return visits.flatMap(({ orderId, at, values }) =>
    values!
      .filter(
        ([paramKey, , unit]) => wanted.get(paramKey)?.unit === unit && wanted.delete(paramKey),
      )
      .map(([paramKey, value]) => ({ paramKey, value, at: at!, orderId })),
  );
}

export function toOrder(row: DetailRow, now: Date): Order {
  const { versions, entries, visits, ...order } = row;
  const paid = entries.map(([entry, itsCheque]) => ({
    payment: { ...entry, takenAt: new Date(entry.takenAt), recordedAt: new Date(entry.recordedAt) },
    cheque: entry.chequeId ? itsCheque : null,
  }));
  return {
    ...toWire(order),
    previous: previousValues(row),
    reports: versions.map((version) => ({ ...version, status: versionStatus(version, order) })),
    payments: toPayments(paid, now),
  };
}

export const thisOrder = and(
  eq(orders.id, sql.placeholder('id')),
  eq(orders.labId, sql.placeholder('labId')),
);

const selectDetail = statement((db) =>
  db.select(detailFields).from(orders).where(thisOrder).prepare('order_detail'),
);

export async function readOrder(db: Db, labId: string, id: string, now: Date): Promise<Order> {
  const [row] = await selectDetail(db).execute({ id, labId });
  if (!row) throw notFound('Order');
  return toOrder(row, now);
}
