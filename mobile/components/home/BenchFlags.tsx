import { orderViewLabels } from '@vialdesk/domain/pipeline/terms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Countdown } from '@/components/bookings/Countdown';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH } from '@/constants/theme';
import type { HomeProps } from '@/hooks/useHome';
import { useNav } from '@/hooks/useNav';
import { counted } from '@/utils/words';

const flags = [
  { view: 'late', icon: 'alarm', words: 'late' },
  { view: 'recollect', icon: 'refresh', words: 'to recollect' },
  { view: 'reissue', icon: 'document-text', words: 'to replace' },
] as const;

/** What is wrong on the bench and what is coming to it, kept small so that the bench stays in view. */
export function BenchFlags({
  home,
  withBookings,
}: HomeProps & { withBookings: boolean }): ReactNode {
  const nav = useNav();
  const { views } = home.counts;
  const booking = withBookings && home.bookings[0];
  const raised = flags.filter(({ view }) => views[view] > 0);
  if (raised.length === 0 && !booking) return null;

  return (
    <Inline wrap style={styles.flags}>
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
      {booking && (
        <Touchable style={styles.flag} onPress={() => nav.open('Bookings')}>
          <Countdown booking={booking} of={counted(home.pendingBookings, 'booking')} />
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  flags: { rowGap: 0 },
  flag: { minHeight: TOUCH, justifyContent: 'center', marginVertical: -space.xs },
});
