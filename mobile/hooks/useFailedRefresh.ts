import type { QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/contexts/SessionContext';
import { asCallError } from '@/services/http/errors';

const outdated: QueryFilters = {
  type: 'active',
  predicate: ({ state: { data, error, fetchStatus } }) =>
    data !== undefined && fetchStatus === 'idle' && error !== null && !asCallError(error).isRefusal,
};

/** A way to try again, while an open screen shows an old answer because its refresh failed. */
export function useFailedRefresh(): (() => Promise<void>) | null {
  const { client } = useWorkspace().cache;
  const queries = client.getQueryCache();
  const hasFailed = useSyncExternalStore(
    (redraw) =>
      queries.subscribe(({ type, query }) => {
        if ((type === 'updated' && query.isActive()) || type === 'observerRemoved') redraw();
      }),
    () => queries.findAll(outdated).length > 0,
  );
  return hasFailed ? () => client.refetchQueries(outdated) : null;
}
