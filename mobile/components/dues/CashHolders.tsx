import { formatRupees, sumOf, ZERO } from '@vialdesk/domain/money/amount';
import { describeByMethod } from '@vialdesk/domain/payments/methods';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/SessionContext';
import { useCashHolders } from '@/hooks/useCash';
import { useNow } from '@/hooks/useClock';
import { useNav } from '@/hooks/useNav';
import { describeShift } from './describeShift';
import { HandOverDialog } from './HandOverDialog';

/** Who holds how much. The owner can close the drawer of someone who has gone home or left. */
export function CashHolders(): ReactNode {
  const nav = useNav();
  const now = useNow(60_000);
  const me = useMe().staff;
  const holders = useCashHolders();
  const [countingId, setCountingId] = useState<string | null>(null);
  const counting = holders.data?.find((drawer) => drawer.staffId === countingId);

  return (
    <Loadable source={holders}>
      {(drawers) => (
        <>
          <Card variant="outlined" label="Cash with staff">
            <Inline spread wrap>
              <View>
                <Text variant="caption">Cash with staff</Text>
                <Text variant="display">
                  {formatRupees(sumOf(drawers.map(({ cash }) => cash)))}
                </Text>
              </View>
              <Button
                compact
                variant="secondary"
                label="Collections"
                onPress={() => nav.open('Collections')}
              />
            </Inline>
          </Card>
          {drawers.map((drawer) => {
            const { staffId, staffName } = drawer;
            const otherMethods = describeByMethod({ ...drawer, cash: ZERO });
            return (
              <Row
                key={staffId}
                title={staffName}
                subtitle={describeShift(drawer, now)}
                value={formatRupees(drawer.cash)}
                action={
                  <Button
                    compact
                    variant="secondary"
                    label="Count"
                    aria-label={`Count ${staffName}’s cash`}
                    onPress={() => (staffId === me.id ? nav.open('Cash') : setCountingId(staffId))}
                  />
                }
              >
                {otherMethods ? <Strip icon="card-outline" text={otherMethods} /> : null}
              </Row>
            );
          })}
          {counting && <HandOverDialog drawer={counting} onClose={() => setCountingId(null)} />}
        </>
      )}
    </Loadable>
  );
}
