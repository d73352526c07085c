import type { ReactNode } from 'react';
import { CashHolders } from '@/components/dues/CashHolders';
import { HandoverCard } from '@/components/dues/HandoverCard';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useHandovers } from '@/hooks/useCash';

export function HandoversScreen(): ReactNode {
  const source = useHandovers('everyone');
  return (
    <Screen scroll={false}>
      <EndlessList
        source={source}
        keyOf={(handover) => handover.id}
        renderItem={(handover) => <HandoverCard key={handover.id} handover={handover} />}
        header={
          source.data && (
            <>
              <CashHolders />
              <SectionHeading title="Handed over" />
            </>
          )
        }
        empty={
          <EmptyState
            icon="swap-horizontal-outline"
            title="No handovers yet"
            hint="When someone counts and hands over their cash, you confirm it here."
          />
        }
      />
    </Screen>
  );
}
