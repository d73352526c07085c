import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type { Device, Feedback } from '@/types/device';
import { dial } from '../dial';
import { DateField } from './DateField';
import { clearFiles, pickPdf, pickPhoto, share } from './files';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';

// A token may be renewed just as the phone locks, and must not follow a backup to another phone.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const haptics: Record<Feedback, () => Promise<void>> = {
  panic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  tick: () => Haptics.selectionAsync(),
};

export function phoneDevice(apiUrl: string): Device {
  clearFiles();
  return {
    apiUrl,
    secrets: {
      get: (key) => SecureStore.getItemAsync(key, keychain),
      set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
      remove: (key) => SecureStore.deleteItemAsync(key, keychain),
    },
    notifications: createNotifications(),
    pickPdf,
    pickPhoto,
    share,
    clearFiles,
    openSettings: () => void Linking.openSettings(),
    askBeforeClosing: null,
    links: { basePath: '', latest: Linking.getLinkingURL, forget: Linking.clearInitialURL },
    vibrate: (feedback) => void haptics[feedback](),
    dial,
    DateField,
    PdfView,
  };
}
