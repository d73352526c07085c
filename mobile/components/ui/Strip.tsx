import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A grey line of detail inside a card. */
export function Strip({ icon, text }: { icon: IconName; text: ReactNode }): ReactNode {
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={15} />
      <Text variant="caption" grow>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.strip,
    backgroundColor: colours.strip,
  },
});
