import type { ReactNode } from 'react';
import { dayIn } from '@vialdesk/domain/contracts/fields';
import { orderViews, stages } from '@vialdesk/domain/pipeline/terms';
import { NoOrders, OrderFilters } from '@/components/orders/OrderFilters';
import { OrderRow } from '@/components/orders/OrderRow';
import { NoMatch, OrderSearchBox } from '@/components/orders/OrderSearch';
import { Screen } from '@/components/shell/Screen';
import { EndlessList } from '@/components/ui/EndlessList';
import { useOrders } from '@/hooks/useOrders';
import { useOrderSearch } from '@/hooks/useOrderSearch';
import { useToday } from '@/hooks/useToday';

export function OrdersScreen(params: { date?: string; stage?: string; view?: string }): ReactNode {
  const today = useToday();
  const view = orderViews.find((known) => known === params.view);
  const date = dayIn.safeParse(params.date).data ?? today;
  const stage = stages.find((known) => known === params.stage);
  const filtered = useOrders(view ? { view } : { date, stage });
  const search = useOrderSearch();
  const list = search.isActive ? search.found : filtered;

  return (
    <Screen scroll={false}>
      <EndlessList
        source={list}
        items={list.items}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <OrderRow
            order={order}
            action={search.isActive || view === 'expected' ? 'collect' : undefined}
          />
        )}
        header={
          <>
            <OrderSearchBox search={search} />
            {!search.isActive && (
              <OrderFilters date={date} stage={stage} view={view} isPartial={filtered.isPartial} />
            )}
          </>
        }
        empty={search.isActive ? <NoMatch /> : <NoOrders stage={stage} view={view} />}
      />
    </Screen>
  );
}
