import { zodResolver } from '@hookform/resolvers/zod';
import { decideDisposal, type DisposalRequest } from '@vialdesk/domain/contracts/disposals';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Dialog } from '@/components/ui/Dialog';
import { FormText } from '@/components/ui/FormFields';
import { toast } from '@/components/ui/Toast';
import { useDecideDisposal } from '@/hooks/useDisposals';

interface Props {
  request: DisposalRequest;
  onClose(): void;
}

export function RejectDisposalDialog({ request, onClose }: Props): ReactNode {
  const decision = useDecideDisposal();
  const form = useForm({
    resolver: zodResolver(decideDisposal.body),
    defaultValues: { decision: 'rejected', note: '' },
  });
  const hasNote = Boolean(useWatch({ control: form.control, name: 'note' })?.trim());

  const submit = form.handleSubmit(async (body) => {
    const sent = await decision.send({ params: { id: request.id }, body });
    if (!sent.ok) return;
    toast('Request rejected');
    onClose();
  });

  return (
    <Dialog
      title="Reject this request?"
      message={`${request.item}, raised by ${request.requesterName}`}
      icon="close-circle-outline"
      dirty={hasNote}
      error={decision.error?.message}
      onClose={onClose}
      action={{
        label: 'Reject request',
        danger: true,
        disabledReason: hasNote ? null : 'Write a note saying why.',
        busy: decision.isSending,
        onPress: submit,
      }}
    >
      <FormText control={form.control} name="note" label="Note" onSubmitEditing={submit} />
    </Dialog>
  );
}
