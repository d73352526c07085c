import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Settlement } from '@vialdesk/domain/contracts/settlements';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { formatSpan } from '@vialdesk/domain/money/periods';
import { settlementStatusLabels } from '@vialdesk/domain/money/settlements';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Strip } from '@/components/ui/Strip';

const looks = {
  scheduled: { tone: 'neutral', icon: 'calendar-outline' },
  processing: { tone: 'info', icon: 'hourglass-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'warning', icon: 'alert-circle' },
} as const;

export function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { periodFrom, periodTo, amount, status, bankRef, paidAt } = settlement;
  return (
    <Row
      title={formatSpan({ from: periodFrom, to: periodTo })}
      badges={<Badge label={settlementStatusLabels[status]} {...looks[status]} />}
      value={formatRupees(amount)}
    >
      <Strip
        icon="business-outline"
        text={bankRef ? `Bank reference ${bankRef}` : 'No bank reference yet'}
      />
      {status === 'paid' && paidAt ? (
        <Strip icon="time-outline" text={`Paid on ${formatDayAndTime(paidAt)}`} />
      ) : null}
      {status === 'failed' && (
        <Strip icon="call-outline" text="Ask the booking network to send it again." />
      )}
    </Row>
  );
}
