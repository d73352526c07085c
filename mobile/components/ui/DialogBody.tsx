import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { FormScroll } from './FormScroll';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

export function DialogBody({ title, message, icon, tone, children }: DialogContent): ReactNode {
  return (
    <FormScroll alwaysBounceVertical={false} contentContainerStyle={styles.body}>
      <View style={styles.head}>
        {icon && <IconDisc name={icon} tone={tone} size={56} />}
        <Text role="heading" aria-level={2} variant="figure" align="center">
          {title}
        </Text>
        {message ? (
          <Text colour="inkSoft" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 20 },
  head: { alignItems: 'center', gap: space.sm },
});
