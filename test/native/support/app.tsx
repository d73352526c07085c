import { afterEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Dimensions } from 'react-native';
import { Root } from '@/app/Root';
import { createDevice } from '@/device/createDevice';
import { openBackend } from '@/services/openBackend';
import { createStreamPush } from '@/services/push/streamPush';
import { settled } from './controls';

const backends = [];

afterEach(async () => {
  await act(() => Promise.all(backends.splice(0).map((backend) => backend.signOut())));
  await AsyncStorage.clear();
});

/** A new lab on the real server. See stock.ts for what it holds. */
export async function createLab() {
  const response = await fetch(process.env.TEST_LABS_URL, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

/** The app as installed on a phone, signed in when a login is given. */
export async function install(login) {
  const device = createDevice(process.env.TEST_API_URL);
  const backend = openBackend(device);
  const push = createStreamPush(backend, device);
  backends.push(backend);
  if (login) await backend.signInWithPassword(login);

  /** Starts the app from a link, and waits until nothing on the screen is loading. */
  async function launch(path = '', width = 390) {
    const size = { width, height: 844, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    Linking.getLinkingURL.mockReturnValue(`vialdesk://${path}`);
    Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
    render(<Root device={device} backend={backend} push={push} />);
    await screen.findAllByRole('button');
    await settled();
  }

  return { backend, launch };
}
