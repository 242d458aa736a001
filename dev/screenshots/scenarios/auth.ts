import { fillField, pressButton } from '../pageActions';
import type { Scenario } from '../scenario';

export default [
  {
    name: 'auth/sign-up',
    async run({ page, openPath, captureScreen }) {
      await openPath('/');
      await page.getByText('Your music scene').waitFor();
      await captureScreen('auth/welcome', { isMainScreen: true });
      await pressButton(page, 'Create account');
      await fillField(page, 'E-mail', 'nina@example');
      await pressButton(page, 'Create account');
      await captureScreen('auth/sign-up-errors');
      await fillField(page, 'E-mail', `new-${Date.now()}@earshot.test`);
      await fillField(page, 'Password', 'a-long-password');
      await pressButton(page, 'Create account');
      await pressButton(page, 'Continue');
      await captureScreen('auth/terms-not-accepted', { isMainScreen: true });
      await pressButton(page, 'Terms and community rules');
      await captureScreen('auth/terms-document');
    },
  },
  {
    name: 'auth/sign-in',
    async run({ page, openPath, captureScreen }) {
      await openPath('/sign-in');
      await fillField(page, 'E-mail', 'nobody@earshot.test');
      await fillField(page, 'Password', 'wrong-password');
      await pressButton(page, 'Sign in');
      await page.getByText('Wrong e-mail or password').waitFor();
      await captureScreen('auth/wrong-credentials', { isMainScreen: true });
      await page.route(/signInWithPassword/, (route) => route.abort());
      await pressButton(page, 'Sign in');
      await page.getByText("Can't reach Earshot").waitFor();
      await captureScreen('auth/unreachable');
      await pressButton(page, 'Forgot password?');
      await captureScreen('auth/forgot-password');
      await pressButton(page, 'Send link');
      await page.getByText('Check your e-mail').waitFor();
      await captureScreen('auth/reset-sent');
    },
  },
  {
    name: 'auth/magic-link',
    async run({ page, openPath, captureScreen }) {
      await openPath('/sign-in-link');
      await fillField(page, 'E-mail', 'rafa.bateria@earshot.test');
      await captureScreen('auth/link-request');
      await pressButton(page, 'Send link');
      await fillField(page, 'Code', 'K7MX-4QTD');
      await captureScreen('auth/link-sent');
      await pressButton(page, 'Sign in');
      await page.getByText('expired or already used').waitFor();
      await captureScreen('auth/link-expired');
    },
  },
  {
    name: 'auth/portuguese',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/');
      await page.getByText('Sua cena musical').waitFor();
      await captureScreen('auth/welcome-portuguese', { isMainScreen: true });
    },
  },
  {
    name: 'auth/settings',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/settings');
      await page.getByRole('button', { name: 'Credits' }).waitFor();
      await captureScreen('settings/main', { isMainScreen: true });
      for (const [buttonName, screenName] of [
        ['Change password', 'password'],
        ['Help and contact', 'support'],
        ['Privacy policy', 'privacy'],
        ['Credits', 'credits'],
      ] as const) {
        await pressButton(page, buttonName);
        await captureScreen(`settings/${screenName}`);
        await pressButton(page, 'Back');
      }
      await page.getByRole('button', { name: /^Language/ }).click();
      await captureScreen('settings/language');
    },
  },
  {
    name: 'auth/delete-account',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      // Refusing every callable shows the identity check and keeps the demo account.
      const error = { status: 'FAILED_PRECONDITION', details: { code: 'RECENT_SIGN_IN_REQUIRED' } };
      await page.route(/\/api$/, (route) => route.fulfill({ status: 400, json: { error } }));
      await openPath('/delete-account');
      await page.getByText('What stays').waitFor();
      await captureScreen('settings/delete-account');
      await pressButton(page, 'Delete my account');
      await pressButton(page, 'Delete');
      await page.getByText('Enter your password to delete').waitFor();
      await captureScreen('settings/confirm-identity');
    },
  },
] satisfies Scenario[];
