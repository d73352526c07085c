import type { ReactNode } from 'react';
import { canTake } from '@vialdesk/domain/pipeline/progress';
import { isNotYetDue } from '@vialdesk/domain/pipeline/views';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { batchSteps, isBatchable, type Batch, type BatchStep } from '@/hooks/useBatch';
import { useNow } from '@/hooks/useClock';

const waitingFor: Record<BatchStep, string> = {
  receive: 'to receive',
  verify: 'to check',
  start: 'to start',
};

/** The bench's heading, which begins a batch and offers whole groups for it. */
export function BenchHeading({
  batch,
  title = 'Bench, most urgent first',
}: {
  batch: Batch;
  title?: string;
}): ReactNode {
  const now = useNow(60_000);
  const due = batch.rows.filter((order) => !isNotYetDue(order, now));
  const select = batch.rows.some(isBatchable)
    ? { label: 'Select', onPress: batch.begin }
    : undefined;
  return (
    <>
      <SectionHeading
        title={title}
        link={batch.isOn ? { label: 'Cancel', onPress: batch.end } : select}
      />
      {batch.isOn && (
        <Inline wrap>
          {batchSteps.map((step) => {
            const group = due.filter((order) => canTake(order, step));
            const isChosen = group.every((order) => batch.chosen.includes(order));
            return (
              group.length > 0 && (
                <Chip
                  key={step}
                  label={`All ${group.length} ${waitingFor[step]}`}
                  selected={isChosen}
                  onPress={() => batch.choose(group, !isChosen)}
                />
              )
            );
          })}
        </Inline>
      )}
    </>
  );
}
