import type { Amount } from '../money/amount';

interface UpiRequest {
  upiId: string;
  payeeName: string;
  amount: Amount;
  orderIds: readonly string[];
  /** Letters and digits that differ for each request, since banks refuse a repeated `tr`. */
  attempt: string;
}

const MAX_NAME = 50;
const MAX_REFERENCE = 35;
const ORDERS_NAMED = 3;

/** The link that UPI apps read from a QR code. It carries order IDs and no patient's name. */
export function upiPayLink({ upiId, payeeName, amount, orderIds, attempt }: UpiRequest): string {
  const more = orderIds.length - ORDERS_NAMED;
  const fields = {
    pa: upiId,
    pn: [...payeeName].slice(0, MAX_NAME).join(''),
    am: amount,
    cu: 'INR',
    tr: `${orderIds[0]}T${attempt}`.replace(/[^\dA-Za-z]/g, '').slice(0, MAX_REFERENCE),
    tn: orderIds.slice(0, ORDERS_NAMED).join(' ') + (more > 0 ? ` and ${more} more` : ''),
  };
  // Not URLSearchParams: UPI links write a space as %20 and leave the address's @ as it is.
  const query = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replace(/%40/g, '@')}`,
  );
  return `upi://pay?${query.join('&')}`;
}
