import { MINUTE_MS } from '@domain/time';
import { getSeedId } from '../../seed/seedId';
import { captureScreen as capturePage, PHONE_VIEWPORT } from '../captureScreen';
import {
  abortFirestore,
  interceptCallable,
  pressButton,
  sendMessage,
  stallFirestore,
  waitForCachedText,
  waitForText,
} from '../pageActions';
import type { Scenario } from '../scenario';

const LONG_PRESS = { delay: 900 };

function getChatPath(handle: string): string {
  return `/chat/${getSeedId(handle)}`;
}

/** Opens `path`, waits for `text` and captures the screen. */
function createStaticScenario(
  name: string,
  {
    path,
    text,
    isMainScreen,
    ...options
  }: Pick<Scenario, 'login' | 'language'> & {
    path: string;
    text: string | RegExp;
    isMainScreen?: boolean;
  },
): Scenario {
  return {
    name,
    login: 'nina',
    ...options,
    async run({ page, openPath, captureScreen }) {
      // Keeps the demo data's unread messages for the other scenarios.
      await interceptCallable(page, 'markConversationRead');
      await openPath(path);
      await waitForText(page, text);
      await captureScreen(name, { isMainScreen });
    },
  };
}

export default [
  createStaticScenario('chat/list', { path: '/chats', text: 'Maré Alta', isMainScreen: true }),
  createStaticScenario('chat/list-empty', {
    login: 'newcomer',
    path: '/chats',
    text: 'No chats yet',
  }),
  createStaticScenario('chat/list-long-text', {
    login: 'longText',
    language: 'pt-BR',
    path: '/chats',
    text: /^Orquestra/,
    isMainScreen: true,
  }),
  createStaticScenario('chat/conversation', {
    path: getChatPath('mare_alta'),
    text: 'About this post',
    isMainScreen: true,
  }),
  createStaticScenario('chat/long-text', {
    login: 'longText',
    language: 'pt-BR',
    path: getChatPath('orquestra_mambembe_w'),
    text: /^\d+:\d\d/,
    isMainScreen: true,
  }),
  createStaticScenario('chat/new-from-post', {
    login: 'bob',
    path: `${getChatPath('estudio_aurora')}?postId=${getSeedId('rehearsal-room')}`,
    text: 'About this post',
    isMainScreen: true,
  }),
  createStaticScenario('chat/deleted-profile', {
    path: getChatPath('caio_menezes'),
    text: 'Deleted profile',
  }),
  createStaticScenario('chat/blocked', {
    path: getChatPath('zeca_trovao'),
    text: 'You blocked it',
  }),
  createStaticScenario('chat/cannot-message', {
    path: getChatPath('trio_lumen'),
    text: "Can't message this profile",
  }),
  createStaticScenario('chat/empty', {
    login: 'newcomer',
    path: getChatPath('bob_drums'),
    text: 'Say hello',
  }),
  createStaticScenario('chat/suspended', {
    login: 'suspended',
    path: getChatPath('rafa_batera'),
    text: 'Deposit first',
  }),
  {
    name: 'chat/two-accounts',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath(getChatPath('bob_drums'));
      const browser = page.context().browser();
      if (!browser) throw new Error('page has no browser');
      const bobPage = await browser.newPage({
        viewport: PHONE_VIEWPORT,
        timezoneId: 'America/Sao_Paulo',
      });
      await bobPage.goto(new URL(`${getChatPath('nina_keys')}?login=bob`, page.url()).href);

      await sendMessage(page, 'Free on Thursday? The charts are at https://example.com/charts');
      await waitForText(bobPage, 'Free on Thursday?');
      await sendMessage(bobPage, 'I am! Brushes or sticks?');
      await waitForText(page, 'Brushes or sticks?');
      await sendMessage(page, 'Brushes. It’s a small room.');
      await waitForText(page, '· Read');
      await captureScreen('chat/two-accounts-nina');
      await capturePage(browser, bobPage, 'chat/two-accounts-bob');
      await bobPage.close();
    },
  },
  {
    name: 'chat/sending',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      const details = { code: 'RATE_LIMITED', retryAt: Date.now() + 12 * MINUTE_MS };
      const json = { error: { status: 'RESOURCE_EXHAUSTED', details } };
      await interceptCallable(page, 'sendMessage', (route) => route.fulfill({ status: 429, json }));
      await openPath(getChatPath('estudio_aurora'));
      await waitForText(page, 'Tuesday at 7 then');
      await sendMessage(page, 'Could we start half an hour earlier?');
      await waitForText(page, 'Not sent');
      await captureScreen('chat/failed', { isMainScreen: true });

      await interceptCallable(page, 'sendMessage');
      await pressButton(page, 'Retry');
      await captureScreen('chat/sending');
    },
  },
  {
    name: 'chat/menus',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath(getChatPath('estudio_aurora'));
      await page.getByText('I have Tuesday at 7').click(LONG_PRESS);
      await captureScreen('chat/message-menu');
      await page.keyboard.press('Escape');
      await pressButton(page, 'More options');
      await captureScreen('chat/conversation-menu');
    },
  },
  {
    name: 'chat/loading',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      await page.getByRole('tab', { name: 'Chats' }).waitFor();
      await stallFirestore(page);
      await page.getByRole('tab', { name: 'Chats' }).click();
      await captureScreen('chat/list-loading');
      await openPath(getChatPath('estudio_aurora'));
      await waitForText(page, 'Chatting as');
      await captureScreen('chat/loading');
    },
  },
  {
    name: 'chat/offline',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/chats');
      await pressButton(page, /^Estúdio Aurora/);
      await waitForText(page, 'I have Tuesday at 7');
      await captureScreen('chat/several-days');
      await waitForCachedText(page, 'I have Tuesday at 7');

      await abortFirestore(page);
      await openPath('/chats');
      await waitForText(page, 'Offline');
      await captureScreen('chat/list-offline');
      await pressButton(page, /^Estúdio Aurora/);
      await page.getByRole('textbox', { name: 'Message' }).fill('Running ten minutes late');
      await captureScreen('chat/offline');
      await pressButton(page, 'Back');
      await pressButton(page, /^Oficina do Tom/);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('chat/error');
    },
  },
] satisfies Scenario[];
