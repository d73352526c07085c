import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';
import { initialsOf } from '@/utils/words';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size > 44 ? 'heading' : 'label'} colour="brandText" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.tint,
  },
});
