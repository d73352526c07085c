import { fileURLToPath } from 'node:url';

/** A path inside the server's package. `src/` and the built `dist/` are both one level down. */
export function serverPath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}
