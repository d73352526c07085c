import { sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';
import type { Json } from '../http/json';

type Iso<T> = T extends Date ? string : T;

/** A row with its times as ISO text, as answers carry them. */
type Wire<Row> = { [K in keyof Row]: Iso<Row[K]> };

export function toWire<Row extends object>(row: Row): Wire<Row> {
  const wire = { ...row } as Record<string, unknown>;
  for (const key in wire) {
    const value = wire[key];
    if (value instanceof Date) wire[key] = value.toISOString();
  }
  return wire as Wire<Row>;
}

function wireValue(column: Column): SQL {
  if (column.dataType === 'date')
    return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return column.columnType === 'PgNumeric' ? sql`${column}::text` : sql`${column}`;
}

/** Columns as one JSON object, so that a query can bring the rows of other tables along. */
export function wireObject<C extends Record<string, Column>>(
  columns: C,
): SQL<Wire<{ [K in keyof C]: GetColumnData<C[K]> }>> {
  const named = Object.entries(columns).map(
    ([key, column]) => sql`${wireValue(column)} as ${sql.identifier(key)}`,
  );
  // Quicker than `json_build_object`, and written without spaces.
  return sql`(select row_to_json(wired) from (select ${sql.join(named, sql`, `)}) wired)`;
}

export function wireText<T>(json: SQL<T>): SQL<Json<T>> {
  return sql`${json}::text`;
}

export function wireList<T>(item: SQL<T>, from: SQL, orderBy: Column | SQL): SQL<T[]> {
  return sql`(select coalesce(json_agg(${item} order by ${sql`${orderBy}`}), '[]') from ${from})`;
}

/** A placeholder for each column, which takes its value as it is on the wire. */
export function wireParams<C extends Record<string, Column>>(columns: C): Record<keyof C, SQL> {
  const params = Object.entries(columns).map(([key, { dataType }]) => {
    const mapToDriverValue = (value: unknown): unknown =>
      dataType === 'json' && value !== null ? JSON.stringify(value) : value;
    return [key, sql`${sql.param(sql.placeholder(key), { mapToDriverValue })}`];
  });
  return Object.fromEntries(params) as Record<keyof C, SQL>;
}
