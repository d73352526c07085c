import { dayOf, dayStart, plusDays } from '@vialdesk/domain/calendar';
import type { LabQuality } from '@vialdesk/domain/contracts/quality';
import { and, count, desc, eq, gte, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { alerts } from '../db/tables/alerts';
import { orders, stepEvents } from '../db/tables/orders';

function minutesBetween(start: Column, end: Column): SQL {
  return sql`extract(epoch from ${end} - ${start})::float8 / 60`;
}

function median(minutes: SQL): SQL<number | null> {
  return sql`round(percentile_cont(0.5) within group (order by ${minutes}))`;
}

function countWhere(condition: SQL): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::int`;
}

export async function readQuality(
  db: Db,
  labId: string,
  days: number,
  now: Date,
): Promise<LabQuality> {
  const to = dayOf(now);
  const from = plusDays(to, 1 - days);
  const since = dayStart(from);

  const [turnaround] = await db
    .select({
      reports: count(),
      reportsOnTime: countWhere(sql`${orders.doneAt} <= ${orders.tatDueAt}`),
      medianTatMinutes: median(minutesBetween(orders.receivedAt, orders.doneAt)),
    })
    .from(orders)
    .where(and(eq(orders.labId, labId), gte(orders.doneAt, since)));

  const events = (step: 'receive' | 'reject'): SQL | undefined =>
    and(eq(stepEvents.labId, labId), eq(stepEvents.step, step), gte(stepEvents.at, since));
  const [rejected] = await db
    .select({
      samplesRejected: sql<number>`count(distinct (${stepEvents.orderId}, ${stepEvents.attempt}))::int`,
    })
    .from(stepEvents)
    .where(events('reject'));
  const rejections = await db
    .select({ reason: stepEvents.reason, count: count() })
    .from(stepEvents)
    .where(events('reject'))
    .groupBy(stepEvents.reason)
    .orderBy(desc(count()), stepEvents.reason);

  const informed = sql`${alerts.outcome} = 'informed'`;
  const toInform = sql`case when ${informed} then ${minutesBetween(alerts.createdAt, alerts.resolvedAt)} end`;
  const [panic] = await db
    .select({
      panics: countWhere(sql`${alerts.outcome} is distinct from 'entry_error'`),
      panicsInformed: countWhere(informed),
      panicsOpen: countWhere(sql`${alerts.resolvedAt} is null`),
      medianMinutesToInform: median(toInform),
      longestMinutesToInform: sql<number | null>`round(max(${toInform}))`,
    })
    .from(alerts)
    .where(and(eq(alerts.labId, labId), eq(alerts.kind, 'panic'), gte(alerts.createdAt, since)));

  return {
    days,
    from,
    to,
    ...turnaround!,
    ...rejected!,
    ...panic!,
    samplesReceived: await db.$count(stepEvents, events('receive')),
    rejections: rejections.map((row) => ({ ...row, reason: row.reason! })),
  };
}
