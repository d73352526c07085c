import type { OrderCounts } from '@vialdesk/domain/contracts/orders';
import { orderViewLabels } from '@vialdesk/domain/pipeline/terms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';

const flags = [
  { view: 'late', icon: 'alarm', words: 'late' },
  { view: 'recollect', icon: 'refresh', words: 'to recollect' },
  { view: 'reissue', icon: 'document-text', words: 'to replace' },
] as const;

/** The troubled parts of the bench, in one line so that the bench itself stays in view. */
export function BenchFlags({ views }: Pick<OrderCounts, 'views'>): ReactNode {
  const nav = useNav();
  const raised = flags.filter(({ view }) => views[view] > 0);
  if (raised.length === 0) return null;

  return (
    <Inline wrap>
      {raised.map(({ view, icon, words }) => (
        <Touchable
          key={view}
          aria-label={`${views[view]} ${words}: ${orderViewLabels[view]}`}
          style={styles.flag}
          onPress={() => nav.open('Orders', { view })}
        >
          <Badge tone="warning" icon={icon} label={`${views[view]} ${words}`} />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  flag: { minHeight: TOUCH, justifyContent: 'center', marginVertical: -space.xs },
});
