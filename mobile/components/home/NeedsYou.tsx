import type { HomeOf } from '@vialdesk/domain/contracts/home';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/bookings/Countdown';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNow } from '@/hooks/useClock';
import { useNav } from '@/hooks/useNav';
import { needsOf } from './needsOf';

export function NeedsYou({ home }: { home: HomeOf<'owner'> }): ReactNode {
  const nav = useNav();
  const needs = needsOf(home, useNow(millisecondsInMinute));
  const [booking] = home.bookings;

  return (
    <>
      <SectionHeading title="Needs you" />
      {needs.map(({ icon, title, subtitle, opens }) => (
        <Row
          key={icon}
          icon={icon}
          title={title}
          subtitle={subtitle}
          trailing={opens[0] === 'Bookings' && booking && <Countdown booking={booking} />}
          onPress={() => nav.open(...opens)}
        />
      ))}
      {needs.length === 0 && (
        <Row
          icon="checkmark"
          iconTone="success"
          title="Nothing just now"
          subtitle="Late orders, money to settle and requests appear here"
        />
      )}
    </>
  );
}
