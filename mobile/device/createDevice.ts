/* eslint-disable @typescript-eslint/no-require-imports --
   The phone's libraries start working as they load, so a browser must never load them. */
import { Platform } from 'react-native';
import type { Device } from '@/types/device';

export function createDevice(serverAddress: string): Device {
  const apiUrl = serverAddress.trim().replace(/\/+$/, '');
  return Platform.OS === 'web'
    ? (require('./browser/device') as typeof import('./browser/device')).browserDevice(apiUrl)
    : (require('./phone/device') as typeof import('./phone/device')).phoneDevice(apiUrl);
}
