import { formatDay } from '@vialdesk/domain/calendar';
import type { Cheque } from '@vialdesk/domain/contracts/cheques';
import { formatRupees, minus, ZERO } from '@vialdesk/domain/money/amount';
import {
  chequeStatusLabels,
  marksOffered,
  type ChequeMark,
} from '@vialdesk/domain/payments/cheques';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { Strip } from '@/components/ui/Strip';
import { toastWritten } from '@/components/ui/toastWritten';
import { useCan } from '@/contexts/SessionContext';
import { useMarkCheque, useReverseCheque } from '@/hooks/useCheques';
import { useNow } from '@/hooks/useClock';
import { formatWhen } from '@/utils/time';
import { OrderLinks } from './OrderLinks';
import { chequeTones } from './PaymentRow';
import { ReasonDialog } from './ReasonDialog';
import { TitledAmount } from './TitledAmount';

export function ChequeCard({ cheque }: { cheque: Cheque }): ReactNode {
  const { status, standing } = cheque;
  const now = useNow(60_000);
  const marking = useMarkCheque();
  const reversal = useReverseCheque();
  const mayReverse = useCan('correctAccounts');
  const [isBouncing, setIsBouncing] = useState(false);

  const params = { id: cheque.id };
  const name = `Cheque ${cheque.chequeNo}`;
  const marks = marksOffered(cheque);
  const onward = marks.find((mark) => mark !== 'bounced');
  const awaitsReversal = status === 'bounced';
  const reversed = minus(cheque.amount, standing);

  const markAs = async (mark: ChequeMark): Promise<void> =>
    toastWritten(await marking.send({ params, body: { mark } }), `${name} marked ${mark}`);
  const reverse = async (): Promise<void> =>
    toastWritten(await reversal.send({ params }), `${formatRupees(standing)} is due again`);

  return (
    <Card label={name} variant={awaitsReversal ? 'outlined' : 'plain'}>
      <TitledAmount title={name} amount={cheque.amount}>
        {`${cheque.reference} · dated ${formatDay(cheque.chequeDate)}`}
      </TitledAmount>
      <Inline wrap gap="xs">
        <Badge tone={chequeTones[status]} label={chequeStatusLabels[status]} />
        {status !== 'reversed' && reversed !== ZERO && (
          <Badge icon="arrow-undo-outline" label={`${formatRupees(reversed)} reversed`} />
        )}
        {awaitsReversal && !mayReverse && <Badge label="With the owner to reverse" />}
      </Inline>
      <OrderLinks orders={cheque.orders} />
      {cheque.history.map(({ mark, at, staffName, note }) => (
        <Strip
          key={`${mark} ${at}`}
          icon={mark === 'bounced' ? 'return-down-back' : 'checkmark'}
          text={[chequeStatusLabels[mark], formatWhen(at, now), staffName, note]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {marks.length > 0 && (
        <ButtonRow>
          {marks.includes('bounced') && (
            <Button
              compact
              variant="secondary"
              label="Bounced"
              onPress={() => setIsBouncing(true)}
            />
          )}
          {onward && (
            <ShieldedButton
              compact
              variant={awaitsReversal ? 'secondary' : 'primary'}
              label={awaitsReversal ? 'Redeposited' : `Mark ${onward}`}
              onPress={() => markAs(onward)}
            />
          )}
          {awaitsReversal && mayReverse && (
            <ShieldedButton compact label={`Reverse ${formatRupees(standing)}`} onPress={reverse} />
          )}
        </ButtonRow>
      )}
      {isBouncing && (
        <ReasonDialog
          isOptional
          title={`${name} bounced?`}
          message="It counts as paid until an owner reverses it, which reopens the due."
          icon="return-down-back"
          actionLabel="Mark bounced"
          done={`${name} marked bounced`}
          send={(note) => marking.send({ params, body: { mark: 'bounced', note } })}
          onClose={() => setIsBouncing(false)}
        />
      )}
    </Card>
  );
}
