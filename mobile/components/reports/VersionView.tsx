import type { Order } from '@vialdesk/domain/contracts/orders';
import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import type { ReactNode } from 'react';
import { PdfPane } from '@/components/documents/PdfPane';
import { Screen } from '@/components/shell/Screen';
import { useMediaLink } from '@/hooks/useMediaLink';
import { headingOf } from './headingOf';
import { ShareBar } from './ShareBar';
import { VersionWarning } from './VersionWarning';

export function VersionView({ order, report }: { order: Order; report: ReportVersion }): ReactNode {
  const { key, status, version } = report;
  const link = useMediaLink(key, status === 'withdrawn' ? 'review' : 'view');
  return (
    <Screen
      {...headingOf(order, `report, version ${version}`)}
      scroll={false}
      footer={status === 'current' ? <ShareBar orderId={order.id} report={report} /> : undefined}
    >
      <VersionWarning report={report} flush />
      <PdfPane title="Report" link={link} />
    </Screen>
  );
}
