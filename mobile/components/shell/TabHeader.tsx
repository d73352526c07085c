import { roleLabels } from '@vialdesk/domain/permissions';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH } from '@/constants/theme';
import { useMe } from '@/contexts/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useNav } from '@/hooks/useNav';
import { Bell } from './Bell';
import { HeaderBar } from './HeaderBar';

export function TabHeader(): ReactNode {
  const { staff, lab } = useMe();
  const nav = useNav();
  const isWide = useIsWide();
  // The rail has the mark, and on the smallest phones the names need its room.
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 350;

  return (
    <HeaderBar>
      {!isWide && !isNarrow && (
        <View style={styles.mark}>
          <Mark />
        </View>
      )}
      <View style={[styles.names, (isWide || isNarrow) && styles.withoutMark]}>
        <View style={styles.lab}>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
            {lab.name}
          </Text>
          {lab.verified && (
            <View accessible role="img" aria-label="Verified lab">
              <Icon name="checkmark-circle" size={16} colour="success" />
            </View>
          )}
        </View>
        <Text
          variant="caption"
          numberOfLines={1}
        >{`${staff.name} · ${roleLabels[staff.role]}`}</Text>
      </View>
      <Bell />
      <Touchable
        aria-label="My account"
        onPress={() => nav.open('Settings')}
        style={styles.account}
      >
        <Avatar name={staff.name} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  mark: { paddingLeft: space.md },
  names: { flex: 1, alignItems: 'center', paddingLeft: space.sm },
  withoutMark: { alignItems: 'flex-start', paddingLeft: space.md },
  lab: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  account: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
