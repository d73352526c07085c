import {
  acceptBooking,
  getBooking,
  getNetworkBooking,
  listBookings,
  putBooking,
  rejectBooking,
} from '@vialdesk/domain/contracts/bookings';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { accept, decline } from './answers';
import { pageOfBookings, readBooking } from './inbox';
import { readForNetwork, storeOffer } from './network';

export function bookingRoutes(api: Api, deps: Deps): void {
  const { db, clock, settings } = deps;
  api.write(putBooking, async (tx, { params, body }) => {
    await storeOffer(tx, params.id, body);
    return readForNetwork(deps, tx.db, params.id);
  });
  api.handle(getNetworkBooking, ({ params }) => readForNetwork(deps, db, params.id));

  api.handle(listBookings, ({ actor, query }) => pageOfBookings(db, actor.labId, query, clock()));
  api.handle(getBooking, ({ actor, params }) => readBooking(db, actor.labId, params.id, clock()));
  api.write(acceptBooking, (tx, { actor, params }) =>
    accept(tx, actor, params.id, settings.PLATFORM_STATE_CODE),
  );
  api.write(rejectBooking, (tx, { actor, params, body }) => decline(tx, actor, params.id, body));
}
