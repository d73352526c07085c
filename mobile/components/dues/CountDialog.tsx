import { zodResolver } from '@hookform/resolvers/zod';
import { handOver } from '@vialdesk/domain/contracts/cash';
import { minus, readAmount, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { describeDifference, whyCountNeedsNote } from '@vialdesk/domain/payments/handover';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { FormAmount, FormText } from '@/components/ui/FormFields';
import { toast } from '@/components/ui/Toast';
import { useBusy } from '@/hooks/useBusy';
import type { Written } from '@/services/writer';

interface Props {
  title: string;
  message: string;
  expected: Amount;
  /** Starts from the expected figure, for checking somebody else's count. */
  isPrefilled?: boolean;
  actionLabel: string;
  /** Said once it has worked. */
  done: string;
  send(counted: Amount, note: string | undefined): Promise<Written<unknown>>;
  onClose(): void;
}

const countSchema = handOver.body.pick({ countedCash: true, note: true });

/** Takes a count of cash, and a note when it differs from what was expected. */
export function CountDialog(props: Props): ReactNode {
  const { expected, isPrefilled, actionLabel, done, send, onClose, ...content } = props;
  const start = isPrefilled ? expected : '';
  const form = useForm({
    resolver: zodResolver(countSchema),
    defaultValues: { countedCash: start, note: '' },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const [error, setError] = useState<string | null>(null);
  const count = readAmount(String(typed.countedCash));
  const difference = count.ok ? minus(count.value, expected) : null;

  const [busy, submit] = useBusy(() =>
    form.handleSubmit(async ({ countedCash, note }) => {
      const objection = whyCountNeedsNote(expected, countedCash, note);
      if (objection) {
        return form.setError('note', { message: objection.message }, { shouldFocus: true });
      }
      const sent = await send(countedCash, note);
      if (!sent.ok) return setError(sent.error.message);
      toast(done);
      onClose();
    })(),
  );

  return (
    <Dialog
      {...content}
      icon="cash-outline"
      dirty={typed.countedCash !== start || Boolean(typed.note)}
      error={error}
      onClose={onClose}
      action={{ label: actionLabel, busy, onPress: submit }}
    >
      <FormAmount
        control={control}
        name="countedCash"
        label="Counted cash"
        onNext={() => form.setFocus('note')}
      />
      {difference ? (
        <Banner
          tone={difference === ZERO ? 'success' : 'warning'}
          title={describeDifference(difference)}
        />
      ) : null}
      <FormText
        control={control}
        name="note"
        label="Note"
        placeholder="Needed if the count differs"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
