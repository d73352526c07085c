import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { notFound, Refusal } from '@vialdesk/domain/refusal';

export interface StoredFile {
  size: number;
  stream: Readable;
}

/** Reports and photos, by key. A file is never changed once it has been put. */
export interface MediaStore {
  /** When this resolves the whole file is on disk. Until then, nothing can be read at its key. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  open(key: string): Promise<StoredFile>;
  /** Also clears away whatever an interrupted `put` left. */
  remove(key: string): Promise<void>;
}

/** A plain file name, so that no key can lead out of the folder. */
const KEY = /^\w[\w-][\w.-]*$/;

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to flush it.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

function unavailable(action: string, cause: unknown): Refusal {
  const message = `The server cannot ${action} files just now. Try again in a moment.`;
  return Object.assign(new Refusal('UNAVAILABLE', message), { cause });
}

/** Keeps each file in a subfolder named after its key's first two characters. */
export function createFolderStore(root: string): MediaStore {
  function pathOf(key: string): string {
    if (!KEY.test(key)) throw notFound('File');
    return join(root, key.slice(0, 2), key);
  }

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      try {
        if (await mkdir(dirname(path), { recursive: true, mode: 0o750 })) await syncFolder(root);
        await writeFile(`${path}.part`, bytes, { flush: true, mode: 0o640 });
        await rename(`${path}.part`, path);
        await syncFolder(dirname(path));
      } catch (cause) {
        throw unavailable('store', cause);
      }
    },
    async open(key) {
      const file = await open(pathOf(key)).catch((cause: NodeJS.ErrnoException) => {
        throw cause.code === 'ENOENT' ? notFound('File') : unavailable('read', cause);
      });
      return { size: (await file.stat()).size, stream: file.createReadStream() };
    },
    async remove(key) {
      await rm(`${pathOf(key)}.part`, { force: true });
      await rm(pathOf(key), { force: true });
    },
  };
}
