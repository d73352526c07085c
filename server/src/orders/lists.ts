import { dayOf, dayStart } from '@vialdesk/domain/calendar';
import { idIn, instantIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import type { Order, OrdersQuery, OrderSummary } from '@vialdesk/domain/contracts/orders';
import { orderViews, type OrderView } from '@vialdesk/domain/pipeline/terms';
import { urgencyOf } from '@vialdesk/domain/pipeline/views';
import { and, desc, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { statement, type Db } from '../db/database';
import { isOpen, orders } from '../db/tables/orders';
import { readCursor, toPage } from '../http/paging';
import { summaryColumns } from './columns';
import { detailFields, toOrder } from './detail';
import { matching } from './search';
import { acceptedThatDay, onlySlottedThatDay, openInLab, urgency, viewConditions } from './views';
import { toWire } from './wire';

const { placeholder } = sql;
const rowsWanted = placeholder('rows');
const atStage = sql`(${placeholder('stage')}::text is null or ${orders.stage} = ${placeholder('stage')})`;

const recencyKey = z.tuple([instantIn, idIn]);
const older = sql`(${orders.acceptedAt}, ${orders.id}) < (${placeholder('time')}, ${placeholder('id')})`;

const urgencyKey = z.tuple([z.number().int().min(0).max(2), instantIn, idIn]);
const lessUrgent = sql`(${urgency}) > (${placeholder('rank')}, ${placeholder('time')}, ${placeholder('id')})`;

const selectDay = statement((db) => {
  const [accepted, slotted] = [acceptedThatDay, onlySlottedThatDay].map((half) =>
    db
      .select(summaryColumns)
      .from(orders)
      .where(and(half, atStage, older))
      .orderBy(desc(orders.acceptedAt), desc(orders.id))
      .limit(rowsWanted),
  );
  return unionAll(accepted!, slotted!)
    .orderBy(sql`accepted_at desc, id desc`)
    .limit(rowsWanted)
    .prepare('orders_of_day');
});

const selectView = statement(
  (db) =>
    new Map(
      orderViews.map((view) => [
        view,
        db
          .select(summaryColumns)
          .from(orders)
          .where(and(openInLab, viewConditions[view], atStage, lessUrgent))
          .orderBy(urgency)
          .limit(rowsWanted)
          .prepare(`orders_in_${view}`),
      ]),
    ),
);

const selectOpenDetails = statement((db) =>
  db
    .select(detailFields)
    .from(orders)
    .where(and(openInLab, lessUrgent))
    .orderBy(urgency)
    .limit(rowsWanted)
    .prepare('open_order_details'),
);

function byUrgencyFrom({ cursor, limit }: PageQuery): Record<string, unknown> {
  const [rank, time, id] = readCursor(cursor, urgencyKey) ?? [0, '-infinity', ''];
  return { rank, time, id, rows: limit + 1 };
}

async function pageOfView(
  db: Db,
  labId: string,
  view: OrderView,
  query: OrdersQuery,
  now: Date,
): Promise<Page<OrderSummary>> {
  const rows = await selectView(db)
    .get(view)!
    .execute({
      labId,
      now,
      today: dayOf(now),
      stage: query.stage ?? null,
      ...byUrgencyFrom(query),
    });
  return toPage(rows.map(toWire), query.limit, urgencyOf, (order) => order);
}

/** A search, else a view (most urgent first), else a day. Searches and days come newest first. */
export async function pageOfOrders(
  db: Db,
  labId: string,
  query: OrdersQuery,
  now: Date,
): Promise<Page<OrderSummary>> {
  const { q, view, date: day = dayOf(now), limit } = query;
  if (view && !q) return pageOfView(db, labId, view, query, now);

  const [time, id] = readCursor(query.cursor, recencyKey) ?? ['infinity', ''];
  const values = {
    labId,
    day,
    dayStart: dayStart(day),
    stage: query.stage ?? null,
    time,
    id,
    rows: limit + 1,
  };
  // Implied by the stage, and said so that a search for a common name reads only open orders.
  const unfinished = query.stage && query.stage !== 'done' ? isOpen : undefined;
  const select = q
    ? db
        .select(summaryColumns)
        .from(orders)
        .where(and(eq(orders.labId, labId), matching(q), atStage, unfinished, older))
        .orderBy(desc(orders.acceptedAt), desc(orders.id))
        .limit(rowsWanted)
    : selectDay(db);
  return toPage(
    await select.execute(values),
    limit,
    (order) => [order.acceptedAt, order.id],
    toWire,
  );
}

export async function pageOfOpenOrders(
  db: Db,
  labId: string,
  query: PageQuery,
  now: Date,
): Promise<Page<Order>> {
  const rows = await selectOpenDetails(db).execute({ labId, ...byUrgencyFrom(query) });
  return toPage(
    rows.map((row) => toOrder(row, now)),
    query.limit,
    urgencyOf,
    (order) => order,
  );
}
