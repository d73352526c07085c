import type { HomeOf } from '@vialdesk/domain/contracts/home';
import type { ReactNode } from 'react';
import { BenchList } from '@/components/orders/BenchList';
import { Stack } from '@/components/ui/Stack';
import type { HomeProps } from '@/hooks/useHome';
import { useIsWide } from '@/hooks/useIsWide';
import { useListed } from '@/hooks/useOrders';
import { BenchFlags } from './BenchFlags';
import { Panics } from './Panics';
import { StageTiles } from './StageTiles';
import { WaitingBookings } from './WaitingBookings';

export function TechnicianHome(props: HomeProps<HomeOf<'technician'>>): ReactNode {
  const { home, queued } = props;
  const isWide = useIsWide();
  const figures = (
    <>
      <StageTiles {...props} />
      <BenchFlags {...props} withBookings={!isWide} />
    </>
  );
  const bookings = (
    <Stack>
      <WaitingBookings {...props} />
    </Stack>
  );

  return (
    <BenchList
      firstRows={useListed(home.bench, queued)}
      alerts={<Panics {...props} />}
      above={!isWide && figures}
      below={!isWide && bookings}
      aside={
        isWide && (
          <>
            {figures}
            {bookings}
          </>
        )
      }
    />
  );
}
