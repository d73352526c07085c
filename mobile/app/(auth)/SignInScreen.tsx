import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/sign-in/Backdrop';
import { SignInForm } from '@/components/sign-in/SignInForm';
import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Banner } from '@/components/ui/Banner';
import { Frame } from '@/components/ui/Frame';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { colours, radius, shadows, space } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';

export function SignInScreen(): ReactNode {
  const { notice } = useSession();
  return (
    <Frame centred backdrop={<Backdrop />}>
      <View style={styles.column}>
        <View style={styles.brand}>
          <Mark size={76} />
          <Text role="heading" aria-level={1} variant="display" style={styles.name}>
            Vialdesk
          </Text>
          <Text colour="inkSoft" align="center">
            Sign in with your partner account
          </Text>
        </View>
        {notice ? <Banner tone="info" title={notice} /> : null}
        <UnsentNotice />
        <View style={styles.card}>
          <SignInForm />
        </View>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 450,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  brand: { alignItems: 'center', marginBottom: space.md },
  name: { marginTop: space.md },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
});
