import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@domain/time';
import { updateStoredDocument } from '@test/app/adminFirestore';
import {
  buildPostTitles,
  createViewerAndAuthor,
  expectRowTitles,
  scrollToListEnd,
  storeOlderPosts,
} from '@test/app/feed';
import { pressControl } from '@test/app/interactions';
import { blockTestProfile, publishTestPost, setTestInterest } from '@test/support/actions';

const PAST_DATE = new Date(Date.now() - HOUR_MS);
const INACTIVE_POSTS = [
  { label: 'Expired', fields: { status: 'expired', expiresAt: PAST_DATE } },
  { label: 'Expired', fields: { expiresAt: PAST_DATE } },
  { label: 'Filled', fields: { filledAt: PAST_DATE } },
  { label: 'Hidden', fields: { status: 'hidden' } },
  { label: 'Ended', fields: { eventAt: PAST_DATE } },
];

let viewer;
let author;
let post;

beforeEach(async () => {
  ({ viewer, author } = await createViewerAndAuthor());
  post = await publishTestPost(author, { title: 'Post 0' });
});

function storeInactivePosts() {
  return storeOlderPosts(post, INACTIVE_POSTS.length, (index) => INACTIVE_POSTS[index].fields);
}

describe("a profile's posts", () => {
  it('shows a visitor the active ones only', async () => {
    await storeInactivePosts();

    await renderApp({ account: viewer.account, url: `/profile/${author.id}` });

    await expectRowTitles(['Post 0']);
  });

  it('shows the owner why each inactive one is out of the feeds', async () => {
    await storeInactivePosts();
    await renderApp({ account: author.account, url: '/me' });

    await pressControl('Expired', 'tab');

    await expectRowTitles(buildPostTitles(6).slice(1));
    INACTIVE_POSTS.forEach(({ label }, index) => {
      expect(screen.getByLabelText(new RegExp(`^Post ${index + 1}, ${label}`))).toBeOnTheScreen();
    });
  });
});

describe('posts that I am interested in', () => {
  async function openInterestedPosts() {
    await renderApp({ account: viewer.account, url: '/me' });
    await pressControl('Interested', 'tab');
  }

  it('says that a post has been filled', async () => {
    await setTestInterest(viewer, post);
    await updateStoredDocument(`posts/${post.id}`, { filledAt: PAST_DATE });

    await openInterestedPosts();

    expect(await screen.findByRole('button', { name: /^Post 0, Filled/ })).toBeOnTheScreen();
  });

  it('omits a hidden post', async () => {
    const [hiddenPost] = await storeOlderPosts(post, 1);
    await setTestInterest(viewer, post);
    await setTestInterest(viewer, hiddenPost);
    await updateStoredDocument(`posts/${hiddenPost.id}`, { status: 'hidden' });

    await openInterestedPosts();

    await expectRowTitles(['Post 0']);
  });

  it('drops the posts of a profile when it is blocked', async () => {
    await setTestInterest(viewer, post);
    await openInterestedPosts();
    await expectRowTitles(['Post 0']);

    await blockTestProfile(viewer, author);

    await expectRowTitles([]);
  });

  it('pages from the latest interest to the earliest', async () => {
    const posts = [post, ...(await storeOlderPosts(post, 20))];
    for (const listedPost of posts.reverse()) await setTestInterest(viewer, listedPost);
    await openInterestedPosts();
    await expectRowTitles(buildPostTitles(20));

    scrollToListEnd();

    await expectRowTitles(buildPostTitles(21));
  });
});
