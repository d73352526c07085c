import { subjectOf } from '@vialdesk/domain/bookings/patient';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { useState, type ReactNode } from 'react';
import { CollectForm } from '@/components/dues/CollectForm';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { useBalances } from '@/hooks/useDues';
import { useNav } from '@/hooks/useNav';
import type { ShownDue } from '@/services/dues';

function whyNothingIsDue({ cancelledAt, pending }: ShownDue): string {
  if (cancelledAt) return 'This order was cancelled.';
  if (pending !== ZERO) return `${formatRupees(pending)} is collected and pending sync.`;
  return 'This order is paid in full.';
}

export function CollectScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const [chosen, setChosen] = useState<ShownDue[] | null>(null);
  const source = useBalances(chosen?.map((due) => due.id) ?? [id]);
  const first = source.data?.[0];

  // Once open, the form stays with what was typed in it, even if a colleague settles the due.
  if (!chosen && first && first.balance !== ZERO) setChosen([first]);
  if (chosen) {
    const dues = chosen.map((due) => source.data?.find((fresh) => fresh.id === due.id) ?? due);
    return <CollectForm dues={dues} onChangeOrders={setChosen} />;
  }

  return (
    <Screen subtitle={first && subjectOf(first)}>
      <Loadable source={source}>
        {([due]) => (
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing is due"
            hint={whyNothingIsDue(due!)}
            action={{ label: 'Open the order', onPress: () => nav.backTo('Order', { id }) }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
