import type { Page } from 'playwright-core';
import { getSeedId } from '../../seed/seedId';
import {
  abortFirestore,
  chooseOption,
  pressButton,
  scrollToText,
  stallFirestore,
  waitForText,
} from '../pageActions';
import type { Scenario } from '../scenario';

const LOADED_POSTS_PATTERN = /^\d+ posts?$|^No active posts/;
const LONG_PRESS_MS = 900;
const OTHER_SEGMENTS = ['Expired', 'Drafts', 'Interested'];

function getProfilePath(handle: string): string {
  return `/profile/${getSeedId(handle)}`;
}

async function openSegment(page: Page, name: string): Promise<void> {
  await chooseOption(page, 'tab', name);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

export default [
  {
    name: 'profiles/view',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      for (const [screenName, handle] of Object.entries({
        connected: 'lia_sax',
        'request-received': 'helena_canta',
        'request-sent': 'garoa_azul',
        'own-school': 'compasso',
        studio: 'estudio_aurora',
        luthier: 'oficina_do_tom',
        shop: 'loja_aurora',
        venue: 'bar_do_beco',
        band: 'mare_alta',
      })) {
        await openPath(getProfilePath(handle));
        await waitForText(page, LOADED_POSTS_PATTERN);
        await captureScreen(`profiles/${screenName}`, { isMainScreen: screenName === 'band' });
      }
      await scrollToText(page, 'Listen');
      await captureScreen('profiles/timeline');
      await pressButton(page, 'More options');
      await captureScreen('profiles/menu');
      await openPath(getProfilePath('zeca_trovao'));
      await waitForText(page, 'Profile not found');
      await captureScreen('profiles/not-found');
    },
  },
  {
    name: 'profiles/me',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/me');
      await waitForText(page, 'Piano lessons');
      await captureScreen('profiles/me', { isMainScreen: true });
      for (const segment of OTHER_SEGMENTS) {
        await openSegment(page, segment);
        await captureScreen(`profiles/me-${segment.toLowerCase()}`);
      }
      await page.getByRole('tab', { name: 'Me', exact: true }).click({ delay: LONG_PRESS_MS });
      await captureScreen('profiles/switcher');

      await stallFirestore(page);
      await openPath(getProfilePath('mare_alta'));
      await page.getByRole('button', { name: 'Back' }).waitFor();
      await captureScreen('profiles/loading');
      await abortFirestore(page);
      await openPath(getProfilePath('mare_alta'));
      await waitForText(page, 'Retry');
      await captureScreen('profiles/error');
      await openPath('/me');
      await waitForText(page, 'Offline');
      await captureScreen('profiles/me-offline');
    },
  },
  {
    name: 'profiles/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/me');
      await waitForText(page, 'No active posts');
      await captureScreen('profiles/me-empty');
      for (const segment of OTHER_SEGMENTS) {
        await openSegment(page, segment);
        await captureScreen(`profiles/me-empty-${segment.toLowerCase()}`);
      }
    },
  },
  {
    name: 'profiles/portuguese',
    login: 'business',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/me');
      await waitForText(page, 'Promoção');
      await captureScreen('profiles/me-portuguese', { isMainScreen: true });
      await pressButton(page, /^Trocar/);
      await pressButton(page, 'Adicionar perfil');
      await captureScreen('profiles/switcher-at-limit');
    },
  },
  {
    name: 'profiles/long-text',
    login: 'longText',
    async run({ page, openPath, captureScreen }) {
      await openPath(getProfilePath('orquestra_mambembe_w'));
      await waitForText(page, LOADED_POSTS_PATTERN);
      await captureScreen('profiles/long-text', { isMainScreen: true });
    },
  },
] satisfies Scenario[];
