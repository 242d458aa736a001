import { getSeedId } from '../../seed/seedId';
import { pressButton, scrollByDistance, stallFirestore, waitForText } from '../pageActions';
import type { Scenario } from '../scenario';

const ROW_PATTERN = /sent you a message|posted near you|enviou uma mensagem/;

export default [
  {
    name: 'notifications/list',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/notifications?alerts=granted');
      await waitForText(page, ROW_PATTERN);
      await captureScreen('notifications/list', { isMainScreen: true });
      await scrollByDistance(page, 1100);
      await captureScreen('notifications/older');
      await scrollByDistance(page, -5000);
      await page.context().setOffline(true);
      await waitForText(page, 'Offline');
      await captureScreen('notifications/offline');
    },
  },
  {
    name: 'notifications/permission',
    login: 'nina',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/notifications?alerts=denied');
      await waitForText(page, ROW_PATTERN);
      await captureScreen('notifications/permission-request');
      await pressButton(page, 'Ativar alertas');
      await waitForText(page, 'estão desativados');
      await captureScreen('notifications/permission-refused');
    },
  },
  {
    name: 'notifications/long-text',
    login: 'longText',
    async run({ page, openPath, captureScreen }) {
      await openPath('/notifications?alerts=granted');
      await waitForText(page, ROW_PATTERN);
      await captureScreen('notifications/long-text');
    },
  },
  {
    name: 'notifications/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/notifications');
      await waitForText(page, 'No notifications yet');
      await captureScreen('notifications/empty');
    },
  },
  {
    name: 'notifications/loading',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/chats?alerts=granted');
      await waitForText(page, 'No chats yet');
      await stallFirestore(page);
      await pressButton(page, 'Notifications');
      await captureScreen('notifications/skeleton');
      await page.context().setOffline(true);
      await waitForText(page, "Couldn't load this");
      await captureScreen('notifications/error');
    },
  },
  {
    name: 'notifications/settings',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/settings/notifications?alerts=granted');
      await waitForText(page, 'Alert radius');
      await captureScreen('notifications/settings', { isMainScreen: true });
    },
  },
  {
    name: 'notifications/alert',
    login: 'band',
    async run({ page, openPath, captureScreen }) {
      await openPath('/notifications?alerts=granted');
      await waitForText(page, 'Mark all as read');
      const senderPage = await page.context().browser()?.newPage();
      if (!senderPage) throw new Error('page.context() has no browser');
      const text = 'Is there a drum kit at the venue?';
      await senderPage.goto(
        new URL(`/post/${getSeedId('live-at-porao')}?login=bob`, page.url()).href,
      );
      await senderPage.getByRole('textbox').fill(text);
      await pressButton(senderPage, 'Send');
      await page.locator('.alert-banner').waitFor();
      await captureScreen('notifications/alert');

      await senderPage.getByRole('button', { name: 'Delete comment' }).last().click();
      await pressButton(senderPage, 'Delete');
      await senderPage.getByText(text).waitFor({ state: 'hidden' });
      await senderPage.close();
      await page.reload();
      await waitForText(page, 'This comment is no longer available.');
      await captureScreen('notifications/target-gone');
    },
  },
] satisfies Scenario[];
