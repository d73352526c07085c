import { patientLine } from '@vialdesk/domain/bookings/patient';
import { bookingTypeLabels } from '@vialdesk/domain/bookings/terms';
import { formatTime } from '@vialdesk/domain/calendar';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Strip } from '@/components/ui/Strip';
import { colours } from '@/constants/theme';
import { useCan } from '@/contexts/SessionContext';
import { useStanding } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useClock';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenId } from '@/hooks/useNav';
import type { Item } from '@/services/outbox/item';
import { formatWhen } from '@/utils/time';
import { AnswerButtons } from './AnswerButtons';
import { BookingBadge } from './BookingBadge';

interface Props {
  booking: Booking;
  queued: Item[];
  onPress?: () => void;
}

const icons = { home: 'home-outline', center: 'business-outline' } as const;

export function BookingCard({ booking, queued, onPress }: Props): ReactNode {
  const { status, isUnsent } = useStanding(booking, queued);
  const mayAnswer = useCan('answerBookings');
  const now = useNow(millisecondsInMinute);
  const isOpen = useOpenId() === booking.id;
  const isExpired = status === 'expired';
  const isNarrow = useIsNarrow();
  const atHome = booking.type === 'home';
  const tests = booking.tests.map((test) => test.name).join(', ');

  return (
    <Card
      label={`Booking for ${booking.patientName}`}
      variant={status === 'pending' ? 'outlined' : 'plain'}
      style={[isExpired && styles.expired, isOpen && styles.open]}
    >
      <Row
        bare
        icon={isNarrow ? undefined : icons[booking.type]}
        iconTone={isExpired ? 'neutral' : undefined}
        title={patientLine(booking)}
        subtitle={`${tests}\u00A0· ${formatRupees(booking.amount)}`}
        trailing={<BookingBadge booking={booking} status={status} />}
        onPress={onPress}
      />
      <Strip
        icon="calendar-outline"
        text={`${formatWhen(booking.slotStart, now)} · ${bookingTypeLabels[booking.type]}`}
      />
      {atHome && booking.address ? <Strip icon="location-outline" text={booking.address} /> : null}
      {isUnsent && (
        <Banner
          tone="info"
          icon="sync"
          title="Pending sync"
          message={`Your answer counts only if it reaches the server by ${formatTime(booking.respondBy)}.`}
        />
      )}
      {mayAnswer && (status === 'pending' || isExpired) && (
        <AnswerButtons key={booking.id} booking={booking} isExpired={isExpired} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expired: { backgroundColor: colours.page, borderColor: colours.track },
  open: { backgroundColor: colours.tint, borderColor: colours.brandEdge },
});
