import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { patientLine } from '@vialdesk/domain/bookings/patient';
import { exceeds, formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { needsNewReport, statusLabel } from '@vialdesk/domain/pipeline/progress';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Row';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { useCan } from '@/contexts/SessionContext';
import { isBatchable, type Batch } from '@/hooks/useBatch';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNav, useOpenId } from '@/hooks/useNav';
import type { ListedOrder } from '@/hooks/useOrders';
import { useNextStep } from '@/hooks/useSteps';
import { TatBadge } from './TatBadge';

interface Props {
  order: ListedOrder;
  /** `step` rows carry the next step. `collect` rows, and plain ones, say what the patient asks. */
  action?: 'step' | 'collect';
  batch?: Batch;
}

const TESTS_NAMED = 3;

function testsText(names: string[]): string {
  const more = names.length - TESTS_NAMED;
  return names.slice(0, TESTS_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function StatusBadge({
  order,
  onlyUnusual,
}: {
  order: ListedOrder;
  onlyUnusual: boolean;
}): ReactNode {
  const label = statusLabel(order);
  if (order.cancelledAt) return <Badge icon="close-circle-outline" label={label} />;
  if (order.redraw.length > 0)
    return <Badge tone="warning" icon="refresh" label={`${label} ${order.redraw.join(', ')}`} />;
  if (needsNewReport(order)) return <Badge tone="warning" icon="alert-circle" label={label} />;
  if (order.stage === 'done') return <Badge tone="success" icon="checkmark" label={label} />;
  return !onlyUnusual && <Badge label={label} />;
}

export function OrderRow({ order, action, batch }: Props): ReactNode {
  const { id, patientName } = order;
  const nav = useNav();
  const isOpen = useOpenId() === id;
  const isNarrow = useIsNarrow();
  const step = useNextStep(order);
  const mayCollect = useCan('collectDues');
  const owes = exceeds(order.due, ZERO);
  const showsDue = !order.cancelledAt && (action ? action === 'collect' : mayCollect);
  const isChosen = Boolean(batch?.chosen.some((chosen) => chosen.id === id));
  const collect =
    owes && mayCollect ? { label: 'Collect', onPress: () => nav.open('Collect', { id }) } : null;
  const button = action && !batch?.isOn ? { step, collect }[action] : null;
  const toggle = batch?.isOn && isBatchable(order) ? () => batch.choose([order], !isChosen) : null;

  return (
    <Row
      title={patientLine(order)}
      subtitle={`${id} · ${testsText(order.testNames)}`}
      selected={batch?.isOn ? isChosen : isOpen}
      onPress={toggle ?? (() => nav.open('Order', { id }))}
      control={
        batch?.isOn && (
          <Checkbox
            hideLabel
            label={`Select ${patientName}`}
            checked={isChosen}
            disabled={!toggle}
            onChange={() => toggle?.()}
          />
        )
      }
      badges={
        <>
          {order.hasOpenPanic && <Badge tone="panic" label="Panic" />}
          <StatusBadge order={order} onlyUnusual={action === 'step' && !batch?.isOn} />
          <TatBadge order={order} />
          {showsDue && (
            <Badge
              icon="wallet-outline"
              label={owes ? `Owes ${formatRupees(order.due)}` : 'Paid'}
            />
          )}
          {order.isPending && <PendingBadge />}
        </>
      }
      action={
        button && (
          <ShieldedButton
            key={id}
            compact
            aria-label={`${button.label}, ${patientName}`}
            style={isNarrow && styles.narrow}
            {...button}
          />
        )
      }
    />
  );
}

// The label takes two lines, which leaves room for the patient's name.
const styles = StyleSheet.create({ narrow: { maxWidth: 104 } });
