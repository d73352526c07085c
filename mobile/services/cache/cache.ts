import {
  QueryClient,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Answer, Endpoint } from '@vialdesk/domain/contracts/endpoint';
import type { Api } from '../http/api';
import type { Reconciler } from '../outbox/reconciler';
import type { AnyPage, PagedResource, Resource, ResourceKey, Snapshot } from './resource';

type PageParam = { cursor: string; asOf: number } | null;
export type Pages<P = unknown> = InfiniteData<Snapshot<P>>;

export interface Cache {
  client: QueryClient;
  optionsFor<T>(resource: Resource<T>): UseQueryOptions<Snapshot<T>>;
  optionsForPages<P extends AnyPage>(
    resource: PagedResource<P>,
  ): UseInfiniteQueryOptions<Snapshot<P>, Error, Pages<P>, readonly unknown[], PageParam>;
  /** Fetches it without caching it. */
  load<T>(resource: Resource<T>): Promise<Snapshot<T>>;
  /** Fetches it unless the cached answer is still current. Never rejects. */
  prefetch<T>(resource: Resource<T>): Promise<void>;
  read<T>(resource: Resource<T>): T | undefined;
  /** Every cached answer or page of an endpoint, newest first. */
  snapshots<E extends Endpoint>(endpoint: E): Snapshot<Answer<E>>[];
}

const FRESH_MS = 5_000;
const UNKEPT_MS = 60_000;

export function createCache(api: Api, reconciler: Reconciler): Cache {
  // Calls are tried even when the device says it is offline, so that they end in a clear error.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: FRESH_MS,
        gcTime: Infinity,
      },
    },
  });
  // What is kept leaves memory when it leaves storage.
  const gcTimeOf = ([, , { keep }]: ResourceKey): number => (keep ? Infinity : UNKEPT_MS);

  async function load<T>(
    { key, fills }: Pick<Resource<T>, 'key' | 'fills'>,
    fetch: () => Promise<T>,
  ): Promise<Snapshot<T>> {
    const snapshot = await reconciler.read(key[2], fetch);
    const { asOf } = snapshot;
    for (const { key: filled, value } of fills?.(snapshot.value) ?? []) {
      client.setQueryData<Snapshot>(filled, (old) =>
        old && old.asOf > asOf ? undefined : { value, asOf },
      );
    }
    return snapshot;
  }

  const cache: Cache = {
    client,
    load: (resource) => load(resource, () => resource.fetch(api)),
    optionsFor: (resource) => ({
      queryKey: resource.key,
      queryFn: () => cache.load(resource),
      gcTime: gcTimeOf(resource.key),
    }),
    optionsForPages: (resource) => ({
      queryKey: resource.key,
      async queryFn({ pageParam }) {
        const page = await load(resource, () => resource.fetchPage(api, pageParam?.cursor));
        // Every page must hold the same queued writes, so one that lands between two starts over.
        if (pageParam && reconciler.hasLanded(resource.key[2], pageParam.asOf)) {
          void client.refetchQueries({ queryKey: resource.key, exact: true });
        }
        return page;
      },
      initialPageParam: null,
      getNextPageParam: ({ value, asOf }) =>
        value.nextCursor ? { cursor: value.nextCursor, asOf } : null,
      gcTime: gcTimeOf(resource.key),
    }),
    async prefetch(resource) {
      const { queryKey, queryFn, gcTime } = cache.optionsFor(resource);
      await client.query({ queryKey, queryFn, gcTime, staleTime: Infinity }).catch(() => undefined);
    },
    read: <T>({ key }: Resource<T>) => client.getQueryData<Snapshot<T>>(key)?.value,
    snapshots: <E extends Endpoint>({ path }: E) =>
      client
        .getQueriesData<Snapshot<Answer<E>> | Pages<Answer<E>>>({ queryKey: [path] })
        .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
        .sort((one, other) => other.asOf - one.asOf),
  };
  return cache;
}
