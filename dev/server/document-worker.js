// On Node 20 a worker thread does not inherit the loader that compiles TypeScript.
import { register } from 'tsx/esm/api';

register();
// The source maps of pdf.js would fill most of the thread's heap.
process.setSourceMapsEnabled(false);

export default (await import('@vialdesk/server/document-worker')).default;
