import type { ReactNode } from 'react';
import { bookingTypeLabels } from '@vialdesk/domain/bookings/terms';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { describeAlert } from '@vialdesk/domain/pipeline/alerts';
import { describeCall } from '@vialdesk/domain/pipeline/calls';
import { describeEvent } from '@vialdesk/domain/pipeline/history';
import { callOutcomeLabels } from '@vialdesk/domain/pipeline/terms';
import { reportStatusLabels } from '@vialdesk/domain/reports/versions';
import { CancelOrder } from '@/components/dues/CancelOrder';
import { OrderPayments } from '@/components/dues/OrderPayments';
import { headingOf } from '@/components/reports/headingOf';
import { ResultsSummary } from '@/components/results/ResultsSummary';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { useCan } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import type { LoadedOrder } from '@/hooks/useOrders';
import { useNextStep } from '@/hooks/useSteps';
import { OrderMenu } from './OrderMenu';
import { OrderNotices } from './OrderNotices';
import { Timeline, type Moment } from './Timeline';
import { Tracker } from './Tracker';
import { TubeLine } from './TubeLine';
import { VisitCard } from './VisitCard';

function momentsOf(order: Order, savedEvents: number): Moment[] {
  const events = order.history.map((event, place) => ({
    ...describeEvent(event),
    at: event.at,
    isPending: place >= savedEvents,
  }));
  const panics = order.alerts
    .filter(({ kind }) => kind === 'panic')
    .flatMap((alert) => [
      {
        title: 'Panic value',
        who: alert.raisedByName ?? '',
        detail: describeAlert(alert),
        at: alert.createdAt,
      },
      ...alert.calls.map((call) => ({ ...describeCall(call), at: call.at })),
    ]);
  return [...events, ...panics];
}

export function OrderDetail({ order, source }: { order: Order; source: LoadedOrder }): ReactNode {
  const { id } = order;
  const nav = useNav();
  const mayRun = useCan('runPipeline');
  const step = useNextStep(order);
  const [report] = order.reports;

  return (
    <Screen
      {...headingOf(order, bookingTypeLabels[order.type].toLowerCase())}
      actions={mayRun && <OrderMenu order={order} />}
      onRefresh={source.refetch}
      footer={
        step && (
          <ActionBar>
            <ShieldedButton {...step} />
          </ActionBar>
        )
      }
    >
      <OrderNotices order={order} />
      <Tracker order={order} isPending={source.isPending} />
      {report && (
        <Row
          icon="document-text-outline"
          title="View report"
          subtitle={`Version ${report.version} · ${reportStatusLabels[report.status]}`}
          onPress={() => nav.open('ReportView', { id, version: String(report.version) })}
        />
      )}
      <SectionHeading
        title="Tubes and tests"
        link={
          order.cancelledAt
            ? undefined
            : { label: 'Print labels', onPress: () => nav.open('Labels', { id }) }
        }
      />
      <Card>
        {order.tubes.map((tube) => (
          <TubeLine key={tube.number} order={order} tube={tube} />
        ))}
      </Card>
      <ResultsSummary order={order} />
      {order.alerts.map(
        (alert) =>
          alert.outcome && (
            <Row
              key={alert.id}
              icon="call-outline"
              title={describeAlert(alert)}
              subtitle={`Panic alert closed · ${callOutcomeLabels[alert.outcome]}`}
              onPress={() => nav.open('Alert', { id: alert.id })}
            />
          ),
      )}
      <OrderPayments order={order} queued={source.queued} />
      <SectionHeading title="Timeline" />
      <Timeline label="Timeline" moments={momentsOf(order, source.savedEvents)} />
      <SectionHeading title="Booking" />
      <VisitCard order={order} />
      <CancelOrder order={order} queued={source.queued} />
    </Screen>
  );
}
