import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { fetchStoredDocuments } from '@test/app/adminFirestore';
import { fetchStoredMessages, sendTypedMessage } from '@test/app/chat';
import { fillField, pressControl } from '@test/app/interactions';
import { chooseProfileCity, waitForMapTab } from '@test/app/profileInteractions';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';
import { createTestHandle, createTestId } from '@test/support/builders';

/** The form needs a real city. This one is far from the demo data and from every test area. */
const CITY = { name: 'Campo Grande', lat: -20.44, lng: -54.65 };
const VIDEO_ID = 'aB3dE5gH7jK';
const MESSAGE = 'I just moved here and I play jazz drums.';

async function createBandSeekingDrummer() {
  const band = await createTestProfile({
    point: CITY,
    type: 'band',
    name: 'Garoa Azul',
    genres: ['jazz'],
    youtubeLinks: [`youtu.be/${VIDEO_ID}`],
  });
  const post = await publishTestPost(band, {
    category: 'seeking_musician',
    // Emulators that stay running keep the posts of earlier runs in this city.
    title: `Quartet needs a drummer ${createTestId()}`,
    instruments: ['drums'],
    genres: ['jazz'],
  });
  return { band, post };
}

async function signUpFromWelcome() {
  await pressControl('Create account');
  await fillField('E-mail', `${createTestId()}@earshot.test`);
  await fillField('Password', 'long-enough');
  await pressControl('Create account');
  await pressControl(/accept the terms/, 'checkbox');
  await pressControl('Continue');
}

async function createDrummerProfile(handle) {
  await pressControl('Musician');
  await fillField('Display name', 'Rafa Lima');
  await fillField('Handle', handle);
  await chooseProfileCity(CITY.name);
  await pressControl('Drums', 'checkbox');
  await pressControl('Jazz', 'checkbox');
  await pressControl('Create profile');
  await waitForMapTab();
}

it('lets a drummer new in town find an active jazz band, hear it and write to it', async () => {
  const { band, post } = await createBandSeekingDrummer();
  const handle = createTestHandle();
  await renderApp();

  await signUpFromWelcome();
  await createDrummerProfile(handle);

  await pressControl('Feed', 'tab');
  await pressControl('For me', 'radio');
  await pressControl(post.title);
  await pressControl(/^Garoa Azul, Band/);
  expect(await screen.findByText('Active this week')).toBeOnTheScreen();

  await pressControl('Play video 1 of 1');
  expect((await screen.findByTestId('web-view')).props.source.html).toContain(VIDEO_ID);

  await pressControl('Back');
  await pressControl('Message');
  await sendTypedMessage(MESSAGE);
  await screen.findByText(/· Sent$/);
  const [drummer] = await fetchStoredDocuments('profiles', 'handle', handle);
  expect(await fetchStoredMessages(band, drummer)).toMatchObject([
    { senderProfileId: drummer.id, text: MESSAGE },
  ]);
});
