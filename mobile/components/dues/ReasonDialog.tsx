import { MAX_MONEY_NOTE } from '@vialdesk/domain/contracts/payments';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useBusy } from '@/hooks/useBusy';
import type { Written } from '@/services/writer';

interface Props {
  title: string;
  message: string;
  icon: IconName;
  actionLabel: string;
  cancelLabel?: string;
  /** Said once it has worked. */
  done: string;
  isOptional?: boolean;
  /** Why it cannot be done at all just now. */
  obstacle?: string | null;
  send(reason: string): Promise<Written<unknown>>;
  onClose(): void;
}

/** Asks why, before a correction that cannot be undone. */
export function ReasonDialog(props: Props): ReactNode {
  const { actionLabel, done, isOptional, obstacle, send, onClose, ...content } = props;
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string | null>(null);
  const disabledReason = obstacle ?? (isOptional || reason.trim() ? null : 'Give a reason.');

  const [busy, submit] = useBusy(async () => {
    if (disabledReason) return;
    const sent = await send(reason);
    if (!sent.ok) return setError(sent.error.message);
    toast(done);
    onClose();
  });

  return (
    <Dialog
      {...content}
      dirty={reason.trim() !== ''}
      error={error}
      onClose={onClose}
      action={{ label: actionLabel, danger: true, disabledReason, busy, onPress: submit }}
    >
      {!obstacle && (
        <TextField
          label={isOptional ? 'Note (optional)' : 'Reason'}
          maxLength={MAX_MONEY_NOTE}
          value={reason}
          onChangeText={setReason}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
