import type { Amount } from '@vialdesk/domain/money/amount';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type TallyColumns = { count: SQL<number>; amount: SQL<Amount> };

/** A sum with two decimals, which is `0.00` over no rows. */
export function sumWhere(amount: SQLWrapper, condition: SQL = sql`true`): SQL<Amount> {
  return sql<Amount>`coalesce(sum(${amount}) filter (where ${condition}), 0.00)`;
}

export function tallyOf(amount: SQLWrapper, condition: SQL = sql`true`): TallyColumns {
  return {
    count: sql<number>`count(*) filter (where ${condition})::int`,
    amount: sumWhere(amount, condition),
  };
}
