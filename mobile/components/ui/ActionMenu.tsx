import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { ActionBar } from './ActionBar';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem extends Action {
  icon: IconName;
  danger?: boolean;
}

export function ActionMenu({ items }: { items: readonly MenuItem[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = useRef<MenuItem>(null);

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  function choose(item: MenuItem): void {
    chosen.current = item;
    setOpen(false);
    // iOS drops a dialog, picker or share sheet that opens while the menu is still closing.
    if (Platform.OS !== 'ios') runChosen();
  }

  if (items.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpen(true)} />
      <Overlay
        low
        label="Actions"
        visible={open}
        onClose={() => setOpen(false)}
        onDismiss={runChosen}
      >
        <ScrollView role="menu" alwaysBounceVertical={false} contentContainerStyle={styles.menu}>
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              onPress={() => choose(item)}
              style={styles.item}
            >
              <IconDisc name={item.icon} tone={item.danger ? 'error' : undefined} />
              <Text variant="title" colour={item.danger ? 'panic' : 'ink'}>
                {item.label}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
        <ActionBar>
          <Button variant="secondary" label="Close" onPress={() => setOpen(false)} />
        </ActionBar>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { padding: space.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
