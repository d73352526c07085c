import type { ReactNode } from 'react';
import { patientLine } from '@vialdesk/domain/bookings/patient';
import { nextAction } from '@vialdesk/domain/pipeline/progress';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCan } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useConnection';
import { useNav } from '@/hooks/useNav';
import { useBench } from '@/hooks/useOrders';
import { actionScreens } from '@/hooks/useSteps';

/** Offers the most urgent sample that awaits its values, or else any other that is in the lab. */
export function NextSample({ after }: { after: string }): ReactNode {
  const nav = useNav();
  const isOnline = useIsOnline();
  const mayRun = useCan('runPipeline');
  const waiting = useBench().items.filter((order) => {
    const action = nextAction(order)?.action;
    return (
      order.id !== after && action && action !== 'receive' && (isOnline || action !== 'report')
    );
  });
  const order = waiting.find(({ stage }) => stage === 'processing') ?? waiting[0];
  const next = order && nextAction(order);
  if (!mayRun || !order || !next) return null;

  return (
    <Row
      title={patientLine(order)}
      subtitle={`${order.id} · ${next.label}`}
      action={
        <Button
          compact
          label="Next sample"
          onPress={() => nav.replace(actionScreens[next.action] ?? 'Order', { id: order.id })}
        />
      }
    />
  );
}
