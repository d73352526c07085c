import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ground, ink } = tones[tone];
  const shown = icon ?? (tone === 'panic' ? 'warning' : undefined);
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: colours[ground] }]}>
        {shown && <Icon name={shown} size={13} colour={ink} />}
        <Text variant="small" colour={ink} tabular={/\d:\d/.test(label)}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column, and centred in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
