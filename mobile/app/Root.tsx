import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Frame } from '@/components/ui/Frame';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notices } from '@/components/ui/Notices';
import { colours } from '@/constants/theme';
import { DeviceContext } from '@/contexts/DeviceContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { useCleanSlate } from '@/hooks/useCleanSlate';
import type { Backend } from '@/services/backend';
import type { Device } from '@/types/device';
import type { PushChannel } from '@/types/push';
import { Navigator } from './navigation/Navigator';
import { signInScreen as SignIn } from './routes/accounts';

void SplashScreen.preventAutoHideAsync();

const typefaces = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

interface Props {
  device: Device;
  backend: Backend;
  push: PushChannel;
  /** Drawn after the app's own screens, with the session in reach. */
  children?: ReactNode;
}

function CurrentUser(): ReactNode {
  const { status, me } = useSession();
  useCleanSlate();

  // The key leaves the next user, or the next role, none of the last one's screens.
  if (me) return <Navigator key={`${me.staff.id} ${me.staff.role}`} />;
  return status === 'opening' ? (
    <Frame centred>
      <LoadingState />
    </Frame>
  ) : (
    <SignIn />
  );
}

export function Root({ device, backend, push, children }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts(typefaces);
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <DeviceContext value={device}>
        <SessionProvider backend={backend} push={push}>
          <SafeAreaView role="main" edges={['left', 'right']} style={styles.app}>
            <CrashGuard frame={Frame}>
              <CurrentUser />
            </CrashGuard>
            <Notices />
          </SafeAreaView>
          {children}
        </SessionProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colours.surface } });
