// The three main journeys, each from Welcome with a new account, only by tapping and typing.
import '../../server/connectAdminToEmulators';
import type { Page } from 'playwright-core';
import { createSeedApi } from '../../seed/seedApi';
import { getSeedId } from '../../seed/seedId';
import { collections } from '@functions/core/collections';
import {
  chooseOption,
  fillField,
  pressButton,
  sendMessage,
  signUp,
  waitForText,
} from '../pageActions';
import type { Scenario } from '../scenario';

const FRIDAY_INDEX = 5;

async function fillProfile(page: Page, typeLabel: string, name: string): Promise<void> {
  await pressButton(page, typeLabel);
  await fillField(page, 'Display name', name);
  await fillField(page, 'Handle', `new_${Date.now().toString(36)}`);
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Hide me from the map');
}

async function startPost(page: Page, title: string): Promise<void> {
  await chooseOption(page, 'tab', 'Feed');
  await pressButton(page, 'New post');
  await fillField(page, 'Title', title);
}

async function chooseNextFriday(page: Page): Promise<void> {
  const date = new Date();
  do date.setUTCDate(date.getUTCDate() + 1);
  while (date.getUTCDay() !== FRIDAY_INDEX);
  await pressButton(page, /Choose a date$/);
  await fillField(page, 'Date and time', `${date.toISOString().split('T')[0]}T21:00`);
  await pressButton(page, 'Done');
}

/** Returns the id of the post, whose screen is then open. */
async function publishPost(page: Page): Promise<string> {
  await pressButton(page, /^Publish as/);
  await page.waitForURL(/\/post\//);
  return new URL(page.url()).pathname.replace('/post/', '');
}

async function deliverMessage(page: Page, text: string): Promise<void> {
  await sendMessage(page, text);
  await waitForText(page, /· Sent$/);
}

/** Writes to the author of `postId` as the demo profile `handle`. */
async function sendEnquiry(handle: string, postId: string, text: string): Promise<void> {
  const post = await collections.posts.doc(postId).get();
  await createSeedApi(handle, Date.now()).sendMessage({
    profileId: getSeedId(handle),
    otherProfileId: post.get('profileId'),
    messageId: getSeedId(`enquiry/${postId}`),
    originPostId: postId,
    text,
  });
}

export default [
  {
    name: 'journeys/drummer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/');
      await pressButton(page, 'Create account');
      await signUp(page);
      await fillProfile(page, 'Musician', 'Rafa Lima');
      await chooseOption(page, 'checkbox', 'Drums');
      await chooseOption(page, 'checkbox', 'Jazz');
      await captureScreen('journeys/drummer-1-profile');
      await pressButton(page, 'Create profile');
      await waitForText(page, /\d\+? nearby/);
      await captureScreen('journeys/drummer-2-map');

      await chooseOption(page, 'tab', 'Feed');
      await chooseOption(page, 'radio', 'For me');
      await waitForText(page, 'Jazz quartet needs a drummer');
      await captureScreen('journeys/drummer-3-for-me');
      await pressButton(page, /^Jazz quartet needs a drummer/);
      await captureScreen('journeys/drummer-4-post');
      await pressButton(page, /^Quarteto Garoa Azul, Band/);
      await waitForText(page, /^Active this/);
      await captureScreen('journeys/drummer-5-band');
      await pressButton(page, /^Play video 1/);
      await captureScreen('journeys/drummer-6-video');

      await pressButton(page, 'Back');
      await pressButton(page, 'Message');
      await deliverMessage(
        page,
        'Hi! I just moved here and I play jazz drums. Can I come on Tuesday?',
      );
      await captureScreen('journeys/drummer-7-message');
    },
  },
  {
    name: 'journeys/band',
    async run({ page, openPath, captureScreen }) {
      await openPath('/');
      await pressButton(page, 'Create account');
      await signUp(page);
      await fillProfile(page, 'Band', 'Vento Sul');
      await pressButton(page, 'Create profile');

      await startPost(page, 'Substitute bassist for Friday');
      await captureScreen('journeys/band-1-composer');
      await chooseOption(page, 'checkbox', 'Bass');
      await chooseOption(page, 'radio', 'One-off');
      await chooseNextFriday(page);
      await captureScreen('journeys/band-2-date');
      await publishPost(page);
      await captureScreen('journeys/band-3-published');

      await pressButton(page, /^Matches/);
      await waitForText(page, 'free that day');
      await captureScreen('journeys/band-4-matches');
      await pressButton(page, 'Message Otávio Brandt');
      await deliverMessage(page, 'Can you play two sets with us on Friday?');
      await captureScreen('journeys/band-5-message');

      await pressButton(page, /^About this post/);
      await pressButton(page, 'Mark as filled');
      await waitForText(page, 'Reopen');
      await captureScreen('journeys/band-6-filled');
    },
  },
  {
    name: 'journeys/owner',
    async run({ page, openPath, captureScreen }) {
      await openPath('/');
      await pressButton(page, 'Create account');
      await signUp(page);
      await fillProfile(page, 'Bar or venue', 'Bar da Ladeira');
      await pressButton(page, 'Create profile');
      await startPost(page, 'Samba night on the terrace');
      await chooseNextFriday(page);
      const gigId = await publishPost(page);
      await captureScreen('journeys/owner-1-gig');

      await pressButton(page, 'Back');
      await chooseOption(page, 'tab', 'Me');
      await captureScreen('journeys/owner-2-me');
      await pressButton(page, 'Switch profile');
      await pressButton(page, 'Add profile');
      await fillProfile(page, 'Studio', 'Estúdio Ladeira');
      await pressButton(page, 'Create profile');
      await startPost(page, 'Weekday rehearsals');
      await chooseOption(page, 'radio', 'Promotion');
      await fillField(page, 'Price', '100');
      await fillField(page, 'Discount', '20');
      await chooseOption(page, 'radio', 'per hour');
      await captureScreen('journeys/owner-3-discount');
      const discountId = await publishPost(page);
      await pressButton(page, 'Back');

      await sendEnquiry('caetano_trompete', gigId, 'Can I sit in on trumpet?');
      await captureScreen('journeys/owner-4-feed');
      await sendEnquiry('yumi_drums', discountId, 'Is the room free on Tuesday?');
      await chooseOption(page, 'tab', /^Chats/);
      await waitForText(page, 'Yumi Takeda');
      await captureScreen('journeys/owner-5-chats', { isMainScreen: true });
      await pressButton(page, /^Yumi Takeda/);
      await deliverMessage(page, 'Yes, from two o’clock.');
      await captureScreen('journeys/owner-6-studio-answer');

      await pressButton(page, 'Back');
      await pressButton(page, /^Switch to Bar da Ladeira/);
      await pressButton(page, /^Caetano Lisboa/);
      await deliverMessage(page, 'Of course. Come for the second set.');
      await captureScreen('journeys/owner-7-bar-answer');
    },
  },
] satisfies Scenario[];
