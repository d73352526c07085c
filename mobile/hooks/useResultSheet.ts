import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Order } from '@vialdesk/domain/contracts/orders';
import type { Blocker } from '@vialdesk/domain/results/rows';
import { useMe } from '@/contexts/SessionContext';
import { stampOf } from '@/services/queuedWork';
import {
  blockersWith,
  createResultSheet,
  type ResultSheet,
  type SheetContext,
} from '@/services/resultSheet';
import { useClock } from './useClock';
import { useEnqueue } from './useOutbox';
import { problemWith } from './useSteps';

/** The order's result sheet, which also saves when the screen is left or the app goes to the back. */
export function useResultSheet(order: Order, reason: string): ResultSheet {
  const { staff } = useMe();
  const clock = useClock();
  const enqueue = useEnqueue();
  const context: SheetContext = {
    order,
    reason,
    stamp: () => stampOf(staff, clock.now().toISOString()),
    send: async (draft) => problemWith(await enqueue(draft, { wait: false })),
  };
  const [sheet] = useState(() => createResultSheet(context));
  // Were this made anew by a redraw, its clean-up would save a half-typed value.
  const [saveOnLeaving] = useState(() => () => () => void sheet.save());

  useLayoutEffect(() => sheet.follow(context));
  useFocusEffect(saveOnLeaving);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void sheet.save();
    });
    return () => watch.remove();
  }, [sheet]);

  return sheet;
}

/** Redraws on every keystroke, so it belongs in a small component. */
export function useBlockers(order: Order, sheet: ResultSheet): Blocker[] {
  const { staff } = useMe();
  const clock = useClock();
  const typed = useStore(sheet.typed);
  return blockersWith(order, typed, stampOf(staff, clock.now().toISOString()));
}
