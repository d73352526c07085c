import type { ReactNode } from 'react';
import { isOpenPanic } from '@vialdesk/domain/pipeline/alerts';
import { describeCall } from '@vialdesk/domain/pipeline/calls';
import { NOBODY_ALERTED } from '@/components/orders/PanicBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { useNav } from '@/hooks/useNav';
import { useIsOnlyOnPhone, useOrder } from '@/hooks/useOrders';
import { alertsOf } from '@/services/queuedWork';

interface Props {
  orderId: string;
  paramKey: string;
  value: string;
}

/** Where a saved panic value's alert stands, and the way to it. */
export function PanicCall({ orderId, paramKey, value }: Props): ReactNode {
  const nav = useNav();
  const order = useOrder(orderId).data;
  const alert =
    order &&
    alertsOf(order)
      .filter((one) => one.paramKey === paramKey && one.value === value)
      .at(-1);
  const isOnlyOnPhone = useIsOnlyOnPhone(alert);
  if (!order || !alert) return null;
  const lastCall = alert.calls.at(-1);
  const label = order.callbackPhone
    ? `Call ${order.referrerName ?? order.callbackPhone} and log it`
    : 'Log who was told';

  return (
    <>
      {isOpenPanic(alert) && (
        <Button
          variant="secondary"
          icon="call-outline"
          label={label}
          onPress={() => nav.open('Alert', { id: alert.id })}
        />
      )}
      {lastCall && <Strip icon="call-outline" text={describeCall(lastCall).title} />}
      {isOnlyOnPhone && (
        <Banner
          tone="error"
          icon="cloud-offline-outline"
          title={NOBODY_ALERTED}
          message="This value is only on this device. Tell a colleague or call now."
        />
      )}
    </>
  );
}
