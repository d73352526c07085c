import { randomUUID } from 'node:crypto';
import { putBooking } from '@vialdesk/domain/contracts/bookings';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createCaller } from '../caller';
import { createChance } from '../seed/chance';
import { inventBooking } from '../seed/patients';

const MINUTES_BETWEEN_BOOKINGS = 6;

/** Plays the booking network. Returns the function that sends one more booking at once. */
export function createBookingFeed(apiUrl: string, networkKey: string): () => Promise<unknown> {
  const network = createCaller(apiUrl, networkKey);
  const chance = createChance(Date.now());
  const send = (): Promise<unknown> =>
    network(putBooking, { params: { id: randomUUID() }, body: inventBooking(chance, Date.now()) });
  setInterval(() => send().catch(console.error), minutesToMilliseconds(MINUTES_BETWEEN_BOOKINGS));
  return send;
}
