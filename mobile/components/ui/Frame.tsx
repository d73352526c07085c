import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space, widths } from '@/constants/theme';
import { column } from './column';
import { FormScroll } from './FormScroll';
import { usePullToRefresh } from './usePullToRefresh';

export interface FrameProps {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** A second column that scrolls by itself, for a wide screen. */
  aside?: ReactNode;
  backdrop?: ReactNode;
  /** False lets the children fill the frame and scroll by themselves. */
  scroll?: boolean;
  centred?: boolean;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Frame(props: FrameProps): ReactNode {
  const { header, footer, backdrop, scroll = true, centred, aboveTabs, children } = props;
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(props.onRefresh);
  const homeBar = aboveTabs ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and does not resize for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.frame}>
      {backdrop ? <View style={StyleSheet.absoluteFill}>{backdrop}</View> : null}
      {header ?? <View style={{ height: insets.top }} />}
      <View style={styles.columns}>
        <View style={styles.body}>
          {scroll ? (
            <FormScroll
              tabIndex={centred ? undefined : 0}
              refreshControl={refreshControl}
              contentContainerStyle={[column, styles.content, centred && styles.centred]}
            >
              {children}
            </FormScroll>
          ) : (
            children
          )}
        </View>
        {props.aside ? (
          <View style={styles.aside}>
            <FormScroll tabIndex={0} contentContainerStyle={[column, styles.content]}>
              {props.aside}
            </FormScroll>
          </View>
        ) : null}
      </View>
      <View style={[{ paddingBottom: homeBar }, Boolean(footer) && styles.footer]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.page, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
  body: { flex: 1 },
  aside: { width: widths.list, borderLeftWidth: 1, borderColor: colours.track },
  content: { flexGrow: 1, paddingTop: space.md, paddingBottom: space.xl },
  centred: { justifyContent: 'center' },
  footer: { backgroundColor: colours.surface },
});
