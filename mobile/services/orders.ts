import type { Day } from '@vialdesk/domain/calendar';
import { MAX_PAGE, type Page } from '@vialdesk/domain/contracts/fields';
import {
  getOrder,
  getOrderCounts,
  listOpenOrders,
  listOrders,
  type Order,
  type OrderCounts,
  type OrdersQuery,
  type OrderSummary,
} from '@vialdesk/domain/contracts/orders';
import {
  filling,
  pagedResource,
  resource,
  type PagedResource,
  type Resource,
} from './cache/resource';

export type OrderFilter = Pick<OrdersQuery, 'date' | 'stage' | 'view' | 'q'>;

export const orderResource = (id: string): Resource<Order> =>
  resource(getOrder, { params: { id } }, { topics: ['orders'], id });

export const ordersResource = (filter: OrderFilter): PagedResource<Page<OrderSummary>> =>
  pagedResource(
    listOrders,
    { query: { ...filter, limit: filter.view === 'bench' ? MAX_PAGE : undefined } },
    { topics: ['orders'], keep: !filter.q },
  );

export const orderCountsResource = (date: Day): Resource<OrderCounts> =>
  resource(getOrderCounts, { query: { date } }, { topics: ['orders'] });

/** Fetched only for the details that it leaves in the cache. */
export const openOrdersResource = (cursor: string | undefined): Resource<Page<Order>> =>
  resource(
    listOpenOrders,
    { query: { cursor } },
    {
      topics: ['orders'],
      keep: false,
      fills: ({ items }) => items.map((order) => filling(orderResource(order.id), order)),
    },
  );

/** `Meera Iyer · ORD-24081` */
export const subjectOf = (order: Pick<OrderSummary, 'id' | 'patientName'>): string =>
  `${order.patientName} · ${order.id}`;
