import { formatRupees, minus, ZERO, type Amount } from '../money/amount';
import { Refusal } from '../refusal';

interface Cancellable {
  sampleStatus: string;
  paid: Amount;
  prepaid: Amount;
}

/** Only a no-show can be cancelled. A prepayment is the network's to refund, so it is no bar. */
export function whyNotCancellable(order: Cancellable): Refusal | null {
  if (order.sampleStatus !== 'awaiting') {
    return new Refusal('STEP_NOT_ALLOWED', 'Only an order awaiting its sample can be cancelled.');
  }
  const takenAtDesk = minus(order.paid, order.prepaid);
  if (takenAtDesk === ZERO) return null;
  return new Refusal(
    'CONFLICT',
    `Reverse the ${formatRupees(takenAtDesk)} taken at the desk before cancelling this order.`,
  );
}
