import { formatRupees, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { shareOut } from '@vialdesk/domain/payments/allocation';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { ShownDue } from '@/services/dues';

interface Props {
  dues: ShownDue[];
  total: Amount;
  onRemove(orderId: string): void;
}

/** The orders of a family payment, each with its share of what is being collected. */
export function CollectedOrders({ dues, total, onRemove }: Props): ReactNode {
  const shares = shareOut(total, dues);
  return (
    <Card label="Orders being paid">
      {dues.map(({ id, patientName, balance }) => (
        <Row
          key={id}
          bare
          title={patientName}
          subtitle={`${id} · due ${formatRupees(balance)}`}
          value={formatRupees(shares.find((share) => share.orderId === id)?.amount ?? ZERO)}
          action={
            <IconButton
              icon="close"
              colour="inkSoft"
              label={`Remove ${patientName}, ${id}`}
              onPress={() => onRemove(id)}
            />
          }
        />
      ))}
    </Card>
  );
}
