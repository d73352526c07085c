import { fileURLToPath } from 'node:url';
import type { WorkerScript } from '@vialdesk/server/documents/workers';

/** Runs the PDF worker from its TypeScript source, so that nothing has to be built first. */
export const sourceDocumentScript: WorkerScript = {
  filename: fileURLToPath(new URL('document-worker.js', import.meta.url)),
};
