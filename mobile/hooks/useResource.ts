import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { CoveredContext, PlaceContext } from '@/contexts/PlaceContext';
import { useBackend, useMe, useWorkspace } from '@/contexts/SessionContext';
import type {
  AnyPage,
  PagedResource,
  Resource,
  ResourceKey,
  Scope,
} from '@/services/cache/resource';
import { asCallError, type CallError } from '@/services/http/errors';
import type { Item } from '@/services/outbox/item';
import { missingFrom } from '@/services/outbox/reconciler';

export interface Loaded<T> {
  data: T | undefined;
  /** This user's queued writes that `data` does not hold yet, oldest first. */
  queued: Item[];
  isLoading: boolean;
  /** Set beside `data` when only a refresh has failed. */
  error: CallError | null;
  refetch(): Promise<void>;
}

/** `data` is the first page. */
export interface LoadedPages<P extends AnyPage> extends Loaded<P> {
  items: P['items'];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

interface Options {
  /** Keeps showing the last resource's data while a new one loads, as a search does. */
  keepPrevious?: boolean;
}

const nothing: ResourceKey = ['', {}, { topics: [], keep: false, paged: false }];
const noPages: ResourceKey = ['', {}, { topics: [], keep: false, paged: true }];

/** A tab that is out of sight follows changes at the slower pace of fetching ahead. */
function useIsShown(): boolean {
  const { isTab } = use(PlaceContext);
  return !(use(CoveredContext) && isTab);
}

/** This user's queued writes within a scope that an answer stamped `asOf` does not hold. */
export function useQueuedSince(scope: Scope, asOf = Infinity): Item[] {
  const { id } = useMe().staff;
  return useStore(
    useBackend().outbox.store,
    useShallow(({ items }) => missingFrom(items, id, scope, asOf)),
  );
}

export function useResource<T>(resource: Resource<T> | null, options: Options = {}): Loaded<T> {
  const { cache } = useWorkspace();
  const isShown = useIsShown();
  const { data, isLoading, error, refetch } = useQuery({
    ...(resource ? cache.optionsFor(resource) : { queryKey: nothing, queryFn: skipToken }),
    enabled: isShown && resource !== null,
    placeholderData: resource && options.keepPrevious ? keepPreviousData : undefined,
  } as ReturnType<typeof cache.optionsFor<T>>);

  return {
    data: data?.value,
    queued: useQueuedSince((resource?.key ?? nothing)[2], data?.asOf),
    isLoading,
    error: error && asCallError(error),
    refetch: async () => void (resource && (await refetch())),
  };
}

export function usePagedResource<P extends AnyPage>(
  resource: PagedResource<P> | null,
  options: Options = {},
): LoadedPages<P> {
  const { cache } = useWorkspace();
  const isShown = useIsShown();
  const { data, isLoading, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...(resource ? cache.optionsForPages(resource) : { queryKey: noPages, queryFn: skipToken }),
      enabled: isShown && resource !== null,
      placeholderData: resource && options.keepPrevious ? keepPreviousData : undefined,
    } as ReturnType<typeof cache.optionsForPages<P>>);
  const pages = data?.pages;
  const queued = useQueuedSince((resource?.key ?? noPages)[2], pages?.[0]?.asOf);

  async function loadMore(): Promise<void> {
    if (!resource || !hasNextPage || isFetchingNextPage) return;
    // A list fetches one thing at a time, and a refresh under way must not be lost.
    const isRefreshing = cache.client.isFetching({ queryKey: resource.key, exact: true }) > 0;
    if (isRefreshing) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: pages?.[0]?.value,
    items: pages?.flatMap((page) => page.value.items) ?? [],
    queued,
    isLoading,
    error: error && asCallError(error),
    refetch: async () => void (resource && (await refetch())),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void loadMore(),
  };
}
