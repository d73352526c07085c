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
import type { Item } from '@/services/outbox/item';
import { formatWhen } from '@/utils/time';
import { AnswerButtons } from './AnswerButtons';
import { BookingBadge } from './BookingBadge';

interface Props {
  booking: Booking;
  queued: Item[];
  onPress?: () => void;
}

export function BookingCard({ booking, queued, onPress }: Props): ReactNode {
  const { status, isUnsent } = useStanding(booking, queued);
  const mayAnswer = useCan('answerBookings');
  const now = useNow(millisecondsInMinute);
  const isExpired = status === 'expired';
  const atHome = booking.type === 'home';
  const tests = booking.tests.map((test) => test.name).join(', ');

  return (
    <Card
      label={`Booking for ${booking.patientName}`}
      variant={status === 'pending' ? 'outlined' : 'plain'}
      style={isExpired && styles.expired}
    >
      <Row
        bare
        icon={atHome ? 'home-outline' : 'business-outline'}
        iconTone={isExpired ? 'neutral' : undefined}
        title={patientLine(booking)}
        subtitle={`${tests} · ${formatRupees(booking.amount)}`}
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
});
