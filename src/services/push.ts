import type { PermissionStatus } from './permission';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens this app's system settings; absent where the platform cannot. */
  openSettings?(): Promise<void>;
  /** Prepares this device to show order notifications. Safe to call repeatedly. */
  registerDevice(): Promise<void>;
  /** Shows the Ready notification. Rejects when the platform could not show it. */
  onReady(orderId: string, content: NotificationContent): Promise<void>;
  /** Shows that the restaurant rejected or cancelled the order. */
  onRejected(orderId: string, content: NotificationContent): Promise<void>;
  /** Reports taps, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (orderId: string) => void): () => void;
}
