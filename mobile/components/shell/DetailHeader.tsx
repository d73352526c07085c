import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMe } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { shortName } from '@/utils/words';
import { HeaderBar } from './HeaderBar';

export interface Heading {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function DetailHeader({ title, subtitle, actions }: Heading): ReactNode {
  const { staff } = useMe();
  const nav = useNav();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={nav.back} />
      <View style={styles.titles}>
        <Text role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      <View accessible role="img" aria-label={`Signed in as ${staff.name}`} style={styles.user}>
        <Icon name="person-circle-outline" size={22} />
        <Text variant="small" colour="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {shortName(staff.name)}
        </Text>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingRight: space.xs },
  title: { fontSize: 17 },
  user: { alignItems: 'center', minWidth: 40, maxWidth: 64, marginLeft: space.xs },
});
