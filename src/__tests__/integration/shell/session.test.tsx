import { closeApp, renderApp, restartApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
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
