import { renderApp, restartApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { pressControl } from '@test/app/interactions';
import { createModeratorProfile, decideTestReport, enqueueTestReport } from '@test/app/moderation';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';

describe('the author of hidden content', () => {
  let post;

  beforeEach(async () => {
    const [moderator, author] = await Promise.all([createModeratorProfile(), createTestProfile()]);
    post = await publishTestPost(author, { title: 'Cheap amp' });
    const report = await enqueueTestReport(moderator, 'post', post);
    await renderApp({ account: author.account, url: '/map' });
    await decideTestReport(moderator, report, 'hide');
  });

  it('sees a banner on the current screen', async () => {
    expect(
      await screen.findByRole('alert', { name: 'A moderator hid your post' }),
    ).toBeOnTheScreen();
  });

  it('can view what was hidden', async () => {
    await pressControl('View');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it('sees no banner after viewing it, also after a restart', async () => {
    await pressControl('View');
    await screen.findByText(post.title);

    await restartApp({ url: '/notifications' });

    await screen.findByRole('button', { name: 'Hidden content' });
    expect(screen.queryByText('A moderator hid your post')).not.toBeOnTheScreen();
  });
});
