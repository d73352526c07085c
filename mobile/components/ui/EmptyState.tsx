import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactNode {
  return (
    <View role="status" style={styles.state}>
      <Icon name={icon} size={56} colour="fieldEdge" />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="detail" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: space.lg,
    paddingVertical: 40,
  },
  action: { marginTop: space.sm, minWidth: 140 },
});
