import type { AppNotification, PushDevice } from '@domain/notification';

export type Push = { device: PushDevice; notification: AppNotification };

export interface PushSender {
  send(pushes: Push[]): Promise<void>;
}

/**
 * Reaching a closed app needs a push vendor, and Earshot has none. Release builds register no
 * device, so there is nothing to send. A vendor's client replaces this object.
 */
export const productionPushSender: PushSender = { send: () => Promise.resolve() };
