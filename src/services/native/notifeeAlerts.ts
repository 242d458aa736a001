import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AppNotification } from '@domain/notification';
import type { AlertService, LocalAlert } from '../alertService';
import { createEventChannel } from '../eventChannel';

const CHANNEL_ID = 'activity';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee renders text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function displayAlert(alert: LocalAlert): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: alert.notification.id,
    title: escapeText(alert.title),
    subtitle: escapeText(alert.subtitle),
    body: escapeText(alert.body),
    // Notifee refuses a null value in `data`.
    data: { json: JSON.stringify(alert.notification) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      // Without it, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: alert.notification.recipientProfileId },
  });
}

/** Call while the entry file loads: Android runs the background handler with no component mounted. */
export function createNotifeeAlerts(): AlertService {
  const openEvents = createEventChannel<AppNotification>();
  let lastOpenedJson: string | null = null;

  /** The press that starts the app arrives both as an event and as the initial notification. */
  function emitOpen(notification: Notification | undefined): void {
    const json = notification?.data?.json;
    if (typeof json !== 'string' || json === lastOpenedJson) return;
    lastOpenedJson = json;
    openEvents.emit(JSON.parse(json) as AppNotification);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) emitOpen(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    display: displayAlert,
    cancel: async (notificationId) => notifee.cancelNotification(notificationId),
    cancelAll: async () => notifee.cancelAllNotifications(),
    onOpen(handler) {
      // After a failure the app stays on its first screen, where the bell has the notification.
      void notifee
        .getInitialNotification()
        .catch(() => null)
        .then((initial) => emitOpen(initial?.notification));
      return openEvents.subscribe(handler);
    },
  };
}
