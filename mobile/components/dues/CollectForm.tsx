import { subjectOf } from '@vialdesk/domain/bookings/patient';
import { MAX_COLLECTION_ORDERS, MAX_COLLECTION_TENDERS } from '@vialdesk/domain/contracts/payments';
import type { Tender } from '@vialdesk/domain/contracts/tender';
import { formatRupees, minus, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import { changeOf, lesserOf, whyOverDue } from '@vialdesk/domain/payments/allocation';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { KeyValue } from '@/components/ui/KeyValue';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { toast } from '@/components/ui/Toast';
import { useBusy } from '@/hooks/useBusy';
import { useCollect } from '@/hooks/useCollect';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/hooks/useNav';
import { useTenders } from '@/hooks/useTenders';
import type { ShownDue } from '@/services/dues';
import { hasTyping, totalSoFar } from '@/utils/tenderForm';
import { counted } from '@/utils/words';
import { CollectedOrders } from './CollectedOrders';
import { DuePicker } from './DuePicker';
import { TenderCard } from './TenderCard';

interface Props {
  dues: ShownDue[];
  onChangeOrders(dues: ShownDue[]): void;
}

export function CollectForm({ dues: live, onChangeOrders }: Props): ReactNode {
  const nav = useNav();
  const collect = useCollect();
  // The collection counts against the balance once it is queued, but not in its own form.
  const [beingPaid, setBeingPaid] = useState<ShownDue[] | null>(null);
  const [refusal, setRefusal] = useState<{ message: string; of: string } | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const dues = beingPaid ?? live;
  const due = sumOf(dues.map((each) => each.balance));
  const tenders = useTenders(due);
  const total = totalSoFar(tenders.typed);
  const entry = JSON.stringify(tenders.typed);
  const tooMuch = whyOverDue(total, dues);
  const allowLeaving = useLeaveGuard(!beingPaid && tenders.typed.some(hasTyping));

  async function record(values: { tenders: Tender[] }): Promise<void> {
    setBeingPaid(dues);
    const result = await collect(dues, values.tenders);
    if (!result.ok) {
      setBeingPaid(null);
      return setRefusal({ message: result.message, of: entry });
    }
    allowLeaving();
    if (result.receiptNo) return nav.replace('Receipt', { id: result.receiptNo });

    const change = changeOf(values.tenders);
    const news = [
      `${formatRupees(total)} ${result.isQueued ? 'saved on this device' : 'recorded'}.`,
      change !== ZERO && `Give back ${formatRupees(change)}.`,
      result.isQueued && 'The receipt number follows on sync.',
    ];
    toast(news.filter(Boolean).join(' '));
    nav.back();
  }

  const [isSaving, submit] = useBusy(async () => {
    setRefusal(null);
    if (!tooMuch && !beingPaid) await tenders.form.handleSubmit(record)();
  });

  function changeOrders(next: ShownDue[]): void {
    setIsPicking(false);
    onChangeOrders(next);
    tenders.refill(sumOf(next.map((each) => each.balance)));
  }

  const [first] = dues;
  const whose = dues.length > 1 ? counted(dues.length, 'order') : subjectOf(first!);
  const takesCash = tenders.typed.some((tender) => tender.method === 'cash' && tender.isTyped);
  const excess =
    due === ZERO
      ? 'Nothing is due any more. Somebody else has just settled this.'
      : tooMuch && `${tooMuch}${takesCash ? ' To give change, use “Cash given”.' : ''}`;

  return (
    <Screen
      subtitle={`${whose} · due\u00a0${formatRupees(due)}`}
      footer={
        <ActionBar error={excess ?? (refusal?.of === entry ? refusal.message : null)}>
          <Button variant="secondary" label="Cancel" disabled={isSaving} onPress={nav.back} />
          <ShieldedButton
            label={total === ZERO ? 'Record' : `Record ${formatRupees(total)}`}
            busy={isSaving}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      {dues.length > 1 && (
        <CollectedOrders
          dues={dues}
          total={total}
          onRemove={(id) => changeOrders(dues.filter((each) => each.id !== id))}
        />
      )}
      {tenders.keys.map((key, place) => (
        <TenderCard
          key={key}
          tenders={tenders}
          place={place}
          orderIds={dues.map((each) => each.id)}
          onSubmit={submit}
        />
      ))}
      <Inline wrap>
        {tenders.keys.length < MAX_COLLECTION_TENDERS && (
          <Button {...adding} label="Method" aria-label="Add a method" onPress={tenders.add} />
        )}
        {dues.length < MAX_COLLECTION_ORDERS && (
          <Button
            {...adding}
            label="Another order"
            aria-label="Add another order"
            onPress={() => setIsPicking(true)}
          />
        )}
      </Inline>
      <Card variant="outlined" label="Summary">
        <KeyValue label="Collecting" value={formatRupees(total)} />
        <KeyValue label="Due after this" value={formatRupees(minus(due, lesserOf(due, total)))} />
      </Card>
      {isPicking && (
        <DuePicker
          title="Add another order"
          except={dues.map((each) => each.id)}
          onPick={(picked) => changeOrders([...dues, picked])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 'auto', minWidth: '40%' } });
const adding = { variant: 'secondary', icon: 'add', compact: true, style: styles.half } as const;
