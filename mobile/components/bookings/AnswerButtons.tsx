import type { Booking } from '@vialdesk/domain/contracts/bookings';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useEnqueue } from '@/hooks/useOutbox';
import { RejectDialog } from './RejectDialog';

interface Props {
  booking: Booking;
  isExpired: boolean;
}

export function AnswerButtons({ booking, isExpired }: Props): ReactNode {
  const enqueue = useEnqueue();
  const [isRejecting, setRejecting] = useState(false);

  async function accept(): Promise<void> {
    const { id, patientName } = booking;
    const outcome = await enqueue({
      kind: 'accept',
      input: { params: { id } },
      subject: patientName,
    });
    if (outcome.status === 'refused') toast(outcome.error.message, 'error');
    if (outcome.status === 'unstored') toast(outcome.message, 'error');
    if (outcome.status === 'applied' && outcome.answer) toast(`Accepted as ${outcome.answer.id}`);
  }

  return (
    <>
      {isExpired && (
        <Text variant="caption" align="center">
          Booking expired
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Reject"
          disabled={isExpired}
          onPress={() => setRejecting(true)}
        />
        <ShieldedButton label="Accept" disabled={isExpired} onPress={accept} />
      </ButtonRow>
      {isRejecting && <RejectDialog booking={booking} onClose={() => setRejecting(false)} />}
    </>
  );
}
