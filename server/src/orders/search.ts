import { readSearch } from '@vialdesk/domain/pipeline/search';
import { sql } from 'drizzle-orm';
import { orders } from '../db/tables/orders';

const scannedId = sql.placeholder('scannedId');

/**
 * Never put this in a named statement. A common term is best served by reading the newest orders
 * and a rare one by the trigram index, so the planner must see the term.
 */
export const matchesTerm = sql`${orders.searchText} like ${sql.placeholder('pattern')}
  and (${scannedId}::text is null or ${orders.id} = ${scannedId})`;

/** The values for `matchesTerm`. A null pattern matches nothing. */
export function termOf(typed: string): { pattern: string | null; scannedId: string | null } {
  const { text, orderId, scanned } = readSearch(typed);
  if (orderId && scanned) return { pattern: '%', scannedId: orderId };
  return { pattern: text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : null, scannedId: null };
}
