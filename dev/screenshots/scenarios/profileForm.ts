import type { Page } from 'playwright-core';
import {
  fillField,
  interceptCallable,
  pressButton,
  scrollToText,
  signUp,
  waitForText,
} from '../pageActions';
import type { Scenario } from '../scenario';

async function addPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles('dev/seed/images/avatars/woman-07.jpg');
  await waitForText(page, 'Change photo');
}

export default [
  {
    name: 'profile-form/first-profile',
    async run({ page, openPath, captureScreen }) {
      await openPath('/sign-up?location=denied');
      await signUp(page);
      await waitForText(page, 'Create your profile');
      await captureScreen('profile-form/type-choice', { isMainScreen: true });
      await pressButton(page, 'Musician');
      await captureScreen('profile-form/empty');
      await fillField(page, 'Handle', 'nina_keys');
      await pressButton(page, 'Use my location');
      await scrollToText(page, 'Level');
      await pressButton(page, 'Create profile');
      await waitForText(page, 'That handle is taken');
      await captureScreen('profile-form/errors');

      await pressButton(page, 'Choose a city');
      await fillField(page, 'Search for a city', 'xyzzy');
      await captureScreen('profile-form/city-no-match');
      await fillField(page, 'Search for a city', 'porto');
      await captureScreen('profile-form/city-search');
      await pressButton(page, /^Porto Velho/);
      await fillField(page, 'Display name', 'Rita Lima');
      await fillField(page, 'Handle', `rita_${Date.now() % 100_000}`);
      await addPhoto(page);
      await waitForText(page, 'is available');
      await captureScreen('profile-form/filled', { isMainScreen: true });

      await page.getByRole('switch', { name: 'Hide me from the map' }).click();
      await pressButton(page, 'Create profile');
      await page.getByRole('tab', { name: 'Me', exact: true }).click();
      await waitForText(page, 'No active posts');
      await captureScreen('profiles/me-hidden-from-map');
      await pressButton(page, 'More options');
      await pressButton(page, 'Delete profile');
      await captureScreen('profiles/delete-confirmation');
      await pressButton(page, 'Delete');
      await waitForText(page, 'Create your profile');
    },
  },
  {
    name: 'profile-form/gps',
    login: 'bob',
    async run({ page, openPath, captureScreen }) {
      for (const mode of ['pending', 'unavailable']) {
        await openPath(`/profile/new?location=${mode}`);
        await pressButton(page, 'Band');
        await pressButton(page, 'Use my location');
        await captureScreen(`profile-form/gps-${mode}`);
      }
    },
  },
  {
    name: 'profile-form/handle-checking',
    login: 'bob',
    async run({ page, openPath, captureScreen }) {
      await interceptCallable(page, 'checkHandle');
      await openPath('/profile/new');
      await pressButton(page, 'Band');
      await fillField(page, 'Handle', 'bob_trio');
      await waitForText(page, 'Checking');
      await captureScreen('profile-form/handle-checking');
    },
  },
  {
    name: 'profile-form/edit-musician',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/profile/edit');
      for (const label of ['Location', 'Level', 'Commitment']) {
        await scrollToText(page, label);
        await captureScreen(`profile-form/edit-${label.toLowerCase()}`);
      }
    },
  },
  {
    name: 'profile-form/edit-business',
    login: 'business',
    async run({ page, openPath, captureScreen }) {
      await openPath('/profile/edit');
      await scrollToText(page, 'Location');
      await captureScreen('profile-form/exact-location');
      await page.route(/\/api$/, (route) => route.abort());
      await pressButton(page, 'Save');
      await waitForText(page, "Can't reach Earshot");
      await scrollToText(page, 'Opening hours');
      await captureScreen('profile-form/save-failed');
      await openPath('/profile/new');
      await waitForText(page, 'Profile limit reached');
      await captureScreen('profile-form/limit-reached');
    },
  },
] satisfies Scenario[];
