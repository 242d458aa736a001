import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@domain/time';
import { fetchStoredMessages, sendTypedMessage } from '@test/app/chat';
import { chooseDateTime } from '@test/app/chooseDateTime';
import { submitTestPost } from '@test/app/composer';
import { fillField, pressControl } from '@test/app/interactions';
import { createNeighbor } from '@test/app/mapFixtures';
import { switchToProfile } from '@test/app/profileInteractions';
import { createTestProfile } from '@test/support/accounts';
import { sendTestMessage } from '@test/support/actions';

async function publishGig(bar) {
  await pressControl('New post');
  await pressControl('Gig or event', 'radio');
  await fillField('Title', 'Samba night');
  await pressControl('Choose a date');
  await chooseDateTime(Date.now() + 3 * DAY_MS);
  return submitTestPost(bar, `Publish as ${bar.name}`);
}

async function publishDiscount(studio) {
  await pressControl('New post');
  await pressControl('Promotion', 'radio');
  await fillField('Title', 'Weekday rehearsals');
  await fillField('Price', '100');
  await fillField('Discount', '20');
  return submitTestPost(studio, `Publish as ${studio.name}`);
}

async function answerEnquiry(enquirer, post, text) {
  await pressControl(new RegExp(`^${enquirer.name}, 1 unread`));
  await screen.findByRole('button', { name: `About this post, ${post.title}` });
  await sendTypedMessage(text);
  await screen.findByText(/· Sent$/);
  await pressControl('Back');
}

it('lets an owner post as a bar and as a studio, and answer each enquiry as the right one', async () => {
  const studio = await createTestProfile({ type: 'studio', name: 'Estúdio Aurora' });
  const { account } = studio;
  const [bar, singer, drummer] = await Promise.all([
    createNeighbor(studio, 1, { account, type: 'venue', name: 'Bar do Beco' }),
    createNeighbor(studio, 2, { name: 'Helena Quadros' }),
    createNeighbor(studio, 3, { name: 'Bob Reis' }),
  ]);
  await renderApp({ account });

  await pressControl('Feed', 'tab');
  const gig = await publishGig(bar);
  await pressControl('Back');
  await switchToProfile(studio);
  const discount = await publishDiscount(studio);
  await pressControl('Back');

  await sendTestMessage(singer, bar, 'Can I sit in?', gig.id);
  await screen.findByHintText('Another of your profiles has unread messages');
  await sendTestMessage(drummer, studio, 'Is Tuesday free?', discount.id);

  await pressControl('Chats', 'tab');
  await answerEnquiry(drummer, discount, 'Yes, from two.');
  await pressControl('Switch to Bar do Beco, 1 unread message');
  await answerEnquiry(singer, gig, 'Come for the second set.');

  expect(await fetchStoredMessages(studio, drummer)).toMatchObject([
    { senderProfileId: drummer.id },
    { senderProfileId: studio.id, text: 'Yes, from two.' },
  ]);
  expect(await fetchStoredMessages(bar, singer)).toMatchObject([
    { senderProfileId: singer.id },
    { senderProfileId: bar.id, text: 'Come for the second set.' },
  ]);
});
