import { readSearch } from '@vialdesk/domain/pipeline/search';
import { eq, like, sql, type SQL } from 'drizzle-orm';
import { orders } from '../db/tables/orders';

/**
 * Never put this in a prepared statement. A common term is best served by reading the newest
 * orders and a rare one by the trigram index, so the planner must see the term.
 */
export function matching(typed: string): SQL {
  const { text, orderId, scanned } = readSearch(typed);
  if (orderId && scanned) return eq(orders.id, orderId);
  return text ? like(orders.searchText, `%${text.replace(/[\\%_]/g, '\\$&')}%`) : sql`false`;
}
