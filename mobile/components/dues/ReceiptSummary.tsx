import type { Receipt } from '@vialdesk/domain/contracts/payments';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { describeByMethod, totalsByMethod } from '@vialdesk/domain/payments/methods';
import { reversalStamp } from '@vialdesk/domain/payments/receipts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconDisc } from '@/components/ui/IconDisc';
import { KeyValue } from '@/components/ui/KeyValue';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { OrderLinks } from './OrderLinks';
import { PaymentRow } from './PaymentRow';

export function ReceiptSummary({ receipt }: { receipt: Receipt }): ReactNode {
  const { total, change, orders, payments } = receipt;
  const stamp = reversalStamp(payments);

  return (
    <>
      <Card variant="outlined" label="Received">
        <View style={styles.total}>
          <IconDisc
            name={stamp ? 'arrow-undo-outline' : 'checkmark'}
            tone={stamp ? 'warning' : 'success'}
            size={56}
          />
          <Text variant="title">{stamp ?? 'Payment recorded'}</Text>
          <Text variant="display">{formatRupees(total)}</Text>
          <Text variant="caption" align="center">
            {describeByMethod(totalsByMethod(payments.filter((payment) => !payment.reverses)))}
          </Text>
        </View>
        {change !== ZERO && (
          <Banner tone="neutral" icon="return-down-back" title={`Change ${formatRupees(change)}`} />
        )}
      </Card>
      {orders.map((order) => (
        <Card key={order.orderId} label={order.patientName}>
          <OrderLinks orders={[order]} />
          {payments
            .filter((payment) => payment.orderId === order.orderId)
            .map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          <Divider />
          <KeyValue label="Balance left" value={formatRupees(order.balanceLeft)} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
