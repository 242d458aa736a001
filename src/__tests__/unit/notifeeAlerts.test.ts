import notifee, { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createNotifeeAlerts } from '@/services/native/notifeeAlerts';
import { device } from '@test/app/device';

const notification = { id: 'notification-1', recipientProfileId: 'nina', postId: null };

async function displayTestAlert(overrides = {}) {
  const alerts = createNotifeeAlerts();
  await alerts.display({
    notification,
    title: 'Bob sent you a message',
    subtitle: 'For Nina',
    body: 'Hello',
    channelName: 'Notifications',
    ...overrides,
  });
  return { alerts, displayedAlert: device.alerts.visible[0] };
}

function emitEvent(appState, type, displayedAlert) {
  return device.alerts.eventHandlers[appState]({ type, detail: { notification: displayedAlert } });
}

function subscribeToOpens(alerts) {
  const handleOpen = jest.fn();
  alerts.onOpen(handleOpen);
  return handleOpen;
}

afterEach(() => jest.restoreAllMocks());

it('displays on a channel that it has created', async () => {
  const { displayedAlert } = await displayTestAlert();

  expect(device.alerts.channelIds).toContain(displayedAlert.android.channelId);
});

it('sets the status-bar icon and the press action that Android needs', async () => {
  const { displayedAlert } = await displayTestAlert();

  expect(displayedAlert.android).toMatchObject({
    smallIcon: 'notification_icon',
    pressAction: { id: 'default' },
  });
});

it.each([
  ['android', '&lt;b>R&amp;B'],
  ['ios', '<b>R&B'],
])("keeps markup in a user's text literal on %s", async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { displayedAlert } = await displayTestAlert({ body: '<b>R&B' });

  expect(displayedAlert.body).toBe(expectedBody);
});

it.each([true, false])('returns %s as the answer to the permission prompt', async (willGrant) => {
  device.alerts.willGrant = willGrant;

  expect(await createNotifeeAlerts().requestPermission()).toBe(willGrant);
});

it.each(['foreground', 'background'])('reports a press in the %s', async (appState) => {
  const { alerts, displayedAlert } = await displayTestAlert();
  const handleOpen = subscribeToOpens(alerts);

  await emitEvent(appState, EventType.PRESS, displayedAlert);

  expect(handleOpen.mock.calls).toEqual([[notification]]);
});

it('does not report a dismissal as a press', async () => {
  const { alerts, displayedAlert } = await displayTestAlert();
  const handleOpen = subscribeToOpens(alerts);

  await emitEvent('foreground', EventType.DISMISSED, displayedAlert);

  expect(handleOpen).not.toHaveBeenCalled();
});

it('holds a press until the app subscribes', async () => {
  const { alerts, displayedAlert } = await displayTestAlert();
  await emitEvent('background', EventType.PRESS, displayedAlert);

  const handleOpen = subscribeToOpens(alerts);

  expect(handleOpen.mock.calls).toEqual([[notification]]);
});

it('reports a press once when it is both an event and the initial notification', async () => {
  const { alerts, displayedAlert } = await displayTestAlert();
  device.alerts.initialNotification = { notification: displayedAlert };
  await emitEvent('foreground', EventType.PRESS, displayedAlert);

  const handleOpen = subscribeToOpens(alerts);
  await flushPromises();

  expect(handleOpen).toHaveBeenCalledTimes(1);
});

it('still reports presses when reading the initial notification fails', async () => {
  jest.spyOn(notifee, 'getInitialNotification').mockRejectedValue(new Error('No activity'));
  const { alerts, displayedAlert } = await displayTestAlert();
  const handleOpen = subscribeToOpens(alerts);
  await flushPromises();

  await emitEvent('foreground', EventType.PRESS, displayedAlert);

  expect(handleOpen).toHaveBeenCalledTimes(1);
});
