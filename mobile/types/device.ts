import type { Day } from '@vialdesk/domain/calendar';
import type { ComponentType, ReactNode } from 'react';
import type { PushListener, PushMessage, Unsubscribe } from './push';

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** What to append to a FormData that is sent over XMLHttpRequest. */
  part: Blob;
}

export type Picked =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string }
  /** The message explains how to allow access. */
  | { status: 'denied'; message: string };

export type SharedFile = { name: string; type: 'text/csv' | 'application/pdf' } & (
  { text: string } | { url: string }
);

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The system's notification tray. Nothing here reaches a push vendor. */
export interface LocalNotifications {
  permission(): Promise<Permission>;
  /** Asks the user, if the system still allows asking, and says whether it is granted. */
  request(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  onTap(listener: PushListener): Unsubscribe;
  clear(): Promise<void>;
}

export interface DatePickerProps {
  /** The name that a screen reader gives the control. */
  label: string;
  value: Day | null;
  onChange(day: Day): void;
  /** How the closed control looks. */
  children: ReactNode;
}

export interface PdfViewProps {
  /** The server's viewer page, since Android's web view downloads a bare PDF. */
  url: string;
  title: string;
}

export interface Links {
  /** What every screen's path starts with, such as `/app`. */
  basePath: string;
  /** The link that the app was last opened with. */
  latest(): string | null;
  /** Drops that link, so that the next person to sign in starts at Home. */
  forget(): void;
}

export type Feedback = 'panic' | 'success' | 'tick';

/** Everything that a phone and a browser do differently. */
export interface Device {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  secrets: SecretStore;
  notifications: LocalNotifications;
  pickPdf(): Promise<Picked>;
  pickPhoto(): Promise<Picked>;
  /** Opens the share sheet, or downloads. Rejects with an error whose message is fit to show. */
  share(file: SharedFile): Promise<void>;
  /** Deletes the copies that picking and sharing left behind. */
  clearFiles(): void;
  /** Null where the app cannot open its own system settings. */
  openSettings: (() => void) | null;
  /** Has the browser ask before its tab is closed or reloaded. Null on a phone. */
  askBeforeClosing: (() => Unsubscribe) | null;
  links: Links;
  vibrate(feedback: Feedback): void;
  /** Says whether a dialler opened. */
  dial(number: string): Promise<boolean>;
  DateField: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
