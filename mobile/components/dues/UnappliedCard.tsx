import type { Unapplied } from '@vialdesk/domain/contracts/payments';
import { formatRupees, minus, ZERO } from '@vialdesk/domain/money/amount';
import { lesserOf } from '@vialdesk/domain/payments/allocation';
import { methodLabels } from '@vialdesk/domain/payments/methods';
import { describeInstrument } from '@vialdesk/domain/payments/references';
import { unappliedOutcomeLabels } from '@vialdesk/domain/payments/unapplied';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Inline } from '@/components/ui/Inline';
import { Strip } from '@/components/ui/Strip';
import { toastWritten } from '@/components/ui/toastWritten';
import { useNow } from '@/hooks/useClock';
import { useSettleUnapplied } from '@/hooks/usePayments';
import type { ShownDue } from '@/services/dues';
import { formatWhen } from '@/utils/time';
import { DuePicker } from './DuePicker';
import { OrderLinks } from './OrderLinks';
import { ReasonDialog } from './ReasonDialog';
import { TitledAmount } from './TitledAmount';

const writeOffs = {
  refunded: { message: 'Say so once the patient has the money back.', label: 'Mark refunded' },
  mistake: { message: 'Say so only if this money was never taken.', label: 'Mark as a mistake' },
};

const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

export function UnappliedCard({ money }: { money: Unapplied }): ReactNode {
  const { id, remaining, collectorName, refusal } = money;
  const now = useNow(60_000);
  const settlement = useSettleUnapplied();
  const [asking, setAsking] = useState<'applied' | keyof typeof writeOffs | null>(null);
  const title = `${methodLabels[money.method]} taken by ${collectorName}`;
  const left = formatRupees(remaining);

  async function applyTo(due: ShownDue): Promise<void> {
    const amount = lesserOf(remaining, due.balance);
    const rest = minus(remaining, amount);
    const isSure = await confirm({
      title: `Apply ${formatRupees(amount)} to ${due.patientName}?`,
      message: `${due.id} gets a receipt.${rest === ZERO ? '' : ` ${formatRupees(rest)} stays here to settle.`}`,
      confirmLabel: 'Apply',
    });
    if (!isSure) return;
    setAsking(null);
    const body = { outcome: 'applied', orderId: due.id } as const;
    toastWritten(await settlement.send({ params: { id }, body }), `Applied to ${due.id}`);
  }

  return (
    <Card label={title} variant={remaining === ZERO ? 'plain' : 'outlined'}>
      <TitledAmount title={title} amount={money.amount}>
        {joined(
          formatWhen(money.takenAt, now),
          money.sentByName && `sent by ${money.sentByName}`,
          describeInstrument(money),
        )}
      </TitledAmount>
      {remaining !== ZERO && remaining !== money.amount && (
        <Inline>
          <Badge tone="warning" label={`${left} left to settle`} />
        </Inline>
      )}
      <OrderLinks orders={money.meantFor} />
      {refusal ? <Strip icon="alert-circle-outline" text={refusal} /> : null}
      {money.settlements.map((each, place) => (
        <Strip
          key={place}
          icon="checkmark"
          text={joined(
            `${unappliedOutcomeLabels[each.outcome]}: ${formatRupees(each.amount)}`,
            each.orderId,
            each.receiptNo,
            formatWhen(each.settledAt, now),
            each.settledByName,
            each.note,
          )}
        />
      ))}
      {remaining !== ZERO && (
        <>
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label="Refunded"
              onPress={() => setAsking('refunded')}
            />
            <Button
              compact
              label="Apply to an order"
              busy={settlement.isSending}
              onPress={() => setAsking('applied')}
            />
          </ButtonRow>
          <Button variant="link" label="Entered by mistake" onPress={() => setAsking('mistake')} />
        </>
      )}
      {asking === 'applied' && (
        <DuePicker
          title={`Apply ${left} to an order`}
          onPick={applyTo}
          onClose={() => setAsking(null)}
        />
      )}
      {asking && asking !== 'applied' && (
        <ReasonDialog
          isOptional
          title={`${left} ${unappliedOutcomeLabels[asking].toLowerCase()}?`}
          message={`${writeOffs[asking].message} It comes off ${collectorName}’s collections.`}
          icon="arrow-undo-outline"
          actionLabel={writeOffs[asking].label}
          done={`${left} settled`}
          send={(note) => settlement.send({ params: { id }, body: { outcome: asking, note } })}
          onClose={() => setAsking(null)}
        />
      )}
    </Card>
  );
}
