import { dayOf, type Day, type Instant } from '../calendar';
import type { Due, DuesTotals } from '../contracts/dues';
import { ageInDays } from './ageing';
import { balanceOf, type Payable } from './limits';
import { totalOf } from './methods';

interface Owing extends Payable {
  patientName: string;
  acceptedAt: Instant;
  chequeBounced: boolean;
}

export function toDue(order: Owing, today: Day): Due {
  const { id, patientName, amount, paid, cashPaid, chequeBounced, cancelledAt } = order;
  const date = dayOf(order.acceptedAt);
  return {
    id,
    orderId: id,
    patientName,
    date,
    ageDays: ageInDays(date, today),
    amount,
    paid,
    balance: balanceOf(order),
    cashPaid,
    chequeBounced,
    cancelledAt: cancelledAt ? new Date(cancelledAt).toISOString() : null,
  };
}

export function totalsOfBands(bands: DuesTotals['bands']): DuesTotals {
  const tallies = Object.values(bands);
  const count = tallies.reduce((sum, tally) => sum + tally.count, 0);
  return { count, amount: totalOf(tallies), bands };
}
