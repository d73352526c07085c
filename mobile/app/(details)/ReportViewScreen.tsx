import type { ReactNode } from 'react';
import { headingOf } from '@/components/reports/headingOf';
import { VersionView } from '@/components/reports/VersionView';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { useCan } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { useSavedOrder } from '@/hooks/useReports';

export function ReportViewScreen({ id, version }: { id: string; version: string }): ReactNode {
  const nav = useNav();
  const source = useSavedOrder(id);
  const canReview = useCan('runPipeline');
  const order = source.data;
  const report = order?.reports.find((each) => String(each.version) === version);

  if (order && report && (canReview || report.status !== 'withdrawn')) {
    return <VersionView order={order} report={report} />;
  }
  return (
    <Screen {...(order && headingOf(order, 'report'))}>
      <Loadable source={source}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title={report ? 'This report was withdrawn' : 'This order has no such report'}
            hint={report && `Do not hand out any copy of it. Reason: ${report.withdrawalReason}`}
            action={{ label: 'Open order', onPress: () => nav.backTo('Order', { id }) }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
