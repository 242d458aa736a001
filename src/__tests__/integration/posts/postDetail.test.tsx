import { renderApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { getInterestId } from '@domain/post';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { pressControl } from '@test/app/interactions';
import { dropNextRequest, setNetworkConnected } from '@test/app/network';
import { createPostFixture, renderPost } from '@test/app/postDetail';
import { blockTestProfile } from '@test/support/actions';

const VIDEO_ID = 'aB3_dE-6gH8';

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

describe('the post', () => {
  it('opens from the Feed without the network', async () => {
    const { visitor, post } = await createPostFixture();
    await renderApp({ account: visitor.account, url: '/feed' });
    const cardTitle = await screen.findByText(post.title);
    setNetworkConnected(false);

    fireEvent.press(cardTitle);

    expect(await screen.findByText('Service · 7 days left')).toBeOnTheScreen();
  });

  it("shows an event's date in its own time zone", async () => {
    const { visitor, post } = await createPostFixture({
      category: 'gig_event',
      eventAt: Date.parse('2099-01-15T21:00:00+09:00'),
      eventTimeZone: 'Asia/Tokyo',
    });

    await renderPost(visitor, post);

    expect(screen.getByText('Jan 15, 2099 · 9:00 PM')).toBeOnTheScreen();
  });

  it('becomes not found when its author deletes it', async () => {
    const { author, visitor, post } = await createPostFixture();
    await renderPost(visitor, post);

    await author.api.deletePost({ profileId: author.id, postId: post.id });

    expect(await screen.findByText('Post not found')).toBeOnTheScreen();
  });

  it('is not found by a profile that its author has blocked', async () => {
    const { author, visitor, post } = await createPostFixture();
    await blockTestProfile(author, visitor);

    await renderApp({ account: visitor.account, url: `/post/${post.id}` });

    expect(await screen.findByText('Post not found')).toBeOnTheScreen();
  });

  it.each([
    ['/post/not-an-id', 'Post not found'],
    ['/video/not-an-id', 'Video unavailable'],
  ])('answers the malformed link %s with "%s"', async (url, expected) => {
    const { visitor } = await createPostFixture();

    await renderApp({ account: visitor.account, url });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('is shared with its link', async () => {
    const { visitor, post } = await createPostFixture();
    await renderPost(visitor, post);

    await pressControl('Share');

    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining(`/post/${post.id}`),
    });
  });

  it('starts a conversation about itself', async () => {
    const { visitor, post } = await createPostFixture();
    await renderPost(visitor, post);

    await pressControl('Message');

    expect(await screen.findByText('About this post')).toBeOnTheScreen();
  });

  it('is reported from its menu', async () => {
    const { visitor, post } = await createPostFixture();
    await renderPost(visitor, post);

    await pressControl('More options');
    await pressControl('Report');

    expect(await screen.findByRole('heading', { name: 'Report post' })).toBeOnTheScreen();
  });

  it('opens a link in its text', async () => {
    const { visitor, post } = await createPostFixture({ body: 'Charts at example.com/set.' });
    await renderPost(visitor, post);

    await pressControl('example.com/set', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/set');
  });

  it('offers a suspended reader no way to respond', async () => {
    const { visitor, post } = await createPostFixture();
    await updateStoredDocument(`accounts/${visitor.account.uid}`, { status: 'suspended' });

    await renderPost(visitor, post);

    expect(screen.getByRole('button', { name: 'Interested' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
    expect(screen.queryByLabelText('Comment as Nina Costa')).not.toBeOnTheScreen();
  });
});

describe('Interested', () => {
  it.each([
    [3, true],
    [4, false],
  ])('after %i rapid taps is saved as %s', async (tapCount, expected) => {
    const { visitor, post } = await createPostFixture();
    const { api } = await renderApp({ account: visitor.account, url: `/post/${post.id}` });
    const setInterest = jest.spyOn(api, 'setInterest');
    const button = await screen.findByRole('button', { name: 'Interested' });

    for (let count = 0; count < tapCount; count++) fireEvent.press(button);
    await waitFor(() => expect(setInterest).toHaveBeenCalledTimes(tapCount));
    await setInterest.mock.results.at(-1).value;

    const interest = await readStoredDocument(`interests/${getInterestId(post.id, visitor.id)}`);
    expect(interest !== undefined).toBe(expected);
    expect(
      screen.getByRole('button', { name: 'Interested', selected: expected }),
    ).toBeOnTheScreen();
  });

  it('shows before the server answers', async () => {
    const { visitor, post } = await createPostFixture();
    const { api } = await renderApp({ account: visitor.account, url: `/post/${post.id}` });
    jest.spyOn(api, 'setInterest').mockReturnValue(new Promise(() => {}));

    await pressControl('Interested');

    expect(
      await screen.findByRole('button', { name: 'Interested', selected: true }),
    ).toBeOnTheScreen();
  });

  it('rolls back with a message when the request fails', async () => {
    const { visitor, post } = await createPostFixture();
    await renderPost(visitor, post);
    dropNextRequest('setInterest', 'request');

    await pressControl('Interested');

    await screen.findByText(/^Can't reach Earshot/);
    expect(
      await screen.findByRole('button', { name: 'Interested', selected: false }),
    ).toBeOnTheScreen();
  });
});

describe('WhatsApp', () => {
  it("opens with the author's number", async () => {
    const { visitor, post } = await createPostFixture({ showWhatsapp: true });
    await renderPost(visitor, post);

    await pressControl('WhatsApp');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    expect(Linking.openURL.mock.lastCall[0]).toContain('whatsapp://send?phone=5511961234567&');
  });

  it('says when it is not installed', async () => {
    const { visitor, post } = await createPostFixture({ showWhatsapp: true });
    await renderPost(visitor, post);
    Linking.openURL.mockRejectedValue(new Error('No app handles the URL'));

    await pressControl('WhatsApp');

    expect(await screen.findByText('WhatsApp not installed')).toBeOnTheScreen();
  });
});

describe('photos and videos', () => {
  async function openPlayer() {
    const { visitor, post } = await createPostFixture({ youtubeLinks: [`youtu.be/${VIDEO_ID}`] });
    await renderPost(visitor, post);
    await pressControl('Play video 1 of 1');
    return screen.findByTestId('web-view');
  }

  it('opens a photo full screen', async () => {
    const { visitor, post } = await createPostFixture({
      photos: ['file:///1.jpg', 'file:///2.jpg'],
    });
    await renderPost(visitor, post);

    await pressControl('Open photo 1 of 2');

    expect(await screen.findByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  it("embeds the video with the app's id as its referrer", async () => {
    const webView = await openPlayer();

    expect(webView.props.source).toEqual({
      html: expect.stringContaining(`videoId: '${VIDEO_ID}'`),
      baseUrl: 'https://app.earshot.mobile/',
    });
  });

  it("opens the player's own links outside the app", async () => {
    const webView = await openPlayer();
    const url = 'https://www.youtube.com/@channel';

    const isLoadedInPlayer = webView.props.onShouldStartLoadWithRequest({ url, isTopFrame: true });

    expect(isLoadedInPlayer).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  it('offers YouTube for a video that is unavailable', async () => {
    fireEvent(await openPlayer(), 'message', { nativeEvent: { data: 'unavailable' } });
    await screen.findByText('Video unavailable');

    await pressControl('Open in YouTube');

    expect(Linking.openURL).toHaveBeenCalledWith(`https://www.youtube.com/watch?v=${VIDEO_ID}`);
  });
});
