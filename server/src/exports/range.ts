import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { and, gte, lte, type Column, type SQL } from 'drizzle-orm';

/** Rows whose day is in the range or, given two columns, whose period touches it. */
export function inRange({ from, to }: DayRange, first: Column, last = first): SQL | undefined {
  return and(from ? gte(last, from) : undefined, to ? lte(first, to) : undefined);
}
