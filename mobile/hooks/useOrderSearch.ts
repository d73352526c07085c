import { useState } from 'react';
import { isSearchable, readSearch } from '@vialdesk/domain/pipeline/search';
import { toast } from '@/components/ui/Toast';
import { isBatchable, type Batch } from './useBatch';
import { useDebounced } from './useDebounced';
import { useNav } from './useNav';
import { useOrders, type OrderList } from './useOrders';

export interface OrderSearch {
  text: string;
  setText(text: string): void;
  /** Enough has been typed for `found` to take the screen's place. */
  isActive: boolean;
  found: OrderList;
  submit(text: string): void;
}

/** While a batch is being chosen, a scanned tube joins it instead of opening its order. */
export function useOrderSearch(batch?: Batch): OrderSearch {
  const nav = useNav();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const isActive = isSearchable(text) && isSearchable(q);
  const found = useOrders(isActive ? { q } : null);

  function submit(typed: string): void {
    const { orderId, scanned, text: term } = readSearch(typed);
    // Bare digits may be only part of an order ID.
    const isWhole =
      scanned || term.startsWith('ord') || found.items.some(({ id }) => id === orderId);
    if (!orderId || !isWhole) return;
    setText('');
    if (!batch?.isOn) return nav.open('Order', { id: orderId });
    const order = batch.rows.find(({ id }) => id === orderId);
    if (order && isBatchable(order)) batch.choose([order], true);
    else toast(`${orderId} is not waiting to be received, passed or started.`, 'error');
  }

  return { text, setText, isActive, found, submit };
}
