import { subjectOf } from '@vialdesk/domain/bookings/patient';
import { formatTime } from '@vialdesk/domain/calendar';
import { describeAlert, ESCALATION_MINUTES, withBreach } from '@vialdesk/domain/pipeline/alerts';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, lt, lte } from 'drizzle-orm';
import { inBatches } from '../db/batches';
import { alerts } from '../db/tables/alerts';
import { isOnTheClock, orders } from '../db/tables/orders';
import type { Deps } from '../deps';
import { mailOwners } from '../mail/queue';
import { notify } from '../notifications/notify';
import { readOrder } from '../orders/detail';
import { saveOrder } from '../orders/save';

export function raiseBreaches(deps: Deps): Promise<void> {
  return inBatches(
    deps,
    (tx, limit) =>
      tx.db
        .select({ id: orders.id, labId: orders.labId })
        .from(orders)
        .where(and(isOnTheClock, lt(orders.tatDueAt, tx.now)))
        .orderBy(orders.tatDueAt)
        .limit(limit)
        .for('no key update', { skipLocked: true }),
    async (tx, { id, labId }) => {
      const order = await readOrder(tx.db, labId, id, tx.now);
      await saveOrder(tx, order, withBreach(order, tx.now.toISOString()));
      await notify(tx, { labId, kind: 'tat_breach', targetId: id, body: subjectOf(order) });
    },
  );
}

export function escalatePanics(deps: Deps): Promise<void> {
  return inBatches(
    deps,
    (tx, limit) =>
      tx.db
        .select()
        .from(alerts)
        .where(
          and(
            isNull(alerts.resolvedAt),
            isNull(alerts.escalatedAt),
            eq(alerts.kind, 'panic'),
            lte(alerts.createdAt, subMinutes(tx.now, ESCALATION_MINUTES)),
          ),
        )
        .limit(limit)
        .for('update', { skipLocked: true }),
    async (tx, alert) => {
      const { id, labId, orderId } = alert;
      const order = await readOrder(tx.db, labId, orderId, tx.now);
      await tx.db.update(alerts).set({ escalatedAt: tx.now }).where(eq(alerts.id, id));
      await notify(tx, {
        labId,
        kind: 'panic_overdue',
        targetId: id,
        body: `${describeAlert(alert)} · ${subjectOf(order)}`,
      });
      await mailOwners(tx, labId, {
        subject: `A panic value on ${orderId} is still open`,
        text:
          `A panic value on ${orderId} has been open since ${formatTime(alert.createdAt)} IST, and nobody is logged as informed.\n\n` +
          `${deps.settings.PUBLIC_URL}/app/alerts/${id}`,
      });
    },
  );
}
