import { z } from 'zod';
import type { Booking } from '../contracts/bookings';
import type { Stamp } from '../contracts/order-parts';
import type { Order } from '../contracts/orders';
import { visitFields } from '../contracts/patient';
import { withEvent } from './history';
import { tubesFor } from './tubes';

const visitSchema = z.object(visitFields);

/** The order that accepting a booking makes. */
export function orderFrom(booking: Booking, id: string, stamp: Stamp): Order {
  const order: Order = {
    id,
    bookingId: booking.id,
    ...visitSchema.parse(booking),
    testNames: booking.tests.map((test) => test.name),
    acceptedAt: stamp.at,
    stage: 'received',
    sampleStatus: 'awaiting',
    attempt: 1,
    redraw: [],
    receivedAt: null,
    tatDueAt: null,
    doneAt: null,
    breached: false,
    hasOpenPanic: false,
    reportKey: null,
    reportUploadedAt: null,
    reportStatus: null,
    paid: booking.prepaid,
    cancelledAt: null,
    cancelReason: null,
    tubes: tubesFor(id, booking.tests),
    results: [],
    previous: [],
    history: [],
    alerts: [],
    reports: [],
    payments: [],
  };
  return withEvent(order, stamp, 'accept');
}
