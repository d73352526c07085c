import { formatRupees, sumOf } from '@vialdesk/domain/money/amount';
import { methods } from '@vialdesk/domain/payments/methods';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeShift } from '@/components/dues/describeShift';
import { HandoverCard } from '@/components/dues/HandoverCard';
import { HandOverDialog } from '@/components/dues/HandOverDialog';
import { MethodTotals } from '@/components/dues/MethodTotals';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { KeyValue } from '@/components/ui/KeyValue';
import { Loadable } from '@/components/ui/Loadable';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useHandovers, useOwnDrawer, useWhyNoHandover } from '@/hooks/useCash';
import { useNow } from '@/hooks/useClock';

export function CashScreen(): ReactNode {
  const now = useNow(60_000);
  const own = useOwnDrawer();
  const handovers = useHandovers('me');
  const obstacle = useWhyNoHandover(own.data);
  const [isCounting, setIsCounting] = useState(false);

  return (
    <Screen
      scroll={false}
      footer={
        own.data && (
          <ActionBar reason={obstacle}>
            <Button
              label="Count and hand over"
              disabled={Boolean(obstacle)}
              onPress={() => setIsCounting(true)}
            />
          </ActionBar>
        )
      }
    >
      <Loadable source={own}>
        {(drawer) => (
          <>
            <EndlessList
              source={handovers}
              keyOf={(handover) => handover.id}
              renderItem={(handover) => <HandoverCard key={handover.id} handover={handover} />}
              header={
                <>
                  <Card variant="outlined" label="Your collections">
                    <View>
                      <Text variant="caption">You hold, in cash</Text>
                      <Text variant="display">{formatRupees(drawer.cash)}</Text>
                      <Text variant="caption">{describeShift(drawer, now)}</Text>
                    </View>
                    <Divider />
                    <MethodTotals totals={drawer} />
                    <KeyValue
                      strong
                      label="Total"
                      value={formatRupees(sumOf(methods.map((method) => drawer[method])))}
                    />
                  </Card>
                  <SectionHeading title="Your handovers" />
                </>
              }
              empty={
                <EmptyState
                  icon="swap-horizontal-outline"
                  title="No handovers yet"
                  hint="Count your cash and hand it over when your shift ends."
                />
              }
            />
            {isCounting && <HandOverDialog drawer={drawer} onClose={() => setIsCounting(false)} />}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
