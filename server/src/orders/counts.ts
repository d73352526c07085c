import { dayOf, dayStart, type Day } from '@vialdesk/domain/calendar';
import type { OrderCounts } from '@vialdesk/domain/contracts/orders';
import { orderViews, stages } from '@vialdesk/domain/pipeline/terms';
import { sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { orders } from '../db/tables/orders';
import { acceptedThatDay, onlySlottedThatDay, openInLab, viewConditions } from './views';

function tally<Name extends string>(
  names: readonly Name[],
  conditionOf: (name: Name) => SQL,
  from: SQL,
): SQL<Record<Name, number>> {
  const pairs = names.map(
    (name) => sql`'${sql.raw(name)}', count(*) filter (where ${conditionOf(name)})`,
  );
  return sql`(select json_build_object(${sql.join(pairs, sql`, `)}) from ${from})`;
}

const ofTheDay = sql`(
  select stage from ${orders} where ${acceptedThatDay}
  union all select stage from ${orders} where ${onlySlottedThatDay}
) listed`;

const selectCounts = statement((db) =>
  db
    .select({
      stages: tally(stages, (stage) => sql`stage = ${stage}`, ofTheDay),
      views: tally(orderViews, (view) => viewConditions[view], sql`${orders} where ${openInLab}`),
    })
    .from(sql`(select) once`)
    .prepare('order_counts'),
);

/** Counted with the lists' own conditions, so that each count equals the list it opens. */
export async function countOrders(
  db: Db,
  labId: string,
  now: Date,
  day: Day = dayOf(now),
): Promise<OrderCounts> {
  const [counts] = await selectCounts(db).execute({
    labId,
    now,
    today: dayOf(now),
    day,
    dayStart: dayStart(day),
  });
  return counts!;
}
