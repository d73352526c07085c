import { formatRupees } from '@vialdesk/domain/money/amount';
import { methodLabels, methods, type ByMethod } from '@vialdesk/domain/payments/methods';
import type { ReactNode } from 'react';
import { KeyValue } from '@/components/ui/KeyValue';

export function MethodTotals({ totals }: { totals: ByMethod }): ReactNode {
  return methods.map((method) => (
    <KeyValue key={method} label={methodLabels[method]} value={formatRupees(totals[method])} />
  ));
}
