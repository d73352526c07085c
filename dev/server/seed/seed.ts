import { bookings } from '@vialdesk/server/db/tables/bookings';
import type { Deps } from '@vialdesk/server/deps';
import { deadlineSweeps } from '@vialdesk/server/features';
import { subMonths } from 'date-fns/subMonths';
import { eq, max } from 'drizzle-orm';
import { logins } from '../../logins';
import { createCaller } from '../caller';
import type { MovableClock } from '../stand-ins/clock';
import { callerFor, openLabs } from './cast';
import { createChance } from './chance';
import { SAMPLE_LAB_ID } from './patients';
import { storiesBetween } from './schedule';
import { play, type Scene } from './story';

/**
 * Plays the sample lab's life through the real routes, with the server's clock moved back: three
 * months of it on an empty database, and otherwise the time since its last booking.
 */
export async function seed(apiUrl: string, deps: Deps, clock: MovableClock): Promise<void> {
  const now = Date.now();
  const [latest] = await deps.db
    .select({ at: max(bookings.createdAt) })
    .from(bookings)
    .where(eq(bookings.labId, SAMPLE_LAB_ID));
  const lastBooking = latest?.at;
  const since = (lastBooking ?? subMonths(now, 3)).getTime();

  const scene: Scene = {
    network: createCaller(apiUrl, deps.settings.NETWORK_API_KEY),
    owner: callerFor(apiUrl, logins.owner),
    technicians: [callerFor(apiUrl, logins.technician), callerFor(apiUrl, logins.secondTechnician)],
    desks: [callerFor(apiUrl, logins.frontDesk), callerFor(apiUrl, logins.secondFrontDesk)],
    chance: createChance(lastBooking ? since : 1),
    clock,
    async sweep() {
      for (const sweep of deadlineSweeps) await sweep(deps);
    },
  };

  clock.set(since);
  if (!lastBooking) await openLabs(deps.db, scene.network, scene.owner);
  await play(storiesBetween(scene, since, now), clock, now).catch((error: Error) => {
    if (!lastBooking) throw error;
    // A password or role that was changed in the app must not keep the app from starting.
    console.warn(`The sample lab was not brought up to date: ${error.message}`);
  });
  clock.reset();
  await scene.sweep();
}
