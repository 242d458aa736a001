import { renderApp, restartApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@domain/errors';
import { readStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { callAuthApi, createTestProfile } from '@test/support/accounts';

async function openScreen(url) {
  const { account } = await createTestProfile();
  const services = await renderApp({ account, url });
  return { account, services };
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressAlertButton('Delete');
}

const findWelcomeScreen = () => screen.findByRole('button', { name: 'Create account' });
const getStoredText = () => [...device.mmkvStores.app.values()].join();

it('leaves nothing of the user on the device after sign-out', async () => {
  const { account } = await openScreen('/settings');
  await waitFor(() => expect(getStoredText()).toContain(account.email));

  await pressControl('Sign out');
  await pressAlertButton('Sign out');

  await findWelcomeScreen();
  await restartApp();
  expect(getStoredText()).not.toMatch(RegExp(`${account.uid}|${account.email}`));
});

it('keeps the chosen language across a restart', async () => {
  await openScreen('/settings');

  await pressControl(/^Language/);
  await pressControl(/^Português/, /button|menuitem|radio/);
  await screen.findByRole('button', { name: 'Alterar senha' });
  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Mapa' })).toBeOnTheScreen();
});

it('offers no Moderation row to an ordinary user', async () => {
  await openScreen('/settings');

  await screen.findByRole('button', { name: 'Change password' });

  expect(screen.queryByRole('button', { name: 'Moderation' })).not.toBeOnTheScreen();
});

it("shows the operator's contact in the privacy policy while signed out", async () => {
  await renderApp({ url: '/legal/privacy' });

  expect((await screen.findAllByText(/support@earshot\.test/))[0]).toBeOnTheScreen();
});

describe('change password', () => {
  async function submitPasswords(currentPassword) {
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a-new-password');
    await pressControl('Save');
  }

  it('sets the new password', async () => {
    const { account } = await openScreen('/settings/password');

    await submitPasswords(account.password);

    await screen.findByText('Password changed');
    const credentials = { email: account.email, password: 'a-new-password' };
    expect(await callAuthApi('signInWithPassword', credentials)).toHaveProperty('idToken');
  });

  it('refuses a wrong current password', async () => {
    await openScreen('/settings/password');

    await submitPasswords('wrong-password');

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });
});

describe('delete account', () => {
  it('deletes the account and returns to Welcome', async () => {
    const { account } = await openScreen('/delete-account');

    await confirmDeletion();

    await findWelcomeScreen();
    expect(await readStoredDocument(`accounts/${account.uid}`)).toBeUndefined();
  });

  it('asks for the password when the sign-in is not recent', async () => {
    const { account, services } = await openScreen('/delete-account');
    // A real token becomes too old only after five minutes.
    const refusal = new AppError('RECENT_SIGN_IN_REQUIRED', 'auth_time is 301 seconds old');
    jest.spyOn(services.api, 'deleteAccount').mockRejectedValueOnce(refusal);
    await confirmDeletion();

    await fillField('Password', account.password);
    await pressControl('Delete my account');

    await findWelcomeScreen();
    expect(await readStoredDocument(`accounts/${account.uid}`)).toBeUndefined();
  });

  it('clears this device when another device deletes the account', async () => {
    const { account } = await openScreen('/settings');
    await screen.findByRole('button', { name: 'Change password' });

    await account.api.deleteAccount({});

    await findWelcomeScreen();
    await waitFor(() => expect(getStoredText()).not.toContain(account.uid));
  });
});
