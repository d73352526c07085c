import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones, TOUCH, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { wrapsBelow } from './wrapsBelow';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  panic: 'warning',
  info: 'information-circle',
  error: 'alert-circle',
  offline: 'cloud-offline-outline',
};

interface Props {
  tone: Tone;
  title: string;
  message?: ReactNode;
  icon?: IconName;
  /** Makes the whole banner a button. Use either this or `action`. */
  onPress?: () => unknown;
  action?: Action;
  /** Slim and edge to edge, under a header. */
  flush?: boolean;
}

export function Banner({ tone, title, message, icon, onPress, action, flush }: Props): ReactNode {
  const { ground, ink } = tones[tone];
  const isAlert = !onPress && (tone === 'panic' || tone === 'error');
  useAnnouncement(isAlert && title);
  const look = [styles.banner, flush && styles.flush, { backgroundColor: colours[ground] }];
  const content = (
    <>
      <Icon name={icon ?? icons[tone]} size={flush ? 18 : 22} colour={ink} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant={tone === 'panic' ? 'title' : 'label'} colour={ink}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" colour={ink}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && !onPress && <Button variant="secondary" compact {...action} />}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={isAlert ? 'alert' : 'status'} style={look}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[look, styles.target]}>
      {content}
      <Icon name="chevron-forward" size={18} colour={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  flush: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: 0 },
  target: { minHeight: TOUCH },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: wrapsBelow(170),
});
