import { zodResolver } from '@hookform/resolvers/zod';
import { declineReasonLabels } from '@vialdesk/domain/bookings/terms';
import { rejectBooking, type Booking } from '@vialdesk/domain/contracts/bookings';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Dialog } from '@/components/ui/Dialog';
import { FormSelect, FormText } from '@/components/ui/FormFields';
import { toast } from '@/components/ui/Toast';
import { useEnqueue } from '@/hooks/useOutbox';
import { optionsOf } from '@/utils/options';

interface Props {
  booking: Booking;
  onClose(): void;
}

export function RejectDialog({ booking, onClose }: Props): ReactNode {
  const enqueue = useEnqueue();
  const [error, setError] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(rejectBooking.body) });
  const { reason, note } = useWatch({ control });

  const submit = handleSubmit(async (body) => {
    const { id, patientName } = booking;
    const input = { params: { id }, body };
    const outcome = await enqueue({ kind: 'reject', input, subject: patientName });
    if (outcome.status === 'unstored') return setError(outcome.message);
    if (outcome.status === 'refused') toast(outcome.error.message, 'error');
    if (outcome.status === 'applied') toast('Booking rejected');
    onClose();
  });

  return (
    <Dialog
      title="Reject this booking?"
      message={`The network is told why you cannot serve ${booking.patientName}.`}
      icon="close-circle-outline"
      dirty={Boolean(note)}
      error={error}
      onClose={onClose}
      action={{
        label: 'Submit',
        disabledReason: reason ? null : 'Choose a reason.',
        onPress: submit,
      }}
    >
      <FormSelect
        control={control}
        name="reason"
        label="Reason"
        options={optionsOf(declineReasonLabels)}
      />
      <FormText
        control={control}
        name="note"
        label="Note (optional)"
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  );
}
