import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  link?: Action & { 'aria-label'?: string; busy?: boolean; disabled?: boolean };
  /** Plain words at the right, such as a count. */
  note?: string;
}

export function SectionHeading({ title, link, note }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" grow>
        {title}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
      {link && <Button variant="link" style={styles.link} {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target reaches into the gaps above and below.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  link: { marginRight: -space.sm },
});
