/** What a system notification shows, and the record that tapping it opens. */
export interface PushMessage {
  id: string;
  title: string;
  body: string;
  urgent: boolean;
  targetType: string;
  targetId: string;
}

export type PushListener = (message: PushMessage) => void;
export type Unsubscribe = () => void;

/** A source of notifications. The entry point chooses which one the app gets. */
export interface PushChannel {
  /** The token that the server stores for this device, or null when permission is denied. */
  register(): Promise<string | null>;
  onMessage(listener: PushListener): Unsubscribe;
  onTap(listener: PushListener): Unsubscribe;
}
