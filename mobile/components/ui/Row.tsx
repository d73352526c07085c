import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { wrapsBelow } from './wrapsBelow';

interface Props {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  badges?: ReactNode;
  /** A figure at the right. */
  value?: string;
  trailing?: ReactNode;
  /** Controls before and after the row's own button, since controls may not nest. */
  control?: ReactNode;
  action?: ReactNode;
  onPress?: () => unknown;
  label?: string;
  selected?: boolean;
  /** Without a border or side padding, for use inside a card. */
  bare?: boolean;
  children?: ReactNode;
}

export function Row(props: Props): ReactNode {
  const { title, subtitle, icon, badges, value, trailing, control, action, onPress, bare } = props;
  const mainStyle = [
    styles.main,
    bare && styles.bare,
    Boolean(control) && styles.afterControl,
    Boolean(action) && styles.beforeAction,
  ];
  const hasEnd = Boolean(value || trailing);
  const main = (
    <>
      {icon ? <IconDisc name={icon} tone={props.iconTone} /> : props.leading}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {badges ? <View style={styles.badges}>{badges}</View> : null}
        </View>
        {hasEnd && (
          <View style={styles.end}>
            {value ? (
              <Text variant="title" tabular>
                {value}
              </Text>
            ) : null}
            {trailing ? <View>{trailing}</View> : null}
          </View>
        )}
      </View>
      {onPress && !action && !hasEnd && <Icon name="chevron-forward" size={18} colour="inkSoft" />}
    </>
  );

  return (
    <View style={[!bare && styles.card, props.selected && styles.selected]}>
      <View style={styles.line}>
        {control}
        {onPress ? (
          <Touchable aria-label={props.label} onPress={onPress} style={mainStyle}>
            {main}
          </Touchable>
        ) : (
          <View style={mainStyle}>{main}</View>
        )}
        {action ? <View style={[styles.action, bare && styles.bare]}>{action}</View> : null}
      </View>
      {props.children ? (
        <View style={[styles.below, bare && styles.bare]}>{props.children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.brandEdge, backgroundColor: colours.tint },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH,
    padding: space.md,
    borderRadius: radius.control,
  },
  bare: { paddingLeft: 0, paddingRight: 0, paddingTop: space.xs, paddingBottom: space.xs },
  afterControl: { paddingLeft: 0 },
  beforeAction: { paddingRight: space.sm },
  // On a narrow phone the figure drops below the words instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: wrapsBelow(116),
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '100%' },
  action: { maxWidth: '48%', paddingRight: space.md, paddingVertical: space.sm },
  below: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
