import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { subjectOf } from '@vialdesk/domain/bookings/patient';
import { logCall, type Alert } from '@vialdesk/domain/contracts/alerts';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { describeAlert } from '@vialdesk/domain/pipeline/alerts';
import { whyNotOutcome } from '@vialdesk/domain/pipeline/calls';
import { callOutcomeLabels, type CallOutcome } from '@vialdesk/domain/pipeline/terms';
import { Dialog } from '@/components/ui/Dialog';
import { FormCheckbox, FormChoices, FormText } from '@/components/ui/FormFields';
import { useEnqueue } from '@/hooks/useOutbox';
import { problemWith } from '@/hooks/useSteps';
import { optionsOf } from '@/utils/options';

interface Props {
  order: Order;
  /** As it stood when the call began, since that is the value that was passed on. */
  alert: Alert;
  onClose(): void;
}

interface Entered {
  outcome: CallOutcome | '';
  whom: string;
  readBack: boolean;
  note: string;
}

export function CallDialog({ order, alert, onClose }: Props): ReactNode {
  const enqueue = useEnqueue();
  const [error, setError] = useState<string | null>(null);
  const { control } = useForm<Entered>({
    defaultValues: { outcome: '', whom: order.referrerName ?? '', readBack: false, note: '' },
  });
  const { isDirty } = useFormState({ control });
  const { outcome, whom, readBack, note } = useWatch({ control });
  const wasCall = outcome === 'informed' || outcome === 'no_answer';
  const call = logCall.body.safeParse({
    paramKey: alert.paramKey,
    value: alert.value,
    outcome,
    whom: wasCall ? whom : undefined,
    readBack,
    note,
  });
  const objection = call.success
    ? whyNotOutcome(order, alert, call.data.outcome)
    : call.error.issues[0]?.message;

  async function submit(): Promise<void> {
    if (!call.success || objection) return;
    const input = { params: { id: order.id }, body: call.data };
    const problem = problemWith(
      await enqueue({
        kind: 'call',
        input,
        subject: subjectOf(order),
        detail: describeAlert(alert),
      }),
    );
    if (problem) setError(problem);
    else onClose();
  }

  return (
    <Dialog
      title="What happened?"
      message={`${describeAlert(alert)} · ${order.patientName}`}
      icon="call-outline"
      dirty={isDirty}
      error={error}
      onClose={onClose}
      action={{
        label: outcome === 'no_answer' ? 'Log attempt' : 'Close alert',
        disabledReason: objection,
        onPress: submit,
      }}
    >
      <FormChoices
        control={control}
        name="outcome"
        label="Outcome"
        showLabel={false}
        options={optionsOf(callOutcomeLabels)}
      />
      {wasCall && (
        <FormText
          control={control}
          name="whom"
          label={outcome === 'informed' ? 'Who was informed' : 'Who was called'}
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      )}
      {outcome === 'informed' && (
        <FormCheckbox control={control} name="readBack" label="They read the value back" />
      )}
      {outcome ? (
        <FormText control={control} name="note" label="Note (optional)" onSubmitEditing={submit} />
      ) : null}
    </Dialog>
  );
}
