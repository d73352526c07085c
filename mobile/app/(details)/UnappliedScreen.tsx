import { useState, type ReactNode } from 'react';
import { UnappliedCard } from '@/components/dues/UnappliedCard';
import { Screen } from '@/components/shell/Screen';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Text } from '@/components/ui/Text';
import { useUnapplied } from '@/hooks/usePayments';
import { optionsOf } from '@/utils/options';

const views = { open: 'To settle', settled: 'Settled' };

export function UnappliedScreen(): ReactNode {
  const [view, setView] = useState<keyof typeof views>('open');
  const source = useUnapplied(view);

  return (
    <Screen scroll={false}>
      <EndlessList
        source={source}
        keyOf={(money) => money.id}
        renderItem={(money) => <UnappliedCard key={money.id} money={money} />}
        header={
          <>
            <Choices
              label="Show"
              options={optionsOf(views)}
              value={view}
              onChange={(chosen) => setView(chosen)}
            />
            {view === 'open' && source.items.length > 0 && (
              <Text variant="caption">
                Each counts in its collector’s takings until you refund it or apply it to an order.
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={view === 'open' ? 'Nothing to settle' : 'Nothing settled yet'}
            hint="Money arrives here when it was taken at the desk but its order could not accept it, as when two phones collect one due offline."
          />
        }
      />
    </Screen>
  );
}
