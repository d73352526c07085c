import type { Takings } from '@vialdesk/domain/contracts/collections';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { describeByMethod } from '@vialdesk/domain/payments/methods';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Strip } from '@/components/ui/Strip';
import { TitledAmount } from './TitledAmount';

export function TakingsCard({ title, takings }: { title: string; takings: Takings }): ReactNode {
  const { total, reversed, notApplied } = takings;
  return (
    <Card label={title}>
      <TitledAmount title={title} amount={total}>
        {describeByMethod(takings)}
      </TitledAmount>
      {reversed !== ZERO && (
        <Strip icon="arrow-undo-outline" text={`After reversals of ${formatRupees(reversed)}`} />
      )}
      {notApplied !== ZERO && (
        <Strip
          icon="alert-circle-outline"
          text={
            notApplied.startsWith('-')
              ? `Less ${formatRupees(notApplied.slice(1))} taken earlier and settled now`
              : `Includes ${formatRupees(notApplied)} taken, not applied`
          }
        />
      )}
    </Card>
  );
}
