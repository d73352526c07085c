import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';
import type { Destination } from '@/types/navigation';

const reports: [label: string, icon: IconName, to: Destination][] = [
  ['Ledger', 'book-outline', ['Ledger']],
  ['GST', 'calculator-outline', ['Gst']],
  ['Settlements', 'card-outline', ['Settlements']],
  ['Dues', 'cash-outline', ['Dues']],
  ['Collections', 'receipt-outline', ['Collections']],
];

export function MoneyTabs(): ReactNode {
  const nav = useNav();
  return (
    <Card label="Money reports" style={styles.bar}>
      {reports.map(([label, icon, to]) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => nav.open(...to)}
          style={styles.tab}
        >
          <Icon name={icon} size={22} />
          <Text variant="small">{label}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
  },
});
