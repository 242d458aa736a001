import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { readStoredDocument } from '@test/app/adminFirestore';
import { fillField, findAlert, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { createTestProfile, createTestUser } from '@test/support/accounts';
import { fetchAuthMailTypes } from '@test/support/authMail';
import { createTestId } from '@test/support/builders';
import { fetchCaughtMail } from '@test/support/emulator';
import { waitUntil } from '@test/support/waitUntil';

async function submitCredentials({ email, password }, buttonName = 'Sign in') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl(buttonName);
}

async function fetchSignInCode(email) {
  const [mail] = await fetchCaughtMail(email);
  return mail.text.match(/^\w{4}-\w{4}$/m)[0];
}

describe('sign-up', () => {
  const createCredentials = () => ({
    email: `${createTestId()}@earshot.test`,
    password: 'long-enough',
  });

  it('leads through the terms to Create Profile', async () => {
    await renderApp();
    await pressControl('Create account');

    await submitCredentials(createCredentials(), 'Create account');
    await pressControl(/accept the terms/, 'checkbox');
    await pressControl('Continue');

    expect(await screen.findByText('Luthier')).toBeOnTheScreen();
  });

  it('sends a verification e-mail', async () => {
    const credentials = createCredentials();
    await renderApp({ url: '/sign-up' });

    await submitCredentials(credentials, 'Create account');

    await screen.findByRole('checkbox');
    await waitUntil(async () =>
      expect(await fetchAuthMailTypes(credentials.email)).toEqual(['VERIFY_EMAIL']),
    );
  });

  it('explains a short password', async () => {
    await renderApp({ url: '/sign-up' });

    await submitCredentials({ ...createCredentials(), password: 'short' }, 'Create account');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('creates no account until the terms are accepted', async () => {
    const user = await createTestUser();
    await renderApp({ account: user });

    await pressControl('Continue');

    await screen.findByText('Accept the terms to continue');
    expect(await readStoredDocument(`accounts/${user.uid}`)).toBeUndefined();
  });
});

describe('sign-in with a password', () => {
  it('accepts an address with capitals and surrounding spaces', async () => {
    const { account } = await createTestProfile();
    await renderApp({ url: '/sign-in' });

    await submitCredentials({ ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['an unknown address', { email: 'nobody@earshot.test' }],
  ])('gives the same message for %s', async (_description, overrides) => {
    const user = await createTestUser();
    await renderApp({ url: '/sign-in' });

    await submitCredentials({ ...user, ...overrides });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  it('asks to retry when sign-in is unreachable', async () => {
    const user = await createTestUser();
    await renderApp({ url: '/sign-in' });
    setNetworkConnected(false);

    await submitCredentials(user);

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  it('opens a shared link that arrived while signed out', async () => {
    const { account } = await createTestProfile();
    const band = await createTestProfile({ bio: 'Six-piece samba rock band' });
    const linkingUrl = jest.spyOn(require('expo-linking'), 'useLinkingURL');
    linkingUrl.mockReturnValue(`earshot://profile/${band.id}`);
    await renderApp({ url: `/profile/${band.id}` });
    await pressControl('Sign in');

    await submitCredentials(account);

    expect(await screen.findByText('Six-piece samba rock band')).toBeOnTheScreen();
    linkingUrl.mockReturnValue(null);
  });
});

describe('forgot password', () => {
  it('sends a reset e-mail', async () => {
    const user = await createTestUser();
    await renderApp({ url: '/forgot-password' });

    await fillField('E-mail', user.email);
    await pressControl('Send link');

    await screen.findByText('Check your e-mail');
    expect(await fetchAuthMailTypes(user.email)).toEqual(['PASSWORD_RESET']);
  });

  it('does not reveal that an address has no account', async () => {
    await renderApp({ url: '/forgot-password' });

    await fillField('E-mail', 'nobody@earshot.test');
    await pressControl('Send link');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  async function requestCode(email) {
    await renderApp({ url: '/sign-in-link' });
    await fillField('E-mail', email);
    await pressControl('Send link');
    await screen.findByLabelText('Code');
    return fetchSignInCode(email);
  }

  it('signs up a new address that has a plus sign, with the code as typed', async () => {
    const code = await requestCode(`ana+${createTestId()}@earshot.test`);

    await fillField('Code', ` ${code.toLowerCase()} `);
    await pressControl('Sign in');

    expect(await screen.findByRole('checkbox', { name: /accept the terms/ })).toBeOnTheScreen();
  });

  it('signs in from the link after one confirmation', async () => {
    const email = `ana+${createTestId()}@earshot.test`;
    await (await createTestUser()).api.requestSignInLink({ email, language: 'en' });
    const query = new URLSearchParams({ email, code: await fetchSignInCode(email) });
    const routerPath = extractExpoPathFromURL([], `earshot://sign-in-code?${query}`);
    await renderApp({ url: `/${routerPath}` });

    await pressControl('Sign in');

    expect(await screen.findByRole('checkbox', { name: /accept the terms/ })).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await requestCode(`${createTestId()}@earshot.test`);

    await fillField('Code', 'AAAA-AAAA');
    await pressControl('Sign in');

    expect(await screen.findByText(/wrong, expired or already used/)).toBeOnTheScreen();
  });

  it('tells the user when an unverified password was replaced', async () => {
    const { account } = await createTestProfile();

    await fillField('Code', await requestCode(account.email));
    await pressControl('Sign in');

    await screen.findByRole('tab', { name: 'Map' });
    expect(await findAlert()).toMatchObject({ title: 'Your old password no longer works' });
  });
});
