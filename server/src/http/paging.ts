import type { Page } from '@vialdesk/domain/contracts/fields';
import { invalid } from '@vialdesk/domain/refusal';
import type { z } from 'zod';

/** The sort key of the last row already seen, so that any page costs what the first does. */
export function readCursor<S extends z.ZodType>(
  cursor: string | undefined,
  key: S,
): z.output<S> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'The cursor does not belong to this list.');
  }
}

/** Makes a page from rows fetched with `limit + 1`: the extra row only shows that more follow. */
export function toPage<Row, Item = Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item = (row) => row as Row & Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
