import type { SecretStore } from '@/types/device';
import type { Storage } from './storage';

export type StreamFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'body' | 'text'>>;

/** All that the data layer needs from the phone or the browser. */
export interface Surroundings {
  apiUrl: string;
  /** The app's version. Lists cached by another version are not trusted to have the same shape. */
  release: string;
  storage: Storage;
  secrets: SecretStore;
  fetchStream: StreamFetch;
  newId(): string;
  isInBackground(): boolean;
}
