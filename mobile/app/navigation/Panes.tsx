import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PushTaps } from '@/components/notifications/PushTaps';
import { FetchAhead } from '@/components/orders/FetchAhead';
import { colours, widths } from '@/constants/theme';
import { NavContext } from '@/contexts/PlaceContext';
import { useMe } from '@/contexts/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import { createNav, type StackHandle } from './createNav';
import { currentTab, listPane } from './stackState';
import { ScreenHost } from './ScreenHost';
import { TabBar } from './TabBar';

interface Props {
  state: NavigationState;
  stack: StackHandle;
  children: ReactNode;
}

/**
 * Lays out the stack. On a wide screen the rail and the topmost list stand beside it. The stack
 * keeps its place in the tree, so turning a tablet loses nothing that was typed in a form.
 */
export function Panes({ state, stack, children }: Props): ReactNode {
  const { role } = useMe().staff;
  const isWide = useIsWide();
  const list = isWide && listPane(role, state);

  function setParams(changes: object): void {
    const now = stack.getState();
    const { name, params: before, stackKey } = listPane(role, now) ?? currentTab(now);
    const params = { ...before, ...changes };
    stack.dispatch({
      ...CommonActions.setParams(stackKey ? params : { screen: name, params }),
      source: stackKey ?? now.routes[0]?.key,
    });
  }

  const nav = createNav(role, { stack, setParams });
  return (
    <NavContext value={nav}>
      <View style={styles.panes}>
        {isWide && (
          <TabBar rail current={currentTab(state).name} onChoose={(tab) => nav.open(tab)} />
        )}
        {list && (
          <View style={styles.list}>
            <ScreenHost key={list.name} isBeside stack={stack} setParams={setParams} {...list} />
          </View>
        )}
        <View style={styles.stack}>{children}</View>
      </View>
      <PushTaps />
      <FetchAhead />
    </NavContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: widths.list, borderRightWidth: 1, borderColor: colours.track },
  stack: { flex: 1, overflow: 'hidden' },
});
