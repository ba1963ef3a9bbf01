import type { Subscribe } from '../common/Emitter';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** Resolves to whether the permission is granted, and prompts only if needed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Does nothing without the permission. */
  showNotification(notification: LocalNotification): void;
  /** Gives the id of a tapped notification, also of the one that launched the app. */
  onOpen: Subscribe<string>;
}
