import type { ReactNode } from 'react';
import { canTake } from '@vialdesk/domain/pipeline/progress';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { batchSteps, isBatchable, type Batch, type BatchStep } from '@/hooks/useBatch';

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
            const group = batch.rows.filter((order) => canTake(order, step));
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
