import { bookingStatusLabels, declineReasonLabels } from '@vialdesk/domain/bookings/terms';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Booking } from '@vialdesk/domain/contracts/bookings';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { KeyValue } from '@/components/ui/KeyValue';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function BookingFacts({ booking }: { booking: Booking }): ReactNode {
  const facts = {
    Phone: booking.patientPhoneMasked,
    'Referred by': booking.referrerName,
    Booked: formatDayAndTime(booking.createdAt),
    'Answer by': formatDayAndTime(booking.respondBy),
    [`${bookingStatusLabels[booking.status]} by`]: booking.respondedBy,
    'Sent by': booking.sentByName,
    Reason: booking.rejectReason && declineReasonLabels[booking.rejectReason],
    Note: booking.rejectNote,
  };

  return (
    <>
      <SectionHeading title="Tests" />
      <Card>
        {booking.tests.map((test, place) => (
          <KeyValue key={place} label={test.name} value={formatRupees(test.price)} />
        ))}
        <Divider />
        <KeyValue strong label="Amount" value={formatRupees(booking.amount)} />
        {booking.prepaid !== ZERO && (
          <KeyValue label="Prepaid to the network" value={formatRupees(booking.prepaid)} />
        )}
      </Card>
      <SectionHeading title="Details" />
      <Card>
        {Object.entries(facts).map(([label, value]) =>
          value ? <KeyValue key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </>
  );
}
