import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { describeShift } from '@/components/dues/describeShift';
import { OrderSearchBox, SearchResults } from '@/components/orders/OrderSearch';
import { Screen } from '@/components/shell/Screen';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/hooks/useClock';
import type { HomeProps } from '@/hooks/useHome';
import { useIsWide } from '@/hooks/useIsWide';
import { useNav } from '@/hooks/useNav';
import { useOrderSearch } from '@/hooks/useOrderSearch';
import { drawerWithQueued } from '@/services/queuedMoney';
import { Panics } from './Panics';
import { StageTiles } from './StageTiles';
import { ViewSection } from './ViewSection';
import { WaitingBookings } from './WaitingBookings';

export function DeskHome(props: HomeProps<HomeOf<'frontdesk'>>): ReactNode {
  const { home, queued, refetch } = props;
  const isWide = useIsWide();
  const nav = useNav();
  const search = useOrderSearch();
  const now = useNow(millisecondsInMinute);
  const drawer = drawerWithQueued(home.drawer, queued);
  const bookings = <WaitingBookings {...props} />;

  return (
    <Screen onRefresh={refetch} aside={isWide && bookings}>
      <OrderSearchBox search={search} />
      <Panics {...props} />
      {search.isActive ? (
        <SearchResults search={search} />
      ) : (
        <>
          {!isWide && bookings}
          <StageTiles {...props} />
          <ViewSection {...props} view="expected" rows={home.expected} action="collect" />
          <Row
            icon="cash-outline"
            title={`You hold ${formatRupees(drawer.cash)} in cash`}
            subtitle={describeShift(drawer, now)}
            onPress={() => nav.open('Cash')}
          />
          <ViewSection
            {...props}
            view="recollect"
            rows={home.recollect}
            title="Recollections to arrange"
          />
          <ViewSection {...props} view="late" rows={home.late} />
        </>
      )}
    </Screen>
  );
}
