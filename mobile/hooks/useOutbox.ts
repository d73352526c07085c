import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useBackend, useMe, useWorkspace } from '@/contexts/SessionContext';
import type { Outcome } from '@/services/outbox/actions';
import { isPending, recordsOf, type Draft, type Item } from '@/services/outbox/item';

type Enqueue = <D extends Draft>(
  draft: D,
  /** Without waiting, it resolves once the item is stored, and a refusal goes to the sync tray. */
  options?: { wait?: boolean },
) => Promise<Outcome<D['kind']>>;

const DOUBLE_TAP_MS = 700;

export function useEnqueue(): Enqueue {
  const { actions } = useWorkspace();
  const isMounted = useRef(false);
  const lastTap = useRef<{ what: string; outcome: Promise<unknown> } | null>(null);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (draft, options) => {
    const what = JSON.stringify(draft);
    if (lastTap.current?.what === what) {
      return lastTap.current.outcome as Promise<Outcome<(typeof draft)['kind']>>;
    }
    const isFormOpen = options?.wait === false ? undefined : (): boolean => isMounted.current;
    const tap = { what, outcome: actions.enqueue(draft, isFormOpen) };
    const forget = (): void => {
      if (lastTap.current === tap) lastTap.current = null;
    };
    lastTap.current = tap;
    void tap.outcome.then(({ status }) => {
      if (status === 'unstored') forget();
      else setTimeout(forget, DOUBLE_TAP_MS);
    });
    return tap.outcome;
  };
}

/** This user's unsent, held and refused items: those for one order or booking, or all of them. */
export function usePending(record?: string): Item[] {
  const { id } = useMe().staff;
  return useStore(
    useBackend().outbox.store,
    useShallow(({ items }) =>
      items.filter(
        (item) =>
          item.author.id === id && isPending(item) && (!record || recordsOf(item).includes(record)),
      ),
    ),
  );
}
