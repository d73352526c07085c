import type { Day } from '../calendar';
import { sumOf, type Amount } from './amount';

/** Ledger gross, split by what its orders have paid so far. The two parts sum to it. */
export interface Revenue {
  revenue: Amount;
  collected: Amount;
  outstanding: Amount;
}

export interface RevenueDay extends Revenue {
  date: Day;
}

export function revenueOver(days: readonly RevenueDay[], range: { from: Day; to: Day }): Revenue {
  const within = days.filter(({ date }) => date >= range.from && date <= range.to);
  const total = (part: keyof Revenue): Amount => sumOf(within.map((day) => day[part]));
  return {
    revenue: total('revenue'),
    collected: total('collected'),
    outstanding: total('outstanding'),
  };
}
