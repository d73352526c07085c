import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { KeyValue } from '@/components/ui/KeyValue';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { colours, space } from '@/constants/theme';
import { useDevice } from '@/contexts/DeviceContext';
import { useSession } from '@/contexts/SessionContext';
import { asCallError } from '@/hooks/useApi';
import { controlPaths, type SentCode } from '../controls';
import { logins, PASSWORD } from '../logins';

/** A strip under the app that switches account, sends a booking and shows sign-in codes. */
export function DevBar(): ReactNode {
  const session = useSession();
  const { apiUrl } = useDevice();
  const [codes, setCodes] = useState<SentCode[] | null>(null);
  const close = (): void => setCodes(null);

  async function open(): Promise<void> {
    const response = await fetch(apiUrl + controlPaths.codes);
    setCodes(await response.json());
  }

  async function sendBooking(): Promise<void> {
    await fetch(apiUrl + controlPaths.booking, { method: 'POST' });
    close();
  }

  async function switchTo(identifier: string): Promise<void> {
    close();
    if (session.me) await session.signOut();
    await session
      .signInWithPassword({ identifier, password: PASSWORD })
      .catch((error: unknown) => toast(asCallError(error).message, 'error'));
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Pressable role="button" onPress={open} style={styles.handle}>
        <Text variant="small" colour="surface" align="center">
          Dev tools
        </Text>
      </Pressable>
      {codes && (
        <Dialog title="Dev tools" cancelLabel="Close" onClose={close}>
          <Button label="Send a booking" icon="calendar-outline" onPress={sendBooking} />
          <SectionHeading title="Sign-in codes" />
          {codes.length === 0 && <Text variant="detail">None has been asked for.</Text>}
          {codes.map(({ to, code }) => (
            <KeyValue key={to} label={to} value={code} strong />
          ))}
          <SectionHeading title="Switch account" />
          {Object.values(logins).map(({ label, name, email }) => (
            <Row key={email} title={label} subtitle={name} onPress={() => switchTo(email)} />
          ))}
        </Dialog>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.inkSoft },
  handle: { padding: space.xs },
});
