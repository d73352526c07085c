import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useConnection';
import { useShareReport } from '@/hooks/useReports';

export function ShareBar({
  orderId,
  report,
}: {
  orderId: string;
  report: ReportVersion;
}): ReactNode {
  const isOnline = useIsOnline();
  const share = useShareReport(orderId);
  return (
    <ActionBar reason={isOnline ? null : 'Sharing needs a connection.'}>
      <Button
        label="Share report"
        icon="share-outline"
        disabled={!isOnline}
        onPress={() => share(report)}
      />
    </ActionBar>
  );
}
