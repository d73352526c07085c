import { orderAlertSchema, stepEventSchema } from '@vialdesk/domain/contracts/order-parts';
import { orderSchema, orderSummarySchema } from '@vialdesk/domain/contracts/orders';
import { reportVersionSchema } from '@vialdesk/domain/contracts/report-version';
import { getTableColumns, type Table } from 'drizzle-orm';
import { alerts } from '../db/tables/alerts';
import { orders, stepEvents } from '../db/tables/orders';
import { reportVersions } from '../db/tables/reports';

type Shown<T extends Table, Shape> = Pick<T['_']['columns'], keyof Shape & keyof T['_']['columns']>;

/** The table's columns that an answer's schema names, so that no other can slip into it. */
export function columnsIn<T extends Table, Shape extends object>(
  table: T,
  { shape }: { shape: Shape },
): Shown<T, Shape> {
  const named = Object.entries(getTableColumns(table)).filter(([key]) => key in shape);
  return Object.fromEntries(named) as Shown<T, Shape>;
}

export const summaryColumns = columnsIn(orders, orderSummarySchema);
export const orderColumns = columnsIn(orders, orderSchema);
export const eventColumns = columnsIn(stepEvents, stepEventSchema);
export const alertColumns = columnsIn(alerts, orderAlertSchema);
export const versionColumns = columnsIn(reportVersions, reportVersionSchema);
