import { dayOf } from '@vialdesk/domain/calendar';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { isPastQc } from '@vialdesk/domain/pipeline/progress';
import { searchText } from '@vialdesk/domain/pipeline/search';
import { paramsOf } from '@vialdesk/domain/results/rows';
import { getTableColumns } from 'drizzle-orm';
import { statement } from '../db/database';
import { alerts } from '../db/tables/alerts';
import { orders, stepEvents } from '../db/tables/orders';
import type { Tx } from '../db/transact';
import { settleNotifications } from '../notifications/notify';
import { alertColumns } from './columns';
import { thisOrder } from './detail';
import { wireParams } from './wire';

const insertRow = statement((db) =>
  db
    .insert(orders)
    .values(wireParams(getTableColumns(orders)))
    .prepare('insert_order'),
);

// `paid` is not here: only payments change it.
const pipelineState = wireParams({
  stage: orders.stage,
  sampleStatus: orders.sampleStatus,
  attempt: orders.attempt,
  redraw: orders.redraw,
  tubes: orders.tubes,
  results: orders.results,
  checkedValues: orders.checkedValues,
  receivedAt: orders.receivedAt,
  tatDueAt: orders.tatDueAt,
  breached: orders.breached,
  hasOpenPanic: orders.hasOpenPanic,
  doneAt: orders.doneAt,
  reportKey: orders.reportKey,
  reportUploadedAt: orders.reportUploadedAt,
  reportStatus: orders.reportStatus,
  cancelledAt: orders.cancelledAt,
  cancelReason: orders.cancelReason,
});

const updateRow = statement((db) =>
  db.update(orders).set(pipelineState).where(thisOrder).prepare('save_order'),
);

const appendEvent = statement((db) =>
  db
    .insert(stepEvents)
    .values(wireParams(getTableColumns(stepEvents)))
    .prepare('append_step_event'),
);

const putAlert = statement((db) =>
  db
    .insert(alerts)
    .values(wireParams({ ...alertColumns, labId: alerts.labId }))
    .onConflictDoUpdate({ target: alerts.id, set: wireParams(alertColumns) })
    .prepare('put_alert'),
);

/** A withdrawn report's values are in doubt, so later orders are not compared with them. */
function checkedValuesOf(order: Order): typeof orders.$inferSelect.checkedValues {
  if (!order.patientRef || !isPastQc(order) || order.reportStatus === 'withdrawn') return null;
  const params = paramsOf(order);
  return order.results
    .filter(({ value, rivals }) => value !== null && rivals.length === 0)
    .map(({ paramKey, value }) => [paramKey, value!, params.get(paramKey)!.unit]);
}

async function appendEvents(tx: Tx, { id, labId, history }: Order, from: number): Promise<void> {
  for (let position = from; position < history.length; position++) {
    await appendEvent(tx.db).execute({
      ...history[position],
      orderId: id,
      labId,
      position,
      arrivedAt: tx.now,
    });
  }
}

export async function insertOrder(tx: Tx, order: Order): Promise<void> {
  await insertRow(tx.db).execute({
    ...order,
    acceptedOn: dayOf(order.acceptedAt),
    slotOn: dayOf(order.slotStart),
    searchText: searchText(order),
    checkedValues: null,
  });
  await appendEvents(tx, order, 0);
  tx.changed(order.labId, 'orders', order.id);
}

/** Stores what a rule made of a locked order. Rules leave what they do not change identical. */
export async function saveOrder(tx: Tx, before: Order, after: Order): Promise<void> {
  if (after === before) return;
  const { id, labId } = after;
  await updateRow(tx.db).execute({ ...after, checkedValues: checkedValuesOf(after) });
  await appendEvents(tx, after, before.history.length);
  for (const alert of after.alerts.filter((one) => !before.alerts.includes(one))) {
    await putAlert(tx.db).execute({ ...alert, labId });
    if (alert.resolvedAt)
      await settleNotifications(tx, {
        labId,
        kind: alert.kind,
        targetId: alert.kind === 'panic' ? alert.id : id,
      });
    tx.changed(labId, 'alerts', alert.id);
  }
  tx.changed(labId, 'orders', id);
}
