import type { AppNotification } from '@domain/notification';
import type { NotificationHandler } from './pushService';

export type LocalAlert = {
  notification: AppNotification;
  title: string;
  subtitle: string;
  body: string;
  /** Android lists the channel under this name in its settings. */
  channelName: string;
};

/** The system's notification banners. */
export interface AlertService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the alert of a notification with the same id. */
  display(alert: LocalAlert): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each pressed alert once, including the one that started the app. */
  onOpen(handler: NotificationHandler): () => void;
}
