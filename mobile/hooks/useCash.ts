import {
  confirmHandover,
  handOver,
  type Drawer,
  type Handover,
} from '@vialdesk/domain/contracts/cash';
import type { CollectionsPage } from '@vialdesk/domain/contracts/collections';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  collectionsResource,
  drawerResource,
  handoversResource,
  holdersResource,
} from '@/services/cash';
import { isMoney } from '@/services/outbox/item';
import { drawerWithQueued } from '@/services/queuedMoney';
import { useIsOnline } from './useConnection';
import { usePending } from './useOutbox';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';
import { useWrite, type Write } from './useWrite';

export function useOwnDrawer(): Loaded<Drawer> {
  const source = useResource(drawerResource);
  return { ...source, data: source.data && drawerWithQueued(source.data, source.queued) };
}

export function useCashHolders(): Loaded<Drawer[]> {
  const { data, ...source } = useResource(holdersResource);
  return { ...source, data: data?.items.map((drawer) => drawerWithQueued(drawer, source.queued)) };
}

/** Money still on this phone is in the drawer but not in the server's total, so it must go first. */
export function useWhyNoHandover(drawer: Drawer | undefined): string | null {
  const isOnline = useIsOnline();
  const unsent = usePending().filter(isMoney);
  if (!isOnline) return 'Handing over needs a connection.';
  if (unsent.some((item) => item.state === 'refused')) {
    return 'First say in the sync tray whether the refused payment was taken.';
  }
  if (unsent.length > 0) return 'Waiting for your payments to sync.';
  return drawer?.since ? null : 'Nothing collected since your last handover.';
}

export function useHandovers(of: 'me' | 'everyone'): LoadedPages<Page<Handover>> {
  return usePagedResource(handoversResource(of));
}

export function useHandOver(): Write<typeof handOver> {
  return useWrite(handOver, { refreshes: ['money'] });
}

export function useConfirmHandover(): Write<typeof confirmHandover> {
  return useWrite(confirmHandover, { refreshes: ['money', 'notifications'] });
}

export function useCollections(range: DayRange): LoadedPages<CollectionsPage> {
  return usePagedResource(collectionsResource(range));
}
