import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { fetchStoredMessages, sendTypedMessage } from '@test/app/chat';
import { chooseDateTime } from '@test/app/chooseDateTime';
import { fillField, pressControl } from '@test/app/interactions';
import { createNeighbor } from '@test/app/mapFixtures';
import { createTestProfile } from '@test/support/accounts';

const FRIDAY_INDEX = 5;
const TITLE = 'Substitute bassist for Friday';
const MESSAGE = 'Can you play two sets with us on Friday?';

function getNextFridayEvening() {
  const date = new Date();
  do date.setDate(date.getDate() + 1);
  while (date.getDay() !== FRIDAY_INDEX);
  return date.setHours(21, 0, 0, 0);
}

async function publishSubstitutePost() {
  await pressControl('Feed', 'tab');
  await pressControl('New post');
  await fillField('Title', TITLE);
  await pressControl('Bass', 'checkbox');
  await pressControl('One-off', 'radio');
  await pressControl('Choose a date');
  await chooseDateTime(getNextFridayEvening());
  await pressControl('Publish as Maré Alta');
}

it('lets a band post for a substitute, message a match and mark the post filled', async () => {
  const band = await createTestProfile({ type: 'band', name: 'Maré Alta' });
  const availability = { isSubstitute: true, availableDays: ['fri'] };
  const [bassist] = await Promise.all([
    createNeighbor(band, 4, { name: 'Otávio Brandt', instruments: ['bass'], ...availability }),
    createNeighbor(band, 2, { name: 'Yumi Takeda', instruments: ['drums'], ...availability }),
  ]);
  await renderApp({ account: band.account });

  await publishSubstitutePost();

  await pressControl('Matches');
  expect(
    await screen.findByText(/^Bass · \d km · available as a substitute · free that day$/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Yumi Takeda')).not.toBeOnTheScreen();

  await pressControl('Message Otávio Brandt');
  await screen.findByRole('button', { name: `About this post, ${TITLE}` });
  await sendTypedMessage(MESSAGE);
  await screen.findByText(/· Sent$/);
  expect(await fetchStoredMessages(band, bassist)).toMatchObject([{ text: MESSAGE }]);

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Mark as filled');
  await screen.findByRole('button', { name: 'Reopen' });
  await pressControl('Back');
  expect(await screen.findByText('No posts yet — create the first')).toBeOnTheScreen();
});
