import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { formatRupees, type Amount } from '@vialdesk/domain/money/amount';
import { formatSpan } from '@vialdesk/domain/money/periods';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Inline } from '@/components/ui/Inline';
import { KeyValue } from '@/components/ui/KeyValue';
import { Text } from '@/components/ui/Text';

interface Props {
  range: DayRange;
  note?: string;
  amounts: Record<string, Amount>;
  total: { label: string; amount: Amount };
}

export function TotalsCard({ range: { from, to }, note, amounts, total }: Props): ReactNode {
  return (
    <Card variant="outlined" label="Totals">
      <Inline spread wrap>
        <Text variant="title">{from && to ? formatSpan({ from, to }) : 'All time'}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Inline>
      {Object.entries(amounts).map(([label, amount]) => (
        <KeyValue key={label} label={label} value={formatRupees(amount)} />
      ))}
      <Divider />
      <KeyValue strong label={total.label} value={formatRupees(total.amount)} />
    </Card>
  );
}
