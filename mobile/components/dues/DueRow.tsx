import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { describeAge } from '@vialdesk/domain/payments/ageing';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useNav, useOpenId } from '@/hooks/useNav';
import type { ShownDue } from '@/services/dues';

export function DueRow({ due }: { due: ShownDue }): ReactNode {
  const { id, patientName, balance, pending, chequeBounced } = due;
  const nav = useNav();
  const badges = (chequeBounced || pending !== ZERO) && (
    <>
      {chequeBounced && <Badge tone="warning" icon="return-down-back" label="Cheque bounced" />}
      {pending !== ZERO && (
        <Badge tone="info" icon="sync" label={`${formatRupees(pending)} pending sync`} />
      )}
    </>
  );

  return (
    <Row
      title={patientName}
      subtitle={`${id} · ${describeAge(due.ageDays)}`}
      badges={badges}
      value={formatRupees(balance)}
      selected={useOpenId() === id}
      onPress={() => nav.open('Order', { id })}
      action={
        balance !== ZERO && (
          <Button
            compact
            label="Collect"
            aria-label={`Collect from ${patientName}, ${id}`}
            onPress={() => nav.open('Collect', { id })}
          />
        )
      }
    />
  );
}
