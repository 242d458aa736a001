import { addTestPhotos, buildTestPhotos, startTestPost, submitTestPost } from '@test/app/composer';
import { screen } from '@testing-library/react-native';
import { chooseDateTime } from '@test/app/chooseDateTime';
import { pressControl } from '@test/app/interactions';
import { readTestImage } from '@test/app/testImages';
import { DAY_MS } from '@domain/time';

describe('acceptance 5: of 10 selected photos, only 9 are accepted, with a notice', () => {
  it('says that the tenth photo was left out', async () => {
    await startTestPost();

    await addTestPhotos(buildTestPhotos(10));

    expect(screen.getByText('9 / 9')).toBeOnTheScreen();
    expect(
      screen.getByText('A post can have up to 9 photos, so the last one was left out.'),
    ).toBeOnTheScreen();
  });

  it('publishes the first nine in the selected order', async () => {
    const author = await startTestPost();
    await addTestPhotos(buildTestPhotos(10));

    const post = await submitTestPost(author);

    expect(post.photos.map(readTestImage)).toMatchObject(buildTestPhotos(9));
  });
});

// In this file because each platform has a picker of its own, and both presets run it.
it("publishes a gig at the date and time from the platform's picker", async () => {
  const eventAt = new Date(Date.now() + 3 * DAY_MS).setHours(21, 30, 0, 0);
  const author = await startTestPost({ category: 'gig_event' });
  await pressControl(/^Date and time/);
  await chooseDateTime(eventAt);

  const post = await submitTestPost(author);

  expect(post.eventAt.toMillis()).toBe(eventAt);
});
