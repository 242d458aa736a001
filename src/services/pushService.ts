import type { AppNotification } from '@domain/notification';

export type NotificationHandler = (notification: AppNotification) => void;

/** `onReceive` and `onOpen` return a function that removes the handler. */
export interface PushService {
  /** The device's token, or null when registration is refused. */
  register(): Promise<string | null>;
  onReceive(handler: NotificationHandler): () => void;
  /** Also reports the push that started the app. */
  onOpen(handler: NotificationHandler): () => void;
}

/**
 * Reaching a closed app needs a push vendor, and Earshot has none. A vendor's client replaces this
 * object. While the app runs, alerts come from the notifications listener.
 */
export const productionPushService: PushService = {
  register: () => Promise.resolve(null),
  onReceive: () => () => {},
  onOpen: () => () => {},
};
