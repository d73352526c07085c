import type { Picked, SharedFile } from '@/types/device';
import { downloadFailed } from '../downloadFailed';

export function pickFile(accept: string): Promise<Picked> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const part = input.files?.[0];
      input.remove();
      resolve(
        part
          ? { status: 'picked', file: { name: part.name, size: part.size, part } }
          : { status: 'cancelled' },
      );
    };
    input.click();
  });
}

async function contentOf(file: SharedFile): Promise<Blob> {
  if ('text' in file) return new Blob([file.text], { type: file.type });
  const response = await fetch(file.url);
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.blob();
}

let lastDownload = '';

export function releaseDownload(): void {
  URL.revokeObjectURL(lastDownload);
}

export async function download(file: SharedFile): Promise<void> {
  const content = await contentOf(file).catch(downloadFailed);
  releaseDownload();
  lastDownload = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href: lastDownload, download: file.name }).click();
}
