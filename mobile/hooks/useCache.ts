import { useWorkspace } from '@/contexts/SessionContext';
import type { Cache } from '@/services/cache/cache';
import type { Workspace } from '@/services/session/workspace';

type CacheAccess = Pick<Cache, 'prefetch' | 'read' | 'snapshots'> & Pick<Workspace, 'refresh'>;

export function useCache(): CacheAccess {
  const { cache, refresh } = useWorkspace();
  return { ...cache, refresh };
}
