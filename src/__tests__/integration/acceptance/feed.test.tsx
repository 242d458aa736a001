import { closeApp, renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { createViewerAndAuthor, expectRowTitles } from '@test/app/feed';
import { fillField, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { publishTestPost } from '@test/support/actions';

describe('acceptance 11: the Feed while offline', () => {
  async function restartOfflineAfterLoadingFeed() {
    const { viewer, author } = await createViewerAndAuthor();
    await publishTestPost(author, { title: 'Post cached' });
    await renderApp({ account: viewer.account, url: '/feed' });
    await expectRowTitles(['Post cached']);
    await closeApp();
    setNetworkConnected(false);
    await renderApp();
  }

  it('shows the cached posts with an Offline banner', async () => {
    await restartOfflineAfterLoadingFeed();

    await pressControl('Feed', 'tab');

    expect(await screen.findByRole('alert', { name: /^Offline/ })).toBeOnTheScreen();
    await expectRowTitles(['Post cached']);
  });

  it('disables the Publish button', async () => {
    await restartOfflineAfterLoadingFeed();
    await pressControl('Feed', 'tab');
    await screen.findByRole('alert', { name: /^Offline/ });

    await pressControl('New post');
    await fillField('Title', 'Piano lessons');

    expect(screen.getByRole('button', { name: /^Publish/ })).toBeDisabled();
  });
});
