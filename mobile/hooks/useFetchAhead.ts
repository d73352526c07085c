import { useEffect, useEffectEvent, useRef } from 'react';
import { useWorkspace } from '@/contexts/SessionContext';
import { fetchAhead } from '@/services/knownOrders';
import { ordersResource } from '@/services/orders';
import { useIsOnline } from './useConnection';
import { usePagedResource } from './useResource';

const MAX_ORDERS = 400;
// A colleague's value changes an order without changing its row, so the rows alone are no signal.
const CHECK_MS = 3_000;

/** Keeps the open orders on the phone, so that one never opened can be worked offline. */
export function useFetchAhead(): void {
  const { cache } = useWorkspace();
  const isOnline = useIsOnline();
  const bench = usePagedResource(ordersResource({ view: 'bench' }));
  const isFetching = useRef(false);

  const catchUp = useEffectEvent(async (): Promise<void> => {
    if (!isOnline || isFetching.current) return;
    if (bench.hasMore && bench.items.length < MAX_ORDERS) bench.loadMore();
    isFetching.current = true;
    await fetchAhead(
      cache,
      bench.items.slice(0, MAX_ORDERS).map(({ id }) => id),
    );
    isFetching.current = false;
  });

  useEffect(() => {
    void catchUp();
    const timer = setInterval(() => void catchUp(), CHECK_MS);
    return () => clearInterval(timer);
  }, [bench.data]);
}
