import { millisecondsInHour } from 'date-fns/constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { Picked, SharedFile } from '@/types/device';
import { downloadFailed } from '../downloadFailed';

const SHARED = 'Shared';
/** The folders of the cache that hold patients' files. The pickers name their own. */
const FOLDERS = [SHARED, 'DocumentPicker', 'ImagePicker'];

const appleTypes = {
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function clearFiles(): void {
  for (const folder of FOLDERS) remove(new Directory(Paths.cache, folder));
}

/** Not at once: an upload may be retried, and a mail app reads its attachment after the sheet closes. */
function removeLater(file: File): void {
  setTimeout(() => remove(file), millisecondsInHour);
}

export async function share(shared: SharedFile): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ idempotent: true });
  const file = new File(folder, shared.name.replace(/[\\/:*?"<>|#%[\]{}^`\s]+/g, '-'));
  remove(file);
  removeLater(file);
  if ('text' in shared) {
    file.create();
    // As bytes, so that no native string stands between a CSV and its byte-order mark.
    file.write(new TextEncoder().encode(shared.text));
  } else {
    await File.downloadFileAsync(shared.url, file).catch(downloadFailed);
  }
  const options = { mimeType: shared.type, UTI: appleTypes[shared.type], dialogTitle: shared.name };
  await shareAsync(file.uri, options).catch((cause: unknown) => {
    throw new Error('The share sheet could not be opened. Try again.', { cause });
  });
}

function picked(uri: string, name: string, type: string): Picked {
  const copy = new File(uri);
  removeLater(copy);
  // React Native's FormData streams a file that is described in this way.
  const part = { uri, name, type } as unknown as Blob;
  return { status: 'picked', file: { name, size: copy.size, part } };
}

/** The system's pickers ask for no permission beforehand, so a denial is one of their failures. */
function notPicked(what: 'file' | 'photo', { message }: Error): Picked {
  if (/permission|denied|denial/i.test(message)) {
    return {
      status: 'denied',
      message: `Vialdesk could not open your ${what}s. In the phone's Settings, choose Vialdesk and allow access to ${what}s, then try again.`,
    };
  }
  return {
    status: 'failed',
    message: `That ${what} could not be read. If it is kept online, save it to this phone and try again.`,
  };
}

export function pickPdf(): Promise<Picked> {
  // Files from messaging apps and analysers often have no type. The server checks the content.
  const type = ['application/pdf', 'application/octet-stream'];
  return getDocumentAsync({ type, copyToCacheDirectory: true })
    .then(({ assets }): Picked => {
      const [pdf] = assets ?? [];
      return pdf ? picked(pdf.uri, pdf.name, 'application/pdf') : { status: 'cancelled' };
    })
    .catch((error: Error) => notPicked('file', error));
}

export function pickPhoto(): Promise<Picked> {
  return launchImageLibraryAsync({
    mediaTypes: ['images'],
    // The server reads no HEIC. The first has Android hand over a JPEG, and the second an iPhone.
    quality: 0.8,
    preferredAssetRepresentationMode: Representation.Compatible,
  })
    .then(({ assets }): Picked => {
      const [photo] = assets ?? [];
      if (!photo) return { status: 'cancelled' };
      return picked(photo.uri, photo.fileName ?? 'photo.jpg', photo.mimeType ?? 'image/jpeg');
    })
    .catch((error: Error) => notPicked('photo', error));
}
