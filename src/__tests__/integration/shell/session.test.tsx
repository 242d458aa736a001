import { closeApp, renderApp, restartApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { fillField, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';

async function renderSignedInApp(url = '/network') {
  const { account } = await createTestProfile();
  await renderApp({ account, url });
  return account;
}

it('keeps the session across a restart', async () => {
  await renderSignedInApp();

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

it('starts offline from the cached account, under the Offline banner', async () => {
  await renderSignedInApp();
  await closeApp();
  setNetworkConnected(false);

  await renderApp({ url: '/network' });

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

it('announces the loss of the network', async () => {
  await renderSignedInApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  setNetworkConnected(false);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline'),
  );
});

it('removes the Offline banner when the network returns', async () => {
  await renderSignedInApp();
  setNetworkConnected(false);
  await screen.findByText(/^Offline/);

  setNetworkConnected(true);

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

it.each([
  ['corrupt', '{"version":1,"queries":[{"que'],
  ['older', '{"version":0,"queries":[{"queryKey":["account"]}]}'],
])('starts when the cache is %s', async (_description, cacheJson) => {
  await renderSignedInApp();
  await closeApp();
  device.mmkvStores.app.set('queryCache', cacheJson);

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('offers Retry when it starts offline with no cached account', async () => {
  await renderSignedInApp();
  await closeApp();
  device.mmkvStores.app.delete('queryCache');
  setNetworkConnected(false);

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('signs out when the server revokes the session', async () => {
  const account = await renderSignedInApp();
  await screen.findByRole('tab', { name: 'Map' });

  await updateStoredDocument(`accounts/${account.uid}`, { minAuthTimeSeconds: 2 ** 32 });

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Map' })).not.toBeOnTheScreen());
});

it('explains an unknown link', async () => {
  await renderSignedInApp('/no/such/screen');

  expect(await screen.findByText("This link doesn't go anywhere")).toBeOnTheScreen();
});

it.each(['Settings', 'Create a post'])('opens one screen for a double tap on %s', async (name) => {
  await renderSignedInApp('/me');
  const button = await screen.findByRole('button', { name });

  fireEvent.press(button);
  fireEvent.press(button);

  await pressControl(/^(Back|Close)$/);
  expect(await screen.findByRole('tab', { name: 'Me', selected: true })).toBeOnTheScreen();
});

it('leaves an open form for Create Profile when another device deletes the last profile', async () => {
  const { account, api, id: profileId } = await createTestProfile();
  await renderApp({ account, url: '/profile/edit' });
  await fillField('Bio', 'Unsaved');

  await api.deleteProfile({ profileId });

  expect(await screen.findByRole('heading', { name: 'Create your profile' })).toBeOnTheScreen();
});

describe('a suspension', () => {
  async function renderSuspendedApp() {
    const account = await renderSignedInApp();
    await updateStoredDocument(`accounts/${account.uid}`, { status: 'suspended' });
    return account;
  }

  it('shows a banner that says what is still allowed', async () => {
    await renderSuspendedApp();

    expect(
      await screen.findByRole('alert', { name: /^Account suspended, You can read/ }),
    ).toBeOnTheScreen();
  });

  it('leads from the banner to support', async () => {
    await renderSuspendedApp();

    await pressControl('Get help');

    expect(await screen.findByText('Write to support')).toBeOnTheScreen();
  });

  it('loses its banner when it is lifted', async () => {
    const account = await renderSuspendedApp();
    await screen.findByText('Account suspended');

    await updateStoredDocument(`accounts/${account.uid}`, { status: 'active' });

    await waitFor(() => expect(screen.queryByText('Account suspended')).not.toBeOnTheScreen());
  });
});

describe('a render error', () => {
  let consoleErrorSpy;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  /** Starts with a cached profile whose name is null, on which the tab bar's avatar throws. */
  async function renderCrashedApp() {
    const { account } = await createTestProfile({ name: 'Nina Costa' });
    await renderApp({ account, url: '/network' });
    await closeApp();
    const storage = device.mmkvStores.app;
    storage.set('queryCache', storage.get('queryCache').replaceAll('"Nina Costa"', 'null'));
    return renderApp({ url: '/network', overrides: { reportError: jest.fn() } });
  }

  it('shows the crash screen', async () => {
    await renderCrashedApp();

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('reaches reportError', async () => {
    const { reportError } = await renderCrashedApp();

    await waitFor(() => expect(reportError).toHaveBeenCalledWith(expect.any(TypeError)));
  });

  it('is gone after Retry, which discards the cache', async () => {
    await renderCrashedApp();

    await pressControl('Retry');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});
