import {
  getOrder,
  getOrderCounts,
  listOpenOrders,
  listOrders,
} from '@vialdesk/domain/contracts/orders';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { pageResponse } from '../http/json';
import { countOrders } from './counts';
import { readOrder } from './detail';
import { pageOfOpenOrders, pageOfOrders } from './lists';

export function orderRoutes(api: Api, { db, clock }: Deps): void {
  api.handle(listOrders, async ({ actor, query }) =>
    pageResponse(await pageOfOrders(db, actor.labId, query, clock())),
  );
  api.handle(listOpenOrders, ({ actor, query }) =>
    pageOfOpenOrders(db, actor.labId, query, clock()),
  );
  api.handle(getOrderCounts, ({ actor, query }) =>
    countOrders(db, actor.labId, clock(), query.date),
  );
  api.handle(getOrder, ({ actor, params }) => readOrder(db, actor.labId, params.id, clock()));
}
