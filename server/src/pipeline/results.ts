import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { Order, ResultsCommand } from '@vialdesk/domain/contracts/orders';
import { describeAlert } from '@vialdesk/domain/pipeline/alerts';
import { Refusal } from '@vialdesk/domain/refusal';
import { applyResults, replacedUnseen } from '@vialdesk/domain/results/entry';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { notify, settleNotifications } from '../notifications/notify';
import { changeOrder } from '../orders/change';

function countRivals({ results }: Order): number {
  return results.flatMap(({ rivals }) => rivals).length;
}

async function announce(
  tx: Tx,
  actor: Actor,
  command: ResultsCommand,
  before: Order,
  after: Order,
): Promise<void> {
  const notice = {
    labId: after.labId,
    targetId: after.id,
    body: subjectOf(after),
    causedBy: actor.id,
  };
  for (const alert of after.alerts.filter((one) => !before.alerts.includes(one))) {
    await notify(tx, {
      ...notice,
      kind: 'panic',
      targetId: alert.id,
      title: `Panic · ${describeAlert(alert)}`,
    });
  }
  const [replaced, ...more] = replacedUnseen(before, after, command, actor.id);
  if (replaced) {
    const title = more.length > 0 ? `${replaced}, and ${more.length} more` : replaced;
    await notify(tx, { ...notice, kind: 'result_conflict', title });
  } else if (countRivals(after) > countRivals(before)) {
    await notify(tx, { ...notice, kind: 'result_conflict' });
  } else if (countRivals(before) > 0 && countRivals(after) === 0) {
    await settleNotifications(tx, { ...notice, kind: 'result_conflict' });
  }
  if (after.reportStatus !== before.reportStatus) {
    await notify(tx, {
      ...notice,
      kind: 'report_withdrawn',
      title: 'Report outdated by a correction',
    });
  }
}

/** A refusal is returned rather than thrown, so that the alerts for its panic values are kept. */
export async function recordResults(
  tx: Tx,
  actor: Actor,
  id: string,
  command: ResultsCommand,
): Promise<Order | Refusal> {
  let before: Order | undefined;
  let refusal: Refusal | undefined;
  const after = await changeOrder(tx, actor, id, (order, stamp) => {
    before = order;
    try {
      return applyResults(order, command, stamp);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
      return applyResults(order, { ...command, alertOnly: true }, stamp);
    }
  });
  await announce(tx, actor, command, before!, after);
  return refusal ?? after;
}
