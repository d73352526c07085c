import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/app/Root';
import { createDevice } from '@/device/createDevice';
import { openBackend } from '@/services/openBackend';
import { createStreamPush } from '@/services/push/streamPush';

const apiUrl = Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");

const device = createDevice(apiUrl);
const backend = openBackend(device);
const push = createStreamPush(backend, device);

registerRootComponent(() => createElement(Root, { device, backend, push }));
