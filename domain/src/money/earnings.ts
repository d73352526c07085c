import Big from 'big.js';
import { minus, sumOf, toAmount, ZERO, type Amount } from './amount';

/** How an order's price divides between the network, the tax on its fee, and the lab. */
interface Earnings {
  gross: Amount;
  commission: Amount;
  taxable: Amount;
  cgst: Amount;
  sgst: Amount;
  igst: Amount;
  net: Amount;
}

export interface LabTerms {
  /** A fraction: `0.10` is 10%. */
  commissionPct: string;
  stateCode: string;
}

export const entryKinds = ['order', 'cancellation'] as const;
type EntryKind = (typeof entryKinds)[number];

export const entryKindLabels: Record<EntryKind, string> = {
  order: 'Order',
  cancellation: 'Cancellation',
};

const GST_RATE = Big('0.18');

/** Each tax is rounded by itself, so CGST plus SGST can differ from IGST by a paisa. */
export function earningsOn(gross: Amount, lab: LabTerms, platformStateCode: string): Earnings {
  const commission = toAmount(Big(gross).times(lab.commissionPct));
  const sameState = lab.stateCode === platformStateCode;
  const half = sameState ? toAmount(GST_RATE.div(2).times(commission)) : ZERO;
  const igst = sameState ? ZERO : toAmount(GST_RATE.times(commission));
  const net = minus(gross, sumOf([commission, half, half, igst]));
  return { gross, commission, taxable: commission, cgst: half, sgst: half, igst, net };
}

export function gstOf({ cgst, sgst, igst }: Pick<Earnings, 'cgst' | 'sgst' | 'igst'>): Amount {
  return sumOf([cgst, sgst, igst]);
}
