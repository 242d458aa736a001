import type { AppNotification } from '@domain/notification';
import { createEventChannel } from '@/services/eventChannel';
import type { NotificationHandler, PushService } from '@/services/pushService';

type FakePushService = PushService & {
  emitReceive: NotificationHandler;
  emitOpen: NotificationHandler;
};

/** The emulated functions record each push to `deviceToken` in the `recordedPushes` collection. */
export function createFakePushService(deviceToken: string | null): FakePushService {
  const receiveEvents = createEventChannel<AppNotification>();
  const openEvents = createEventChannel<AppNotification>();
  return {
    register: () => Promise.resolve(deviceToken),
    onReceive: receiveEvents.subscribe,
    onOpen: openEvents.subscribe,
    emitReceive: receiveEvents.emit,
    emitOpen: openEvents.emit,
  };
}
