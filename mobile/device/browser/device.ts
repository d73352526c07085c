import { z } from 'zod';
import type { Device, Feedback } from '@/types/device';
import type { Unsubscribe } from '@/types/push';
import { dial } from '../dial';
import { DateField } from './DateField';
import { download, pickFile, releaseDownload } from './files';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { createSecrets } from './secrets';

const vibrations: Record<Feedback, number[]> = { panic: [200, 80, 200], success: [40], tick: [10] };

function askBeforeClosing(): Unsubscribe {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

export function browserDevice(apiUrl: string): Device {
  // The page's security policy forbids eval, and zod's test for it would be logged as a violation.
  z.config({ jitless: true });
  const basePath = process.env.EXPO_BASE_URL ?? '';
  return {
    apiUrl,
    secrets: createSecrets(),
    notifications: createNotifications(),
    pickPdf: () => pickFile('application/pdf,.pdf'),
    pickPhoto: () => pickFile('image/jpeg,image/png,image/webp'),
    share: download,
    clearFiles: releaseDownload,
    openSettings: null,
    askBeforeClosing,
    links: {
      basePath,
      latest: () => location.href,
      forget: () => history.replaceState(null, '', `${basePath}/`),
    },
    vibrate(feedback) {
      if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(vibrations[feedback]);
    },
    dial,
    DateField,
    PdfView,
  };
}
