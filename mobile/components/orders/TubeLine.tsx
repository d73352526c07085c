import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tube } from '@vialdesk/domain/contracts/order-parts';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { tubeStatusLabels, type TubeStatus } from '@vialdesk/domain/pipeline/terms';
import { capLabels, capOf, testsIn } from '@vialdesk/domain/pipeline/tubes';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { capColours } from '@/constants/caps';
import { colours, type Tone } from '@/constants/theme';

const looks: Record<TubeStatus, { tone?: Tone; icon?: IconName }> = {
  awaiting: {},
  received: {},
  passed: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'warning', icon: 'refresh' },
  dropped: { icon: 'close' },
};

export function TubeLine({ order, tube }: { order: Order; tube: Tube }): ReactNode {
  const cap = capOf(tube.specimen);
  const tests = testsIn(order, tube).map(({ name }) => name);
  return (
    <Row
      bare
      title={tube.specimen}
      subtitle={`${tests.join(', ')}\n${capLabels[cap]} · tube ${tube.number}`}
      leading={
        <View style={styles.tube}>
          <View style={[styles.cap, { backgroundColor: capColours[cap] }]} />
          <View style={styles.glass} />
        </View>
      }
      trailing={<Badge label={tubeStatusLabels[tube.status]} {...looks[tube.status]} />}
    />
  );
}

const styles = StyleSheet.create({
  tube: { alignItems: 'center' },
  cap: { width: 16, height: 13, borderRadius: 3 },
  glass: {
    width: 12,
    height: 28,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colours.hairline,
  },
});
