import type { Database } from './db/database';
import type { ChangeFeed } from './db/feed';
import type { DocumentWorkers, WorkerScript } from './documents/workers';
import type { Logger } from './log';
import type { MailSender, SmsSender } from './mail/senders';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Parts {
  settings: Settings;
  clock: () => Date;
  log: Logger;
  mail: MailSender;
  /** Null where the operator has no SMS gateway. */
  sms: SmsSender | null;
  media: MediaStore;
  documentScript: WorkerScript;
  /** The folder that holds the app's browser build, or null to serve the API alone. */
  webRoot: string | null;
}

/** What features work with: the parts, and what the server opened from them. */
export interface Deps extends Parts {
  db: Database;
  feed: ChangeFeed;
  documents: DocumentWorkers;
}
