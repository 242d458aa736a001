// The enums and the validation are Notifee's own. Only the native side is replaced.
import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { device } from '../device';

export { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
export { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';

async function getNotificationSettings() {
  const { AUTHORIZED, DENIED } = AuthorizationStatus;
  return { authorizationStatus: device.alerts.isGranted ? AUTHORIZED : DENIED };
}

async function cancelNotification(id) {
  device.alerts.visible = device.alerts.visible.filter((alert) => alert.id !== id);
}

export default {
  getNotificationSettings,
  requestPermission() {
    device.alerts.promptCount += 1;
    device.alerts.isGranted ||= device.alerts.willGrant;
    return getNotificationSettings();
  },
  async createChannel(channel) {
    device.alerts.channelIds.add(validateAndroidChannel(channel).id);
  },
  async displayNotification(notification) {
    validateNotification(notification);
    await cancelNotification(notification.id);
    device.alerts.visible.push(notification);
    device.alerts.history.push(notification);
  },
  cancelNotification,
  async cancelAllNotifications() {
    device.alerts.visible = [];
  },
  getInitialNotification: async () => device.alerts.initialNotification,
  onForegroundEvent(handler) {
    device.alerts.eventHandlers.foreground = handler;
  },
  onBackgroundEvent(handler) {
    device.alerts.eventHandlers.background = handler;
  },
};
