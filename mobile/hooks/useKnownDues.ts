import { getBalances, listDues, type Due } from '@vialdesk/domain/contracts/dues';
import type { Answer, Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { getOrder, listOrders } from '@vialdesk/domain/contracts/orders';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMe, useWorkspace } from '@/contexts/SessionContext';
import type { Snapshot } from '@/services/cache/resource';
import {
  dueOfOrder,
  dueOfSummary,
  dueWithQueued,
  moneyScope,
  type ShownDue,
} from '@/services/dues';
import { missingFrom } from '@/services/outbox/reconciler';
import { useQueuedSince } from './useResource';
import { useToday } from './useToday';

function useSnapshots<E extends Endpoint>(endpoint: E): Snapshot<Answer<E>>[] {
  const { cache } = useWorkspace();
  return useSyncExternalStore(
    (redraw) =>
      cache.client.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') redraw();
      }),
    useShallow<void, Snapshot<Answer<E>>[]>(() => cache.snapshots(endpoint)),
  );
}

/**
 * Finds dues in whatever this device has cached: a list of dues or orders, or an order. The newest
 * copy of each wins, less the queued payments that this copy does not hold.
 */
export function useKnownDues(): (
  isWanted: (order: Pick<Due, 'id' | 'patientName'>) => boolean,
) => ShownDue[] {
  const staffId = useMe().staff.id;
  const today = useToday();
  const lists = [...useSnapshots(listDues), ...useSnapshots(getBalances)];
  const orders = useSnapshots(getOrder);
  const orderLists = useSnapshots(listOrders);
  const queued = useQueuedSince(moneyScope, 0);

  return (isWanted) => {
    const copies = [
      ...lists.flatMap(({ value, asOf }) =>
        value.items.filter(isWanted).map((due) => ({ due, asOf })),
      ),
      ...orderLists.flatMap(({ value, asOf }) =>
        value.items
          .filter(isWanted)
          .flatMap((row) => dueOfSummary(row, today) ?? [])
          .map((due) => ({ due, asOf })),
      ),
      ...orders
        .filter(({ value }) => isWanted(value))
        .map(({ value, asOf }) => ({ due: dueOfOrder(value, today), asOf })),
    ].sort((one, other) => one.asOf - other.asOf);
    const newest = new Map(copies.map((copy) => [copy.due.id, copy]));
    return [...newest.values()].map(({ due, asOf }) =>
      dueWithQueued(due, missingFrom(queued, staffId, moneyScope, asOf)),
    );
  };
}
