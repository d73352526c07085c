import type { Alert } from '@vialdesk/domain/contracts/alerts';
import { idIn, instantIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import { alertKinds, type AlertKind } from '@vialdesk/domain/pipeline/terms';
import { notFound } from '@vialdesk/domain/refusal';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../db/database';
import { alerts } from '../db/tables/alerts';
import { orders } from '../db/tables/orders';
import { readCursor, toPage } from '../http/paging';
import { alertColumns } from '../orders/columns';
import { wireObject } from '../orders/wire';

const { placeholder } = sql;
const { patientName, patientAge, patientSex, tatDueAt } = orders;
const fields = {
  alert: wireObject({ ...alertColumns, patientName, patientAge, patientSex, tatDueAt }),
};

// `panic` sorts before `tat_breach`.
const sortKey = sql`${alerts.kind}, ${alerts.createdAt}, ${alerts.id}`;
const cursorKey = z.tuple([z.enum(alertKinds), instantIn, idIn]);

const selectOpen = statement((db) =>
  db
    .select(fields)
    .from(alerts)
    .innerJoin(orders, eq(orders.id, alerts.orderId))
    .where(
      and(
        eq(alerts.labId, placeholder('labId')),
        isNull(alerts.resolvedAt),
        sql`${alerts.kind} = any(${placeholder('kinds')})`,
        sql`(${sortKey}) > (${placeholder('kind')}, ${placeholder('time')}, ${placeholder('id')})`,
      ),
    )
    .orderBy(sortKey)
    .limit(placeholder('rows'))
    .prepare('open_alerts'),
);

export async function pageOfAlerts(
  db: Db,
  labId: string,
  query: PageQuery & { kind?: AlertKind },
): Promise<Page<Alert>> {
  const [kind, time, id] = readCursor(query.cursor, cursorKey) ?? ['', '-infinity', ''];
  const kinds = query.kind ? [query.kind] : alertKinds;
  const rows = await selectOpen(db).execute({
    labId,
    kinds,
    kind,
    time,
    id,
    rows: query.limit + 1,
  });
  return toPage(
    rows,
    query.limit,
    ({ alert }) => [alert.kind, alert.createdAt, alert.id],
    ({ alert }) => alert,
  );
}

export async function readAlert(db: Db, labId: string, id: string): Promise<Alert> {
  const [row] = await db
    .select(fields)
    .from(alerts)
    .innerJoin(orders, eq(orders.id, alerts.orderId))
    .where(and(eq(alerts.labId, labId), eq(alerts.id, id)));
  if (!row) throw notFound('Alert');
  return row.alert;
}
