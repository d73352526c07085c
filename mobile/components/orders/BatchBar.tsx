import { useState, type ReactNode } from 'react';
import { MAX_LABELLED, TOO_MANY_LABELS } from '@vialdesk/domain/contracts/labels';
import { canTake } from '@vialdesk/domain/pipeline/progress';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { toast } from '@/components/ui/Toast';
import { batchSteps, type Batch, type BatchStep } from '@/hooks/useBatch';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';

const verbs: Record<BatchStep, [todo: string, done: string]> = {
  receive: ['Receive', 'received'],
  verify: ['Pass', 'passed'],
  start: ['Start', 'started'],
};
const REFUSALS_NAMED = 3;

function refusalText(refusals: string[]): string {
  const more = refusals.length - REFUSALS_NAMED;
  return [
    ...refusals.slice(0, REFUSALS_NAMED),
    ...(more > 0 ? [`${more} more were refused.`] : []),
  ].join('\n');
}

export function BatchBar({ batch }: { batch: Batch }): ReactNode {
  const nav = useNav();
  const [isRunning, setRunning] = useState(false);
  const { chosen } = batch;
  const offers = batchSteps
    .map((step) => ({ step, count: chosen.filter((order) => canTake(order, step)).length }))
    .filter(({ count }) => count > 0);

  async function run(step: BatchStep, count: number): Promise<void> {
    const question = {
      title: `Pass ${counted(count, 'sample')}?`,
      message: 'Every tube is logged as checked by you. Leave out any that must be rejected.',
      confirmLabel: 'Pass all',
      icon: 'shield-checkmark-outline',
    } as const;
    if (step === 'verify' && !(await confirm(question))) return;
    setRunning(true);
    const done = await batch.run(step);
    setRunning(false);
    if (done > 0) toast(`${counted(done, 'sample')} ${verbs[step][1]}`);
  }

  function openLabels(): void {
    if (chosen.length > MAX_LABELLED) toast(TOO_MANY_LABELS, 'error');
    else nav.open('Labels', { id: chosen.map(({ id }) => id).join(',') });
  }

  return (
    <ActionBar
      error={refusalText(batch.refusals)}
      reason={chosen.length === 0 ? 'Tick or scan the samples to take together' : null}
    >
      {chosen.length === 0 && <Button variant="secondary" label="Close" onPress={batch.end} />}
      {chosen.length > 0 && <Button variant="secondary" label="Labels" onPress={openLabels} />}
      {offers.map(({ step, count }) => (
        <ShieldedButton
          key={step}
          label={`${verbs[step][0]} ${count}`}
          busy={isRunning}
          onPress={() => run(step, count)}
        />
      ))}
    </ActionBar>
  );
}
