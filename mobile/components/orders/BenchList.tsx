import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { useBatch } from '@/hooks/useBatch';
import { useBench, type ListedOrder } from '@/hooks/useOrders';
import { useOrderSearch } from '@/hooks/useOrderSearch';
import { BatchBar } from './BatchBar';
import { BenchHeading } from './BenchHeading';
import { OrderRow } from './OrderRow';
import { NoMatch, OrderSearchBox } from './OrderSearch';

interface Props {
  title?: string;
  /** Shown until the whole bench has arrived. */
  firstRows?: ListedOrder[];
  /** Stays in view during a search and a batch, unlike `above` and `below`. */
  alerts?: ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  aside?: ReactNode;
}

export function BenchList({
  title,
  firstRows = [],
  alerts,
  above,
  below,
  aside,
}: Props): ReactNode {
  const bench = useBench();
  const rows = bench.data ? bench.items : firstRows;
  const batch = useBatch(rows);
  const search = useOrderSearch(batch);
  const openBatch = batch.isOn ? batch : undefined;
  const isBusy = search.isActive || batch.isOn;

  return (
    <Screen scroll={false} aside={aside} footer={batch.isOn && <BatchBar batch={batch} />}>
      <EndlessList
        source={search.isActive ? search.found : bench}
        items={search.isActive ? search.found.items : rows}
        keyOf={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} action="step" batch={openBatch} />}
        header={
          <>
            {alerts}
            <OrderSearchBox search={search} />
            {!isBusy && above}
            {!search.isActive && <BenchHeading batch={batch} title={title} />}
          </>
        }
        footer={!isBusy && below}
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
