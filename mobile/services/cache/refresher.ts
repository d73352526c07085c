import type { Query, QueryClient } from '@tanstack/react-query';
import type { Change } from '@vialdesk/domain/contracts/live';
import { isAffected, type ResourceKey } from './resource';

/** Fetches again what is on screen and affected, and marks the rest stale. */
interface Refresher {
  now(changes: Change[]): Promise<void>;
  /** Gathers a burst of changes into one round of requests. */
  soon(changes: Change[]): void;
  retryFailed(): void;
  stop(): void;
}

const GATHER_MS = 40;
const MIN_GAP_MS = 400;

export function createRefresher(client: QueryClient): Refresher {
  let gathered: Change[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Cancelling a fetch under way would let a busy lab starve a slow phone of every answer.
  const invalidate = (predicate: (query: Query) => boolean): Promise<void> =>
    client.invalidateQueries({ predicate }, { cancelRefetch: false });

  async function afterItsFetch(busy: Query): Promise<void> {
    await busy.fetch().catch(() => undefined);
    await invalidate((query) => query === busy);
  }

  async function now(changes: Change[]): Promise<void> {
    const affected = client.getQueryCache().findAll({
      predicate: ({ queryKey }) =>
        changes.some((change) => isAffected((queryKey as ResourceKey)[2], change)),
    });
    // A fetch under way may have been answered before the change.
    const busy = affected.filter((query) => query.state.fetchStatus === 'fetching');
    const idle = new Set(affected.filter((query) => query.state.fetchStatus !== 'fetching'));
    await Promise.all([invalidate((query) => idle.has(query)), ...busy.map(afterItsFetch)]);
  }

  function flush(): void {
    timer = gathered.length > 0 ? setTimeout(flush, MIN_GAP_MS) : undefined;
    if (timer) void now(gathered);
    gathered = [];
  }

  return {
    now,
    soon(changes) {
      gathered.push(...changes);
      timer ??= setTimeout(flush, GATHER_MS);
    },
    retryFailed: () => void invalidate((query) => query.state.status === 'error'),
    stop: () => clearTimeout(timer),
  };
}
