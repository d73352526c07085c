import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/app/Root';
import { createDevice } from '@/device/createDevice';
import { openBackend } from '@/services/openBackend';
import { createStreamPush } from '@/services/push/streamPush';
import { DevBar } from './DevBar';

const device = createDevice(
  Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_API_URL!,
);
const backend = openBackend(device);
const push = createStreamPush(backend, device);

registerRootComponent(() => createElement(Root, { device, backend, push }, createElement(DevBar)));
