import type { Payment } from '@vialdesk/domain/contracts/payments';
import { formatRupees } from '@vialdesk/domain/money/amount';
import { describeClearing, type ChequeStatus } from '@vialdesk/domain/payments/cheques';
import { methodLabels } from '@vialdesk/domain/payments/methods';
import { describeInstrument } from '@vialdesk/domain/payments/references';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { space, type Tone } from '@/constants/theme';
import { useCan } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useClock';
import { useNav } from '@/hooks/useNav';
import { useReversePayment } from '@/hooks/usePayments';
import { formatWhen } from '@/utils/time';
import { ReasonDialog } from './ReasonDialog';
import { TitledAmount } from './TitledAmount';

export const chequeTones: Partial<Record<ChequeStatus, Tone>> = {
  cleared: 'success',
  bounced: 'warning',
};

/** One payment or reversal, inside a card. */
export function PaymentRow(props: { payment: Payment; linksToReceipt?: boolean }): ReactNode {
  const { payment } = props;
  const { id, orderId, receiptNo, reverses, reversed, chequeStatus, sentByName } = payment;
  const nav = useNav();
  const now = useNow(60_000);
  const reversal = useReversePayment();
  const [isReversing, setIsReversing] = useState(false);
  const showsReceipt = useCan('collectDues') && props.linksToReceipt && !reverses;
  const mayReverse = useCan('correctAccounts') && !reverses && !reversed;

  const method = methodLabels[payment.method];
  const amount = formatRupees(payment.amount);
  const who = payment.recordedByName + (sentByName ? `, through ${sentByName}` : '');
  const detail = reverses ? payment.reason : describeInstrument(payment);
  const clearing = !reverses && chequeStatus !== 'reversed' && chequeStatus;
  const whoseCash =
    payment.method === 'cash'
      ? ` It comes out of ${payment.recordedByName}’s drawer or, after a handover, out of the cash handed over.`
      : '';

  return (
    <>
      <Divider />
      <Stack gap="xs">
        <TitledAmount title={reverses ? `${method} reversal` : method} amount={payment.amount}>
          {`${formatWhen(payment.takenAt, now)} · ${who}${detail ? `\n${detail}` : ''}`}
        </TitledAmount>
        {(reversed || clearing) && (
          <Inline wrap gap="xs">
            {clearing && <Badge tone={chequeTones[clearing]} label={describeClearing(clearing)} />}
            {reversed && <Badge icon="arrow-undo-outline" label="Reversed" />}
          </Inline>
        )}
        {(showsReceipt || mayReverse) && (
          <Inline spread wrap style={styles.links}>
            {showsReceipt && (
              <Button
                variant="link"
                label={`Receipt ${receiptNo}`}
                onPress={() => nav.open('Receipt', { id: receiptNo })}
              />
            )}
            {mayReverse && (
              <Button
                variant="link"
                label="Reverse"
                aria-label={`Reverse ${method} ${amount}`}
                onPress={() => setIsReversing(true)}
              />
            )}
          </Inline>
        )}
      </Stack>
      {isReversing && (
        <ReasonDialog
          title={`Reverse ${amount}?`}
          message={`The whole payment is taken back, and ${amount} is due again on ${orderId}.${whoseCash}`}
          icon="arrow-undo-outline"
          actionLabel="Reverse payment"
          done={`${amount} reversed`}
          send={(reason) => reversal.send({ params: { id }, body: { reason } })}
          onClose={() => setIsReversing(false)}
        />
      )}
    </>
  );
}

// The links keep their full touch size without loosening the list.
const styles = StyleSheet.create({ links: { margin: -space.sm } });
