import { QueryClient, useQuery } from '@tanstack/react-query';
import type { Link } from '@vialdesk/domain/contracts/media';
import { asCallError } from './useApi';
import { useIsOnline } from './useConnection';
import type { Loaded } from './useResource';

// Apart from the app's cache: a link must not outlive its screen, and renewing one in the
// background would reload the document under its reader.
const links = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: 'always' },
  },
});

/** A signed link, fetched once for each `id`. Offline, it waits for the connection to return. */
export function useLink<L extends Link>(
  id: readonly unknown[],
  getLink: () => Promise<L>,
  wanted = true,
): Loaded<L> {
  const enabled = useIsOnline() && wanted;
  const { data, error, isLoading, refetch } = useQuery(
    { queryKey: id, queryFn: getLink, enabled },
    links,
  );
  return {
    data,
    queued: [],
    isLoading,
    error: error && asCallError(error),
    refetch: async () => void (await refetch()),
  };
}
