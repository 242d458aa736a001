import type { Page } from 'playwright-core';
import { DAY_MS } from '@domain/time';
import { getSeedId } from '../../seed/seedId';
import { pressButton, scrollByDistance, waitForText } from '../pageActions';
import type { CaptureOptions, Scenario } from '../scenario';

type PostScenario = Pick<Scenario, 'login' | 'language'> &
  CaptureOptions & {
    name: string;
    path: string;
    /** Text that shows once the screen has loaded. */
    loadedText: string;
    prepare?: (page: Page) => Promise<void>;
  };

function getPostPath(slug: string, suffix = ''): string {
  return `/post/${getSeedId(slug)}${suffix}`;
}

async function sendComment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Send');
}

async function scrollToEnd(page: Page): Promise<void> {
  await scrollByDistance(page, 10_000);
}

const PROMOTION = { path: getPostPath('rehearsal-room'), loadedText: 'Bob Reis' };
const SEEKING = { path: getPostPath('bassist-friday'), loadedText: 'I teach until six' };
const VIDEO_PATH = '/video/aB3_dE-6gH8';

const SCENARIOS: PostScenario[] = [
  { name: 'visitor', ...PROMOTION, isMainScreen: true },
  { name: 'portuguese', ...PROMOTION, language: 'pt-BR', isMainScreen: true },
  { name: 'no-photos', ...SEEKING },
  { name: 'gig', path: getPostPath('jazz-jam'), loadedText: '4 comments' },
  {
    name: 'past-gig',
    path: getPostPath('jazz-jam'),
    loadedText: '4 comments',
    async prepare(page) {
      await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
      await page.reload();
      await page.getByText('Ended').waitFor();
    },
  },
  {
    name: 'author-portuguese',
    path: getPostPath('nina-singer'),
    loadedText: 'Quem combina',
    language: 'pt-BR',
  },
  { name: 'videos', path: getPostPath('jazz-drummer'), loadedText: '1 comment' },
  {
    name: 'author',
    path: getPostPath('nina-singer'),
    loadedText: 'Matches',
    prepare: scrollToEnd,
    isMainScreen: true,
  },
  {
    name: 'sibling',
    path: getPostPath('lumen-thursday'),
    loadedText: 'No comments yet',
    prepare: scrollToEnd,
  },
  { name: 'expired', path: getPostPath('nina-expired'), loadedText: 'Expired' },
  { name: 'filled', path: getPostPath('nina-filled'), loadedText: 'Filled', login: 'bob' },
  {
    name: 'hidden',
    path: getPostPath('suspended-post'),
    loadedText: 'No comments.',
    login: 'suspended',
  },
  { name: 'not-found', path: getPostPath('suspended-post'), loadedText: 'Post not found' },
  {
    name: 'long-text',
    path: getPostPath('long-post'),
    loadedText: 'Renew',
    login: 'longText',
    isMainScreen: true,
  },
  {
    name: 'long-comments',
    path: getPostPath('long-post', `?commentId=${getSeedId('long-reply')}`),
    loadedText: 'Reply',
    login: 'longText',
  },
  {
    name: 'highlighted-comment',
    path: getPostPath('bassist-friday', `?commentId=${getSeedId('nina-mention')}`),
    loadedText: 'Lia Prado',
  },
  { name: 'interested', path: getPostPath('nina-singer', '/interested'), loadedText: 'Helena' },
  {
    name: 'interested-empty',
    path: getPostPath('nina-expired', '/interested'),
    loadedText: 'Nobody yet',
  },
  {
    name: 'matches',
    path: getPostPath('bassist-friday', '/matches'),
    loadedText: 'substitute',
    login: 'band',
    isMainScreen: true,
  },
  {
    name: 'matches-empty',
    path: getPostPath('piano-lessons', '/matches'),
    loadedText: 'Edit post',
  },
  { name: 'player', path: VIDEO_PATH, loadedText: 'Open in YouTube' },
  {
    name: 'video-unavailable',
    path: `${VIDEO_PATH}?video=unavailable`,
    loadedText: 'Video unavailable',
  },
  { name: 'photo', path: getPostPath('used-guitars', '/photos?index=2'), loadedText: '3 / 9' },
  {
    name: 'photo-zoomed',
    path: getPostPath('used-guitars', '/photos'),
    loadedText: '1 / 9',
    async prepare(page) {
      await pressButton(page, 'Next photo');
      await page.getByText('2 / 9').waitFor();
      await page.mouse.dblclick(195, 422, { delay: 40 });
      await page.getByText('2 / 9').waitFor({ state: 'hidden' });
    },
  },
  { name: 'menu', ...PROMOTION, prepare: (page) => pressButton(page, 'More options') },
  {
    name: 'renew',
    path: getPostPath('nina-expired'),
    loadedText: 'Expired',
    prepare: (page) => pressButton(page, 'Renew'),
  },
  {
    name: 'whatsapp-missing',
    ...SEEKING,
    async prepare(page) {
      await pressButton(page, 'WhatsApp');
      await page.getByText('WhatsApp not installed').waitFor();
    },
  },
  {
    name: 'reply-with-mention',
    ...PROMOTION,
    async prepare(page) {
      await pressButton(page, 'Reply to Lia Prado');
      await page.keyboard.type('Ask @bi');
      await page.getByText('@bia_baixo').waitFor({ state: 'attached' });
    },
  },
  {
    name: 'comment-failed',
    ...PROMOTION,
    async prepare(page) {
      await page.route(/\/api$/, (route) => route.abort());
      await sendComment(page, 'Is there a piano in the room?');
      await page.getByText('Not sent').waitFor();
    },
  },
  {
    name: 'comment-removed',
    path: getPostPath('nina-expired'),
    loadedText: 'Expired',
    async prepare(page) {
      await sendComment(page, 'Back next month');
      await pressButton(page, 'Reply to Nina Costa');
      await sendComment(page, 'Make that next week');
      const deleteButtons = page.getByRole('button', { name: 'Delete comment' });
      await deleteButtons.nth(1).waitFor();
      await deleteButtons.first().click();
      await pressButton(page, 'Delete');
      await page.getByText('Comment deleted').waitFor();
    },
  },
  {
    name: 'offline',
    ...PROMOTION,
    async prepare(page) {
      await page.context().setOffline(true);
      await page.getByRole('alert', { name: /^Offline/ }).waitFor();
    },
  },
];

function buildScenario({
  name,
  path,
  loadedText,
  prepare,
  isMainScreen,
  ...options
}: PostScenario): Scenario {
  return {
    name: `posts/${name}`,
    login: 'nina',
    ...options,
    async run({ page, openPath, captureScreen }) {
      await openPath(path);
      await waitForText(page, loadedText);
      await prepare?.(page);
      await captureScreen(`posts/${name}`, { isMainScreen });
    },
  };
}

const loadingScenario: Scenario = {
  name: 'posts/loading',
  login: 'nina',
  async run({ page, openPath, captureScreen }) {
    const postId = getSeedId('rehearsal-room');
    // A request that is neither continued nor aborted stays pending.
    await page.route(/google\.firestore/, async (route) => {
      if (!route.request().postData()?.includes(postId)) await route.continue();
    });
    await openPath(`/post/${postId}`);
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen('posts/skeleton');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen('posts/error');
  },
};

export default [...SCENARIOS.map(buildScenario), loadingScenario];
