import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colours, radius, space } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';
import { useUnreadCount } from '@/hooks/useNotifications';

export function Bell(): ReactNode {
  const nav = useNav();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
        onPress={() => nav.open('Notifications')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="small" colour="surface" allowFontScaling={false}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: space.xs,
    left: 26,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.ink,
    pointerEvents: 'none',
  },
});
