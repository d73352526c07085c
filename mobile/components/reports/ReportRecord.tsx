import type { Order } from '@vialdesk/domain/contracts/orders';
import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import { useState, type ReactNode } from 'react';
import { ReasonDialog } from '@/components/dues/ReasonDialog';
import { NextSample } from '@/components/orders/NextSample';
import { OpenPanics } from '@/components/orders/OpenPanics';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNav } from '@/hooks/useNav';
import { useWithdrawReport } from '@/hooks/useReports';
import { headingOf } from './headingOf';
import { ShareBar } from './ShareBar';
import { VersionCard } from './VersionCard';
import { VersionWarning } from './VersionWarning';

interface Props {
  order: Order;
  newest: ReportVersion;
  onReplace(): void;
}

/** An order's reports so far, and what can be done with the newest. */
export function ReportRecord({ order, newest, onReplace }: Props): ReactNode {
  const { id } = order;
  const nav = useNav();
  const withdraw = useWithdrawReport();
  const [withdrawing, setWithdrawing] = useState<number | null>(null);
  const isCurrent = newest.status === 'current';

  const footer = isCurrent ? (
    <ShareBar orderId={id} report={newest} />
  ) : (
    <ActionBar>
      <Button label="Replace report" onPress={onReplace} />
    </ActionBar>
  );

  return (
    <Screen {...headingOf(order, 'report')} footer={footer}>
      <OpenPanics order={order} />
      {isCurrent && (
        <Banner
          tone="success"
          title={newest.source === 'uploaded' ? 'Report uploaded' : 'Report released'}
          message="The order is done."
        />
      )}
      <VersionWarning report={newest} />
      {isCurrent && <NextSample after={id} />}
      <SectionHeading title="Versions" />
      {order.reports.map((report) => (
        <VersionCard
          key={report.version}
          report={report}
          onOpen={() => nav.open('ReportView', { id, version: String(report.version) })}
        />
      ))}
      <ButtonRow>
        {newest.status !== 'withdrawn' && (
          <Button
            variant="secondary"
            label="Withdraw"
            icon="close-circle-outline"
            onPress={() => setWithdrawing(newest.version)}
          />
        )}
        {isCurrent && (
          <Button
            variant="secondary"
            label="Replace report"
            icon="swap-horizontal"
            onPress={onReplace}
          />
        )}
      </ButtonRow>
      {withdrawing !== null && (
        <ReasonDialog
          title={`Withdraw version ${withdrawing}?`}
          message="Its links stop working at once, and the order shows on Home until the report is replaced. Copies that were already shared cannot be recalled."
          icon="close-circle-outline"
          actionLabel="Withdraw report"
          done="Report withdrawn"
          send={(reason) => withdraw.send({ params: { id }, body: { reason, after: withdrawing } })}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </Screen>
  );
}
