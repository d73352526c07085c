// On Node 20 a worker thread does not inherit the loader that compiles TypeScript.
import { register } from 'tsx/esm/api';

register();

export default (await import('@vialdesk/server/document-worker')).default;
