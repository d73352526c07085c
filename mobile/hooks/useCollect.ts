import { subjectOf } from '@vialdesk/domain/bookings/patient';
import { dayOf } from '@vialdesk/domain/calendar';
import type { Tender } from '@vialdesk/domain/contracts/tender';
import { shareOut, whyNotCollectable, whyOverDue } from '@vialdesk/domain/payments/allocation';
import { totalOf } from '@vialdesk/domain/payments/methods';
import { useWorkspace } from '@/contexts/SessionContext';
import type { ShownDue } from '@/services/dues';
import { receiptResource } from '@/services/payments';
import { useClock } from './useClock';
import { useEnqueue } from './useOutbox';

type Collect = (
  dues: readonly ShownDue[],
  tenders: Tender[],
) => Promise<
  /** Without a number, the collection is queued or its answer was lost. */
  { ok: true; isQueued: boolean; receiptNo?: string } | { ok: false; message: string }
>;

/** Checks a collection against the balances less queued payments, then queues it. */
export function useCollect(): Collect {
  const enqueue = useEnqueue();
  const clock = useClock();
  const { client } = useWorkspace().cache;

  return async (dues, tenders) => {
    const total = totalOf(tenders);
    const body = { orders: shareOut(total, dues), tenders };
    const message =
      whyOverDue(total, dues) ?? whyNotCollectable(body, dues, dayOf(clock.now()))?.message;
    if (message) return { ok: false, message };

    const subject = dues
      .filter((due) => body.orders.some((share) => share.orderId === due.id))
      .map(subjectOf)
      .join(', ');
    const outcome = await enqueue({ kind: 'collection', input: { body }, subject });
    switch (outcome.status) {
      case 'applied': {
        const value = outcome.answer;
        // The receipt then opens at once, even if the connection drops now.
        if (value) client.setQueryData(receiptResource(value.receiptNo).key, { value, asOf: 0 });
        return { ok: true, isQueued: false, receiptNo: value?.receiptNo };
      }
      case 'queued':
        return { ok: true, isQueued: true };
      case 'refused':
        return { ok: false, message: outcome.error.message };
      case 'unstored':
        return { ok: false, message: outcome.message };
    }
  };
}
