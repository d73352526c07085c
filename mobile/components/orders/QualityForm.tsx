import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Order, StepCommand } from '@vialdesk/domain/contracts/orders';
import { canTake, statusLabel } from '@vialdesk/domain/pipeline/progress';
import {
  eventLabels,
  rejectionReasonLabels,
  type RejectionReason,
} from '@vialdesk/domain/pipeline/terms';
import { isInLab, tubeOf } from '@vialdesk/domain/pipeline/tubes';
import { MAX_NOTE } from '@vialdesk/domain/results/terms';
import { headingOf } from '@/components/reports/headingOf';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormChoices, FormSelect, FormText } from '@/components/ui/FormFields';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { toast } from '@/components/ui/Toast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/hooks/useNav';
import { useTakeStep } from '@/hooks/useSteps';
import { optionsOf } from '@/utils/options';
import { counted } from '@/utils/words';
import { TubeLine } from './TubeLine';

interface Verdicts {
  /** In the order of the order's tubes. */
  tubes: { verdict: 'pass' | 'reject'; reason: RejectionReason | '' }[];
  note: string;
}

const verdicts = [
  { value: 'pass', label: 'Pass', icon: 'checkmark' },
  { value: 'reject', label: 'Reject', icon: 'close' },
] as const;
const reasons = optionsOf(rejectionReasonLabels);

export function QualityForm({ order: live }: { order: Order }): ReactNode {
  const nav = useNav();
  const takeStep = useTakeStep();
  // The step shows on the order at once, and the form must not change under the thumb as it leaves.
  const [submitted, setSubmitted] = useState<Order | null>(null);
  const [error, setError] = useState<string | null>(null);
  const order = submitted ?? live;
  const { control } = useForm<Verdicts>({
    defaultValues: { tubes: order.tubes.map(() => ({ verdict: 'pass', reason: '' })), note: '' },
  });
  const [checks, note] = useWatch({ control, name: ['tubes', 'note'] });
  const tubes = order.tubes.filter(isInLab);
  const rejected = tubes.flatMap(({ number, specimen }) => {
    const check = checks[number - 1];
    return check?.verdict === 'reject'
      ? [{ number, specimen, reason: check.reason || undefined }]
      : [];
  });
  const isRejecting = rejected.length > 0;
  const allowLeaving = useLeaveGuard(isRejecting);
  const unexplained = rejected.find(({ reason }) => !reason);
  const voided = order.results.filter(({ paramKey }) =>
    rejected.some(({ number }) => number === tubeOf(order, paramKey)?.number),
  );
  const mayPass = canTake(order, 'verify');
  const heading = headingOf(order, 'quality check');

  async function submit(command: StepCommand): Promise<void> {
    setSubmitted(order);
    const problem = await takeStep(order, command);
    setError(problem);
    if (problem) return setSubmitted(null);
    toast(`${eventLabels[command.step]} · ${order.patientName}`);
    allowLeaving();
    nav.back();
  }

  if (!canTake(order, 'reject')) {
    return (
      <Screen {...heading}>
        <EmptyState
          icon="flask-outline"
          title="No sample to check"
          hint={error ?? statusLabel(order)}
          action={{ label: 'Open order', onPress: () => nav.backTo('Order', { id: order.id }) }}
        />
      </Screen>
    );
  }

  const lack = unexplained
    ? `Choose why ${unexplained.specimen} is rejected`
    : !isRejecting && !mayPass
      ? 'Choose the tubes to reject'
      : null;
  const rejection: StepCommand = {
    step: 'reject',
    note,
    tubes: rejected.map(({ number, reason }) => ({ number, reason })),
  };
  return (
    <Screen
      {...heading}
      footer={
        <ActionBar reason={lack} error={error}>
          {mayPass && !isRejecting ? (
            <ShieldedButton
              label={`Pass ${counted(tubes.length, 'tube')}`}
              onPress={() => submit({ step: 'verify' })}
            />
          ) : (
            <Button
              variant="danger"
              label="Reject and recollect"
              disabled={lack !== null}
              onPress={() => submit(rejection)}
            />
          )}
        </ActionBar>
      }
    >
      {tubes.map((tube) => (
        <Card key={tube.number}>
          <TubeLine order={order} tube={tube} />
          <FormChoices
            control={control}
            name={`tubes.${tube.number - 1}.verdict`}
            label={tube.specimen}
            showLabel={false}
            options={verdicts}
          />
          {checks[tube.number - 1]?.verdict === 'reject' && (
            <FormSelect
              control={control}
              name={`tubes.${tube.number - 1}.reason`}
              label={`Why is ${tube.specimen} rejected?`}
              placeholder="Choose a reason"
              options={reasons}
            />
          )}
        </Card>
      ))}
      {isRejecting && (
        <>
          <Banner
            tone="warning"
            icon="refresh"
            title={`Draw again: ${rejected.map(({ specimen }) => specimen).join(', ')}`}
            message={`Front desk is told and the clock stops.${voided.length > 0 ? ` ${counted(voided.length, 'value')} will be voided.` : ''}`}
          />
          <FormText control={control} name="note" label="Note (optional)" maxLength={MAX_NOTE} />
        </>
      )}
    </Screen>
  );
}
