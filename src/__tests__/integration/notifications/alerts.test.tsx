import { renderApp, restartApp } from '@test/app/renderApp';
import notifee from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '@dev/fakes/fakePushService';
import { AppError } from '@domain/errors';
import { fetchStoredDocuments, updateStoredDocument } from '@test/app/adminFirestore';
import { createChatProfiles } from '@test/app/chat';
import { device } from '@test/app/device';
import { pressAlertButton, pressControl, setAppState } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import {
  buildTestNotification,
  findBell,
  findLocalAlert,
  pressLocalAlert,
  waitForRegisteredDevices,
} from '@test/app/notifications';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

let nina, bob, deviceToken, push;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
  deviceToken = createTestId();
  push = createFakePushService(deviceToken);
});

function waitForRecordedPushes(expectedCount) {
  return waitFor(async () => {
    const pushes = await fetchStoredDocuments('recordedPushes', 'device.deviceToken', deviceToken);
    expect(pushes).toHaveLength(expectedCount);
    return pushes;
  });
}

/** Resolves once the device is registered, by when the app listens for notifications. */
async function startWithAlerts(url = '/network', overrides = {}) {
  device.alerts.isGranted = true;
  const services = await renderApp({
    account: nina.account,
    url,
    overrides: { push, ...overrides },
  });
  await waitForRegisteredDevices(deviceToken, [{ accountId: nina.account.uid }]);
  return services;
}

async function createInactiveProfile() {
  const trio = await createTestProfile({ account: nina.account, name: 'Trio Lumen', point: nina });
  await updateStoredDocument(`accounts/${nina.account.uid}`, { activeProfileId: nina.id });
  return trio;
}

/** Waits for a sentinel message's alert, so that any alert that was due before it has appeared. */
async function collectAlertTitles(recipient = nina) {
  await sendTestMessage(await createTestProfile(), recipient, 'Sentinel');
  await findLocalAlert({ body: 'Sentinel' });
  return device.alerts.history.filter(({ body }) => body !== 'Sentinel').map(({ title }) => title);
}

async function signOutFromSettings() {
  await pressControl('Sign out');
  await pressAlertButton('Sign out');
  await waitFor(() => expect(screen.queryByText('Sign out')).not.toBeOnTheScreen());
}

describe('an alert', () => {
  it('names the sender, the receiving profile and the message', async () => {
    await startWithAlerts();

    await sendTestMessage(bob, nina, 'Free on Friday?');

    expect(await findLocalAlert({ title: 'Bob Reis sent you a message' })).toMatchObject({
      subtitle: 'For Nina Costa',
      body: 'Free on Friday?',
    });
  });

  it('appears without a push token, as in a release build', async () => {
    device.alerts.isGranted = true;
    await renderApp({ account: nina.account, url: '/notifications' });
    await screen.findByText('No notifications yet');

    await sendTestMessage(bob, nina);

    expect(await collectAlertTitles()).toEqual(['Bob Reis sent you a message']);
  });

  it('does not appear for what was unread before the app started', async () => {
    await sendTestMessage(bob, nina);

    await startWithAlerts();

    expect(await collectAlertTitles()).toEqual([]);
  });

  it('does not appear for the open conversation', async () => {
    await startWithAlerts(`/chat/${bob.id}`);

    await sendTestMessage(bob, nina);

    expect(await collectAlertTitles()).toEqual([]);
  });

  it('appears for the open conversation while the app is in the background', async () => {
    await startWithAlerts(`/chat/${bob.id}`);
    setAppState('background');

    await sendTestMessage(bob, nina);

    expect(await collectAlertTitles()).toEqual(['Bob Reis sent you a message']);
  });

  it('is removed once its conversation is read', async () => {
    await startWithAlerts('/chats');
    await sendTestMessage(bob, nina);
    await findLocalAlert({ body: 'Hello' });

    await pressControl(/1 unread/);

    await waitFor(() => expect(device.alerts.visible).toEqual([]));
  });

  it('that fails to display leaves the bell working', async () => {
    const reportError = jest.fn();
    jest.spyOn(notifee, 'displayNotification').mockRejectedValueOnce(new Error('Native failure'));
    await startWithAlerts('/network', { reportError });

    await sendTestMessage(bob, nina);

    await waitFor(() => expect(reportError).toHaveBeenCalledTimes(1));
    expect(await findBell(1)).toBeOnTheScreen();
  });
});

