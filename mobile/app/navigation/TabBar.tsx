import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '@/components/shell/HeaderBar';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space, widths } from '@/constants/theme';
import { useMe } from '@/contexts/SessionContext';
import { roleTabs, tabIcons, type TabName } from './tabs';

interface Props {
  current: string | undefined;
  onChoose(tab: TabName): void;
  /** Down the side of a wide screen, instead of along the foot. */
  rail?: boolean;
}

export function TabBar({ current, onChoose, rail }: Props): ReactNode {
  const { role } = useMe().staff;
  const insets = useSafeAreaInsets();

  const tabs = roleTabs[role].map((tab) => {
    const selected = tab === current;
    const colour = selected ? 'brandText' : 'inkSoft';
    return (
      <Touchable
        key={tab}
        role="tab"
        aria-label={tab}
        aria-selected={selected}
        onPress={() => onChoose(tab)}
        style={[
          styles.tab,
          rail ? styles.railTab : styles.barTab,
          rail && selected && styles.chosen,
        ]}
      >
        <Icon
          name={selected ? tabIcons[tab] : `${tabIcons[tab]}-outline`}
          size={24}
          colour={colour}
        />
        <Text variant="small" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {tab}
        </Text>
      </Touchable>
    );
  });

  if (!rail) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top }]}>
      <View style={styles.mark}>
        <Mark />
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  rail: {
    width: widths.rail,
    borderRightWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  mark: { height: HEADER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  railTabs: { gap: space.xs, padding: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.control },
  barTab: { flex: 1, minHeight: 58 },
  railTab: { minHeight: 64 },
  chosen: { backgroundColor: colours.tint },
});
