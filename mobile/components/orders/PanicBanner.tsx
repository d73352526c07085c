import type { ReactNode } from 'react';
import { formatDuration } from '@vialdesk/domain/calendar';
import type { Alert } from '@vialdesk/domain/contracts/alerts';
import { describeAlert } from '@vialdesk/domain/pipeline/alerts';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useClock';
import { useNav } from '@/hooks/useNav';
import { useIsOnlyOnPhone } from '@/hooks/useOrders';

export const NOBODY_ALERTED = 'Nobody else has been alerted yet';

export function PanicBanner({
  alert,
  isStill,
}: {
  alert: Alert;
  /** It leads nowhere. */ isStill?: boolean;
}): ReactNode {
  const nav = useNav();
  const waited = formatDuration(Math.max(0, useNow(15_000) - Date.parse(alert.createdAt)));
  const state = useIsOnlyOnPhone(alert) ? NOBODY_ALERTED : `not informed, ${waited}`;
  return (
    <Banner
      tone="panic"
      title={`Panic · ${describeAlert(alert)}`}
      message={`${alert.patientName} · ${alert.orderId} · ${state}`}
      onPress={isStill ? undefined : () => nav.open('Alert', { id: alert.id })}
    />
  );
}
