import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { statusLabel, trackerOf } from '@vialdesk/domain/pipeline/progress';
import { tatOf } from '@vialdesk/domain/pipeline/tat';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import { formatWhen } from '@/utils/time';

function TatClock({ order }: { order: Order }): ReactNode {
  const now = useNow(15_000);
  const tat = tatOf(order, now);
  if (order.cancelledAt) return null;
  if (!tat || !order.tatDueAt)
    return <Strip icon="time-outline" text="The clock starts when the sample is received" />;
  if (order.doneAt)
    return <Strip icon="time-outline" text={`${tat.label} · ${formatWhen(order.doneAt, now)}`} />;

  const text = `${tat.label} · ${formatWhen(order.tatDueAt, now)}`;
  if (tat.state === 'running') return <Strip icon="time-outline" text={text} />;
  const isLate = tat.state === 'late';
  return (
    <Banner
      tone="warning"
      icon={isLate ? 'alarm' : 'hourglass-outline'}
      title={isLate ? 'Past turnaround time' : 'Time is running short'}
      message={text}
    />
  );
}

export function Tracker({ order, isPending }: { order: Order; isPending: boolean }): ReactNode {
  const stops = trackerOf(order);
  return (
    <Card variant="outlined">
      <View
        accessible
        role="img"
        aria-label={`Progress: ${statusLabel(order)}`}
        style={styles.stops}
      >
        {stops.map(({ label, state }, place) => (
          <View key={label} style={styles.stop}>
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  place > 0 && styles.ahead,
                  stops[place - 1]?.state === 'done' && styles.behind,
                ]}
              />
              <View
                style={[
                  styles.dot,
                  state === 'done' && styles.done,
                  state === 'current' && styles.current,
                ]}
              >
                {state === 'done' && <Icon name="checkmark" size={16} colour="surface" />}
              </View>
              <View
                style={[
                  styles.line,
                  place < stops.length - 1 && (state === 'done' ? styles.behind : styles.ahead),
                ]}
              />
            </View>
            <Text
              variant="small"
              align="center"
              colour={state === 'ahead' ? 'inkSoft' : 'ink'}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      <TatClock order={order} />
      {isPending && <PendingBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stops: { flexDirection: 'row' },
  stop: { flexGrow: 1, gap: space.xs, minWidth: 40 },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  ahead: { backgroundColor: colours.track },
  behind: { backgroundColor: colours.success },
  dot: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 13,
    borderColor: colours.track,
  },
  done: { borderColor: colours.success, backgroundColor: colours.success },
  current: { borderWidth: 7, borderColor: colours.brand },
});
