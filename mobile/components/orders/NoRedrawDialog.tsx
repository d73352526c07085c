import { useState, type ReactNode } from 'react';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { stepLabels } from '@vialdesk/domain/pipeline/terms';
import { MAX_NOTE } from '@vialdesk/domain/results/terms';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useTakeStep } from '@/hooks/useSteps';

export function NoRedrawDialog({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const takeStep = useTakeStep();
  const [note, setNote] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isBlank = note.trim() === '';

  async function submit(): Promise<void> {
    if (isBlank) return;
    const problem = await takeStep(order, { step: 'no_redraw', note });
    if (problem) setError(problem);
    else onClose();
  }

  return (
    <Dialog
      title={stepLabels.no_redraw}
      message="The rejected tube's tests are marked not performed. The order takes its steps again with the rest."
      icon="play-skip-forward-outline"
      dirty={!isBlank}
      error={error}
      onClose={onClose}
      action={{ label: 'Go on', onPress: submit, disabledReason: isBlank ? 'Give a reason' : null }}
    >
      <TextField
        label="Reason"
        hint="The report prints this."
        autoFocus
        maxLength={MAX_NOTE}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
