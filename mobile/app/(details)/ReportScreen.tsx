import { useState, type ReactNode } from 'react';
import { ReportDraft } from '@/components/reports/ReportDraft';
import { ReportRecord } from '@/components/reports/ReportRecord';
import { Screen } from '@/components/shell/Screen';
import { Loadable } from '@/components/ui/Loadable';
import { useSavedOrder } from '@/hooks/useReports';

export function ReportScreen({ id }: { id: string }): ReactNode {
  const source = useSavedOrder(id);
  const [replacing, setReplacing] = useState(0);
  const { data: order, isBehind } = source;

  if (!order) {
    return (
      <Screen>
        <Loadable source={source}>{() => null}</Loadable>
      </Screen>
    );
  }
  const [newest] = order.reports;
  if (newest && !replacing) {
    return (
      <ReportRecord order={order} newest={newest} onReplace={() => setReplacing(newest.version)} />
    );
  }
  return (
    <ReportDraft
      order={order}
      isBehind={isBehind}
      after={replacing}
      onClose={() => setReplacing(0)}
    />
  );
}
