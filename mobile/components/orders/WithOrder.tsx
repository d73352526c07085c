import type { ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { Screen } from '@/components/shell/Screen';
import { Loadable } from '@/components/ui/Loadable';
import { useOrder, type LoadedOrder } from '@/hooks/useOrders';

interface Props {
  id: string;
  /** Draws the whole screen. */
  children(order: Order, source: LoadedOrder): ReactNode;
}

export function WithOrder({ id, children }: Props): ReactNode {
  const source = useOrder(id);
  if (source.data) return children(source.data, source);
  return (
    <Screen>
      <Loadable source={source}>{() => null}</Loadable>
    </Screen>
  );
}
