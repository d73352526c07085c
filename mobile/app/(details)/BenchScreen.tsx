import type { ReactNode } from 'react';
import { BatchBar } from '@/components/orders/BatchBar';
import { BenchHeading } from '@/components/orders/BenchHeading';
import { OrderRow } from '@/components/orders/OrderRow';
import { NoMatch, OrderSearchBox } from '@/components/orders/OrderSearch';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { useBatch } from '@/hooks/useBatch';
import { useBench } from '@/hooks/useOrders';
import { useOrderSearch } from '@/hooks/useOrderSearch';

export function BenchScreen(): ReactNode {
  const bench = useBench();
  const batch = useBatch(bench.items);
  const search = useOrderSearch(batch);
  const list = search.isActive ? search.found : bench;

  return (
    <Screen scroll={false} footer={batch.isOn && <BatchBar batch={batch} />}>
      <EndlessList
        source={list}
        items={list.items}
        keyOf={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} action="step" batch={batch} />}
        header={
          <>
            <OrderSearchBox search={search} />
            {!search.isActive && <BenchHeading batch={batch} title="Most urgent first" />}
          </>
        }
        empty={
          search.isActive ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="flask-outline"
              title="The bench is clear"
              hint="Accepted bookings appear here until their report is out."
            />
          )
        }
      />
    </Screen>
  );
}
