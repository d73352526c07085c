import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useBackend } from '@/contexts/SessionContext';
import type { Outage } from '@/services/http/errors';

export interface Disconnection {
  outage: Outage;
  lastSyncedAt: number | null;
}

export function useIsOnline(): boolean {
  return useStore(useBackend().connection.store, ({ outage }) => outage === null);
}

/** Null while the server is answering. */
export function useDisconnection(): Disconnection | null {
  return useStore(
    useBackend().connection.store,
    useShallow(({ outage, lastSyncedAt }) => outage && { outage, lastSyncedAt }),
  );
}
