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
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';

export type OrderFilter = Pick<OrdersQuery, 'date' | 'stage' | 'view' | 'q'>;

export const orderResource = (id: string): Resource<Order> =>
  resource(getOrder, { params: { id } }, { topics: ['orders'], id });

/** A narrowed list is not kept: hours later, the orders fetched ahead give a truer one offline. */
export const ordersResource = (filter: OrderFilter): PagedResource<Page<OrderSummary>> =>
  pagedResource(
    listOrders,
    { query: { ...filter, limit: filter.view === 'bench' ? MAX_PAGE : undefined } },
    {
      topics: ['orders'],
      keep: !filter.q && !filter.stage && (filter.view ?? 'bench') === 'bench',
    },
  );

export const orderCountsResource = (date: Day): Resource<OrderCounts> =>
  resource(getOrderCounts, { query: { date } }, { topics: ['orders'] });

export const openOrdersResource = (ids: string[]): Resource<Page<Order>> =>
  resource(
    listOpenOrders,
    { query: { ids: ids.join(), limit: ids.length } },
    { topics: ['orders'] },
  );
