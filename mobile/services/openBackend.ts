import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
import type { Device } from '@/types/device';
import { createBackend, type Backend } from './backend';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, which a lab's own LAN may lack. */
function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((random[at] ?? 0) % 16).toString(16),
  );
}

/** The data layer on this device's storage and network, for as long as the app runs. */
export function openBackend({ apiUrl, secrets }: Device): Backend {
  const backend = createBackend({
    apiUrl,
    secrets,
    release: Constants.expoConfig?.version ?? '',
    storage: AsyncStorage,
    fetchStream: (url, init) => fetch(url, init),
    newId,
    isInBackground: () => AppState.currentState !== 'active',
  });

  void getNetworkStateAsync().then(({ isConnected }) =>
    backend.connection.setHasNetwork(isConnected !== false),
  );
  let lastNetwork = '';
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the event whenever the signal strength changes.
    const network = `${type} ${isConnected} ${isInternetReachable}`;
    if (network === lastNetwork) return;
    lastNetwork = network;
    backend.connection.setHasNetwork(isConnected !== false);
    backend.wake();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') backend.wake();
  });
  return backend;
}
