import { EXPIRED_SHOWN_HOURS, statusAt } from '@vialdesk/domain/bookings/deadline';
import {
  bookingStatuses,
  bookingTypeLabels,
  type BookingStatus,
} from '@vialdesk/domain/bookings/terms';
import { bookingSchema, type Booking } from '@vialdesk/domain/contracts/bookings';
import { idIn, type Page, type PageQuery } from '@vialdesk/domain/contracts/fields';
import { notFound } from '@vialdesk/domain/refusal';
import { subHours } from 'date-fns/subHours';
import { and, asc, desc, eq, gte, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { counter } from '../db/counter';
import type { Db } from '../db/database';
import { bookings } from '../db/tables/bookings';
import { readCursor, toPage } from '../http/paging';
import { columnsIn } from '../orders/columns';
import { toWire } from '../orders/wire';

export const bookingColumns = columnsIn(bookings, bookingSchema);

export function toBooking(row: SelectResultFields<typeof bookingColumns>, now: Date): Booking {
  return { ...toWire(row), status: statusAt(row, now) };
}

/** `Meera Iyer · Home collection`, for notifications, which are shown only inside the app. */
export function describeBooking(booking: Pick<Booking, 'patientName' | 'type'>): string {
  return `${booking.patientName} · ${bookingTypeLabels[booking.type]}`;
}

/** The domain's `statusAt`. */
function readsAs(status: BookingStatus, now: Date | Placeholder): SQL {
  const stored = eq(bookings.status, status);
  if (status === 'pending') return sql`${stored} and ${gte(bookings.respondBy, now)}`;
  if (status !== 'expired') return stored;
  return sql`(${stored} or (${bookings.status} = 'pending' and ${lt(bookings.respondBy, now)}))`;
}

const cursorKey = z.tuple([z.enum(bookingStatuses), z.iso.datetime().startsWith('2'), idIn]);

/** Pending bookings come most urgent first, and all others newest first. */
export async function pageOfBookings(
  db: Db,
  labId: string,
  query: PageQuery & { status?: BookingStatus },
  now: Date,
): Promise<Page<Booking>> {
  const [lastStatus, time, id] = readCursor(query.cursor, cursorKey) ?? [];
  const inbox: BookingStatus[] = lastStatus === 'expired' ? ['expired'] : ['pending', 'expired'];
  const found: Booking[] = [];
  for (const status of query.status ? [query.status] : inbox) {
    const [direction, beyond] = status === 'pending' ? [asc, sql`>`] : [desc, sql`<`];
    const rows = await db
      .select(bookingColumns)
      .from(bookings)
      .where(
        and(
          eq(bookings.labId, labId),
          readsAs(status, now),
          gte(bookings.respondBy, subHours(now, EXPIRED_SHOWN_HOURS)).if(!query.status),
          sql`(${bookings.respondBy}, ${bookings.id}) ${beyond} (${time}, ${id})`.if(
            status === lastStatus,
          ),
        ),
      )
      .orderBy(direction(bookings.respondBy), direction(bookings.id))
      .limit(query.limit + 1);
    found.push(...rows.map((row) => toBooking(row, now)));
    if (found.length > query.limit) break;
  }
  return toPage(found, query.limit, (last) => [last.status, last.respondBy, last.id]);
}

const countPending = counter(
  'count_pending_bookings',
  bookings,
  and(eq(bookings.labId, sql.placeholder('labId')), readsAs('pending', sql.placeholder('now'))),
);

export function countPendingBookings(db: Db, labId: string, now: Date): Promise<number> {
  return countPending(db, { labId, now });
}

export async function readBooking(db: Db, labId: string, id: string, now: Date): Promise<Booking> {
  const [row] = await db
    .select(bookingColumns)
    .from(bookings)
    .where(and(eq(bookings.id, id), eq(bookings.labId, labId)));
  if (!row) throw notFound('Booking');
  return toBooking(row, now);
}
