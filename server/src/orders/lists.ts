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
import { fromJson, type Json } from '../http/json';
import { readCursor, toPage } from '../http/paging';
import { summaryColumns } from './columns';
import { detailFields, toOrder } from './detail';
import { matchesTerm, termOf } from './search';
import { acceptedThatDay, onlySlottedThatDay, openInLab, urgency, viewConditions } from './views';
import { wireObject, wireText } from './wire';

/** PostgreSQL plans a statement without a name afresh for each set of values. */
const UNNAMED = '';

const { placeholder } = sql;
const rowsWanted = placeholder('rows');
const atStage = sql`(${placeholder('stage')}::text is null or ${orders.stage} = ${placeholder('stage')})`;
const amongIds = sql`(${placeholder('ids')}::text[] is null or ${orders.id} = any(${placeholder('ids')}))`;

// PostgreSQL writes each row's JSON, and the answer carries that text without reading it.
const summary = wireText(wireObject(summaryColumns));

const newestFirst = [desc(orders.acceptedAt), desc(orders.id)];
const recencyKey = z.tuple([instantIn, idIn]);
const older = sql`(${orders.acceptedAt}, ${orders.id}) < (${placeholder('time')}, ${placeholder('id')})`;

const urgencyKey = z.tuple([z.number().int().min(0).max(2), instantIn, idIn]);
const lessUrgent = sql`(${urgency}) > (${placeholder('rank')}, ${placeholder('time')}, ${placeholder('id')})`;

const selectDay = statement((db) => {
  const [accepted, slotted] = [acceptedThatDay, onlySlottedThatDay].map((half) =>
    db
      .select({ summary, acceptedAt: sql`${orders.acceptedAt}`, id: orders.id })
      .from(orders)
      .where(and(half, atStage, older))
      .orderBy(...newestFirst)
      .limit(rowsWanted),
  );
  return unionAll(accepted!, slotted!)
    .orderBy(sql`accepted_at desc, id desc`)
    .limit(rowsWanted)
    .prepare('orders_of_day');
});

const selectFound = statement((db) => {
  // Implied by the stage, and said so that a search for a common name reads only open orders.
  const openUnlessDone = sql`(coalesce(${placeholder('stage')}, 'done') = 'done' or ${isOpen})`;
  // IDs first, because an index alone can give those, and most rows looked at do not match.
  const ids = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.labId, placeholder('labId')), matchesTerm, atStage, openUnlessDone, older))
    .orderBy(...newestFirst)
    .limit(rowsWanted);
  return db
    .select({ summary })
    .from(orders)
    .where(sql`${orders.id} = any(array${ids})`)
    .orderBy(...newestFirst)
    .prepare(UNNAMED);
});

const selectView = statement(
  (db) =>
    new Map(
      orderViews.map((view) => [
        view,
        db
          .select({ summary })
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
    .where(and(openInLab, amongIds, lessUrgent))
    .orderBy(urgency)
    .limit(rowsWanted)
    .prepare('open_order_details'),
);

function pageOfSummaries(
  rows: { summary: Json<OrderSummary> }[],
  limit: number,
  keyOf: (order: OrderSummary) => unknown,
): Page<Json<OrderSummary>> {
  return toPage(
    rows,
    limit,
    (row) => keyOf(fromJson(row.summary)),
    (row) => row.summary,
  );
}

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
): Promise<Page<Json<OrderSummary>>> {
  const rows = await selectView(db)
    .get(view)!
    .execute({
      labId,
      now,
      today: dayOf(now),
      stage: query.stage ?? null,
      ...byUrgencyFrom(query),
    });
  return pageOfSummaries(rows, query.limit, urgencyOf);
}

/** A search, else a view (most urgent first), else a day. Searches and days come newest first. */
export async function pageOfOrders(
  db: Db,
  labId: string,
  query: OrdersQuery,
  now: Date,
): Promise<Page<Json<OrderSummary>>> {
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
  const rows = await (q
    ? selectFound(db).execute({ ...values, ...termOf(q) })
    : selectDay(db).execute(values));
  return pageOfSummaries(rows, limit, (order) => [order.acceptedAt, order.id]);
}

export async function pageOfOpenOrders(
  db: Db,
  labId: string,
  query: PageQuery & { ids?: string[] },
  now: Date,
): Promise<Page<Order>> {
  const rows = await selectOpenDetails(db).execute({
    labId,
    ids: query.ids ?? null,
    ...byUrgencyFrom(query),
  });
  return toPage(
    rows.map((row) => toOrder(row, now)),
    query.limit,
    urgencyOf,
  );
}