describe('a push', () => {
  it('displays an alert', async () => {
    await startWithAlerts();

    push.emitReceive(buildTestNotification(bob, nina));

    expect(await collectAlertTitles()).toEqual(['Bob Reis wants to connect']);
  });

  it('adds no second alert for what the listener has delivered', async () => {
    await startWithAlerts();
    await sendTestMessage(bob, nina);
    const [{ notification }] = await waitForRecordedPushes(1);

    push.emitReceive(notification);

    expect(await collectAlertTitles()).toEqual(['Bob Reis sent you a message']);
  });

  it('from a blocked profile displays nothing', async () => {
    await blockTestProfile(nina, bob);
    await startWithAlerts();

    push.emitReceive(buildTestNotification(bob, nina));

    expect(await collectAlertTitles()).toEqual([]);
  });

  it('opens its target when it is pressed', async () => {
    await startWithAlerts();
    await sendTestMessage(bob, nina);
    const [{ notification }] = await waitForRecordedPushes(1);

    act(() => push.emitOpen(notification));

    expect(await screen.findByText('Chatting as Nina Costa')).toBeOnTheScreen();
  });
});

describe('with several profiles', () => {
  let trio;

  beforeEach(async () => {
    trio = await createInactiveProfile();
    await startWithAlerts();
  });

  it.each(['Nina Costa', 'Trio Lumen'])('the alert that names %s opens as it', async (name) => {
    await Promise.all([sendTestMessage(bob, nina), sendTestMessage(bob, trio)]);

    pressLocalAlert(await findLocalAlert({ subtitle: `For ${name}` }));

    expect(await screen.findByText(`Chatting as ${name}`)).toBeOnTheScreen();
  });

  it("an alert closes the previous profile's screens", async () => {
    await pressControl('Notifications');
    await sendTestMessage(bob, trio);
    pressLocalAlert(await findLocalAlert({ subtitle: 'For Trio Lumen' }));
    await screen.findByText('Chatting as Trio Lumen');

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Network', selected: true })).toBeOnTheScreen();
  });

  it('an alert that is pressed on the support screen opens over the existing tabs', async () => {
    await pressControl('Me', 'tab');
    await pressControl('Settings');
    await pressControl('Help and contact');
    await sendTestMessage(bob, nina);
    pressLocalAlert(await findLocalAlert({ subtitle: 'For Nina Costa' }));
    await screen.findByText('Chatting as Nina Costa');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });

  it('an alert switches profile from a cold start', async () => {
    await sendTestMessage(bob, trio);
    const notification = await findLocalAlert({ subtitle: 'For Trio Lumen' });
    device.alerts.initialNotification = { notification };

    await restartApp();

    expect(await screen.findByText('Chatting as Trio Lumen')).toBeOnTheScreen();
  });

  it('a push switches profile from a cold start', async () => {
    await sendTestMessage(bob, trio);
    const [{ notification }] = await waitForRecordedPushes(1);
    const nextPush = createFakePushService(deviceToken);
    nextPush.emitOpen(notification);

    await restartApp({ overrides: { push: nextPush } });

    expect(await screen.findByText('Chatting as Trio Lumen')).toBeOnTheScreen();
  });

  it('a post near both gives one alert', async () => {
    await publishTestPost(await createTestProfile({ name: 'Lia Prado', point: nina }));
    await waitForRecordedPushes(1);

    expect(await collectAlertTitles()).toEqual(['Lia Prado posted near you']);
  });
});

describe('sign-out', () => {
  let services;

  beforeEach(async () => {
    services = await startWithAlerts('/settings');
  });

  it('removes the device', async () => {
    await signOutFromSettings();

    await waitForRegisteredDevices(deviceToken, []);
  });

  it('removes the device when account deletion asks for a new sign-in', async () => {
    const refusal = new AppError('RECENT_SIGN_IN_REQUIRED', 'auth_time is 301 seconds old');
    jest.spyOn(services.api, 'deleteAccount').mockRejectedValueOnce(refusal);
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressAlertButton('Delete');

    await pressControl('Sign in again');

    await waitForRegisteredDevices(deviceToken, []);
  });

  it('needs no request while offline', async () => {
    const unregisterDevice = jest.spyOn(services.api, 'unregisterPushDevice');
    setNetworkConnected(false);
    await screen.findByText('Offline');

    await signOutFromSettings();

    expect(unregisterDevice).not.toHaveBeenCalled();
  });

  it("removes the account's alerts", async () => {
    await sendTestMessage(bob, nina);
    await findLocalAlert({ body: 'Hello' });

    await signOutFromSettings();

    await waitFor(() => expect(device.alerts.visible).toEqual([]));
  });

  it("keeps the account's later notifications from the next account", async () => {
    await signOutFromSettings();
    await services.auth.signIn(bob.account.email, bob.account.password);
    await waitForRegisteredDevices(deviceToken, [{ accountId: bob.account.uid }]);

    await sendTestMessage(bob, nina);
    push.emitReceive(buildTestNotification(bob, nina));

    expect(await collectAlertTitles(bob)).toEqual([]);
  });
});
