import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { Order, StepCommand } from '@vialdesk/domain/contracts/orders';
import { applyStep } from '@vialdesk/domain/pipeline/steps';
import { eventLabels } from '@vialdesk/domain/pipeline/terms';
import type { Tx } from '../db/transact';
import type { Actor } from '../http/actor';
import { notify } from '../notifications/notify';
import { changeOrder } from '../orders/change';

export async function recordStep(
  tx: Tx,
  actor: Actor,
  id: string,
  command: StepCommand,
): Promise<Order> {
  const order = await changeOrder(tx, actor, id, (before, stamp) =>
    applyStep(before, command, stamp),
  );
  const rejected = command.step === 'reject';
  await notify(tx, {
    labId: order.labId,
    kind: rejected ? 'recollect' : 'order_status',
    targetId: id,
    title: rejected ? `Collect again: ${order.redraw.join(', ')}` : eventLabels[command.step],
    body: subjectOf(order),
    causedBy: actor.id,
  });
  return order;
}
