import { formatDay } from '@vialdesk/domain/calendar';
import type { LedgerEntry } from '@vialdesk/domain/contracts/ledger';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { entryKindLabels } from '@vialdesk/domain/money/earnings';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useNav } from '@/hooks/useNav';
import { Figures } from './Figures';

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const nav = useNav();
  const { kind, gross, commission, cgst, sgst, igst } = entry;
  return (
    <Row
      title={entry.patientName}
      subtitle={`${entry.orderId} · ${formatDay(entry.date).replaceAll(' ', '\u00a0')}`}
      badges={
        kind === 'cancellation' && <Badge icon="close-circle" label={entryKindLabels[kind]} />
      }
      value={`Net ${formatRupees(entry.net)}`}
      onPress={() => nav.open('Order', { id: entry.orderId })}
    >
      <Figures
        amounts={{
          Gross: gross,
          Commission: commission,
          ...(igst === ZERO ? { CGST: cgst, SGST: sgst } : { IGST: igst }),
        }}
      />
    </Row>
  );
}
