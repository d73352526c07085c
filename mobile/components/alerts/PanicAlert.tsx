import { useState, type ReactNode } from 'react';
import { formatPhone } from '@vialdesk/domain/accounts/identifier';
import type { Alert } from '@vialdesk/domain/contracts/alerts';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { ESCALATION_MINUTES, valueStands } from '@vialdesk/domain/pipeline/alerts';
import { describeCall } from '@vialdesk/domain/pipeline/calls';
import { callOutcomeLabels } from '@vialdesk/domain/pipeline/terms';
import { previousText } from '@vialdesk/domain/results/hints';
import { entriesOf } from '@vialdesk/domain/results/merge';
import { resultGroups } from '@vialdesk/domain/results/rows';
import { valueText } from '@vialdesk/domain/results/values';
import { PanicBanner } from '@/components/orders/PanicBanner';
import { Timeline } from '@/components/orders/Timeline';
import { headingOf } from '@/components/reports/headingOf';
import { limitsText, RangeBar } from '@/components/results/RangeBar';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/contexts/DeviceContext';
import { useCan } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { CallDialog } from './CallDialog';

interface Props {
  order: Order;
  alert: Alert;
}

function PanicValue({ order, alert }: Props): ReactNode {
  const row = resultGroups(order)
    .flatMap(({ rows }) => rows)
    .find(({ param }) => param.key === alert.paramKey);
  if (!row) return null;
  const { param, result, previous } = row;
  const note = entriesOf(result).find(({ value }) => value === alert.value)?.ackNote;
  const since = result
    ? `The order now holds ${valueText(param, result.value)}`
    : 'This value is not on the order';

  return (
    <Card>
      <Text variant="title">{param.name}</Text>
      <Text variant="display" colour="panic">
        {valueText(param, alert.value)}
      </Text>
      <RangeBar param={param} value={alert.value} />
      <Text variant="caption">{limitsText(param)}</Text>
      <Strip
        icon="person-outline"
        text={`${alert.raisedByName} · ${formatDayAndTime(alert.createdAt)}`}
      />
      {previous && <Strip icon="trending-up" text={previousText(previous)} />}
      {note ? <Strip icon="create-outline" text={note} /> : null}
      {!valueStands(order, alert) && <Banner tone="info" title={since} />}
    </Card>
  );
}

export function PanicAlert({ order, alert, isPending }: Props & { isPending: boolean }): ReactNode {
  const nav = useNav();
  const { dial } = useDevice();
  const mayClose = useCan('runPipeline');
  const [logging, setLogging] = useState<Alert | null>(null);
  const { callbackPhone, referrerName } = order;
  const call = callbackPhone && (
    <Button
      icon="call"
      label={`Call ${referrerName ?? callbackPhone}`}
      onPress={() => {
        if (mayClose) setLogging(alert);
        void dial(callbackPhone);
      }}
    />
  );
  const log = mayClose && (
    <Button
      variant={call ? 'secondary' : 'primary'}
      label="Log outcome"
      onPress={() => setLogging(alert)}
    />
  );

  return (
    <Screen
      {...headingOf(order, 'panic value')}
      footer={
        !alert.outcome && (
          <ActionBar
            reason={
              mayClose ? null : 'A technician or the owner logs the call and closes this alert'
            }
          >
            {log}
            {call || null}
          </ActionBar>
        )
      }
    >
      {alert.outcome ? (
        <Banner tone="success" title={`Alert closed · ${callOutcomeLabels[alert.outcome]}`} />
      ) : (
        <PanicBanner alert={alert} isStill />
      )}
      {isPending && <PendingBadge />}
      <PanicValue order={order} alert={alert} />
      <SectionHeading
        title="Whom to tell"
        link={{ label: 'Open order', onPress: () => nav.open('Order', { id: order.id }) }}
      />
      <Card>
        <KeyValue label="Referred by" value={referrerName ?? 'Not given'} />
        <KeyValue
          label="Number to call"
          value={callbackPhone ? formatPhone(callbackPhone) : 'Not given'}
        />
        {!callbackPhone && <KeyValue label="Patient's phone" value={order.patientPhoneMasked} />}
      </Card>
      <SectionHeading title="Call log" />
      {alert.calls.length > 0 ? (
        <Timeline
          label="Call log"
          moments={alert.calls.map((one) => ({ ...describeCall(one), at: one.at }))}
        />
      ) : (
        <Card>
          <Text variant="detail">
            No call yet. The owners are told again when an alert has been open for{' '}
            {ESCALATION_MINUTES} minutes.
          </Text>
        </Card>
      )}
      {logging && <CallDialog order={order} alert={logging} onClose={() => setLogging(null)} />}
    </Screen>
  );
}
