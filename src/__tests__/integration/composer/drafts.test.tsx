import { closeApp, renderApp, restartApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import {
  addTestPhotos,
  buildTestPhotos,
  listPhotoFiles,
  startTestPost,
  submitTestPost,
} from '@test/app/composer';
import { device } from '@test/app/device';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { readTestImage } from '@test/app/testImages';
import releasedDrafts from '@test/fixtures/postDrafts.v1.json';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';

async function openDraftList() {
  await pressControl(/^Me/, 'tab');
  await pressControl(/^Drafts/, 'tab');
}

/** Starts the app on a device that already holds `drafts` for the signed-in profile. */
async function renderWithStoredDrafts(drafts, url) {
  const { id: profileId, account } = await createTestProfile();
  await renderApp({ account, url: '/compose' });
  await closeApp();
  const json = JSON.stringify(drafts.map((draft) => ({ ...draft, profileId })));
  device.mmkvStores.app.set('postDrafts', json);
  await renderApp({ url });
}

it('publishes a draft with its photos after a restart', async () => {
  const author = await startTestPost();
  await addTestPhotos(buildTestPhotos(2));
  await restartApp({ url: '/compose' });
  await screen.findByText('Draft restored');

  const post = await submitTestPost(author);

  expect(post.title).toBe('Piano lessons');
  expect(post.photos.map(readTestImage)).toMatchObject(buildTestPhotos(2));
});

it('keeps a value that is not valid yet', async () => {
  await startTestPost();
  await fillField('Price', '12x de');

  await restartApp({ url: '/compose' });

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('12x de');
});

it('keeps the restored draft when the user starts a new one', async () => {
  await startTestPost();
  await restartApp({ url: '/compose' });
  await pressControl('Start new');
  await fillField('Title', 'Guitar lessons');
  await pressControl('Close');

  await openDraftList();

  expect(await screen.findByRole('button', { name: /^Piano lessons, Draft/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Guitar lessons, Draft/ })).toBeOnTheScreen();
});

it('keeps no draft of a form that was emptied', async () => {
  await startTestPost();
  await fillField('Title', '');
  await pressControl('Close');

  await openDraftList();

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

it('discards a draft from the list', async () => {
  await startTestPost();
  await pressControl('Close');
  await openDraftList();

  await pressControl('Discard draft, Piano lessons');
  await pressAlertButton('Discard');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

it('does not render the list beneath the composer for a keystroke', async () => {
  await startTestPost();
  await pressControl('Close');
  await openDraftList();
  await pressControl(/^Piano lessons, Draft/);

  await fillField('Title', 'Organ lessons');

  expect(screen.getByText('Piano lessons', { includeHiddenElements: true })).toBeOnTheScreen();
});

it("does not restore another profile's draft", async () => {
  const { account } = await startTestPost();
  await closeApp();
  const band = await createTestProfile({ account, name: 'Trio Lumen' });
  device.mmkvStores.app.set('activeProfileId', JSON.stringify(band.id));
  device.mmkvStores.app.delete('queryCache');

  await renderApp({ url: '/compose' });

  await screen.findByRole('button', { name: 'Publish as Trio Lumen' });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it("deletes the files of a deleted profile's draft", async () => {
  const author = await startTestPost();
  await addTestPhotos(buildTestPhotos(1));
  await createTestProfile({ account: author.account });

  await author.api.deleteProfile({ profileId: author.id });

  await waitFor(() => expect(listPhotoFiles()).toHaveLength(0));
});

it('restores an unsaved edit', async () => {
  const author = await createTestProfile();
  const url = `/compose?postId=${(await publishTestPost(author)).id}`;
  await renderApp({ account: author.account, url });
  await fillField('Title', 'Organ lessons');

  await restartApp({ url });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Organ lessons');
});

// Never change the fixture: installed apps hold this format. Add a file for a new one.
describe('the released format', () => {
  it.each(releasedDrafts)('opens $values.title', async ({ id, values, photos }) => {
    await renderWithStoredDrafts(releasedDrafts, `/compose?draftId=${id}`);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(values.title);
    expect(screen.getByText(`${photos.length} / 9`)).toBeOnTheScreen();
  });

  it('opens a draft that is stored beside an unreadable one', async () => {
    const [draft] = releasedDrafts;

    await renderWithStoredDrafts([{ values: 42 }, draft], `/compose?draftId=${draft.id}`);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(draft.values.title);
  });
});
