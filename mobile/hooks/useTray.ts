import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useBackend, useMe, useWorkspace } from '@/contexts/SessionContext';
import type { OutboxActions } from '@/services/outbox/actions';
import { isPending, type Item } from '@/services/outbox/item';
import { trayOf, type Tray } from '@/services/outbox/tray';

/** Everyone's items that the server has not applied. */
export function useUnsent(): Item[] {
  return useStore(
    useBackend().outbox.store,
    useShallow(({ items }) => items.filter(isPending)),
  );
}

export function useTray(): Tray {
  return trayOf(useUnsent(), useMe().staff);
}

export function useTrayActions(): OutboxActions & { tryNow(): void } {
  return { ...useWorkspace().actions, tryNow: useBackend().wake };
}

export function useIsSendingFor(authorId: string): boolean {
  const { sendingFor } = useWorkspace().actions;
  return useStore(sendingFor, ({ authorIds }) => authorIds.includes(authorId));
}
