import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { createPostFixture, renderPost } from '@test/app/postDetail';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, setTestInterest } from '@test/support/actions';
import { moveNorth } from '@test/support/locations';

const SAMBA_BASS = { instruments: ['bass'], genres: ['samba'] };
const SEEKING_BASSIST = { ...SAMBA_BASS, category: 'seeking_musician', engagement: 'one_off' };

function createBassist(post, distanceKm, overrides) {
  return createTestProfile({
    ...SAMBA_BASS,
    point: moveNorth(post, distanceKm),
    name: 'Bia Lopes',
    ...overrides,
  });
}

describe('managing a post', () => {
  it('renews an expired post for the chosen duration', async () => {
    const { author, post } = await createPostFixture();
    await updateStoredDocument(`posts/${post.id}`, { status: 'expired', expiresAt: new Date(0) });
    await renderPost(author, post);

    await pressControl('Renew');
    await pressControl('15 days');

    expect(await screen.findByText('Service · 15 days left')).toBeOnTheScreen();
  });

  it('marks a seeking post as filled', async () => {
    const { author, post } = await createPostFixture(SEEKING_BASSIST);
    await renderPost(author, post);

    await pressControl('Mark as filled');

    expect(await screen.findByText('Filled')).toBeOnTheScreen();
  });

  it('shows an interested reader that the post is filled', async () => {
    const { author, visitor, post } = await createPostFixture(SEEKING_BASSIST);
    await setTestInterest(visitor, post);
    await renderPost(visitor, post);

    await author.api.setPostFilled({ profileId: author.id, postId: post.id, isFilled: true });

    expect(await screen.findByText('Filled')).toBeOnTheScreen();
  });

  it('deletes a post after a confirmation', async () => {
    const { author, post } = await createPostFixture();
    await renderPost(author, post);

    await pressControl('More options');
    await pressControl('Delete post');
    await pressAlertButton('Delete');

    await screen.findByText('Post deleted');
    expect(await readStoredDocument(`posts/${post.id}`)).toMatchObject({ status: 'deleted' });
  });

  it('discards the unsaved edit of a deleted post', async () => {
    const { author, post } = await createPostFixture();
    await renderPost(author, post);
    await pressControl('Edit');
    await fillField('Title', 'Unsaved title');
    await pressControl('Close');

    await pressControl('More options');
    await pressControl('Delete post');
    await pressAlertButton('Delete');

    await pressControl('Me', 'tab');
    await pressControl('Drafts', 'tab');
    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  });

  it.each(['active', 'expired'])('asks for a new date when an %s gig is past', async (status) => {
    const { author, post } = await createPostFixture();
    const pastGig = { status, category: 'gig_event', eventAt: new Date(0) };
    await updateStoredDocument(`posts/${post.id}`, pastGig);

    await renderPost(author, post);

    expect(screen.getByText(/Its date has passed. Edit the date/)).toBeOnTheScreen();
  });

  it('offers no Renew for a hidden post', async () => {
    const { author, post } = await createPostFixture();
    await updateStoredDocument(`posts/${post.id}`, { status: 'hidden' });

    await renderPost(author, post);

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Renew' })).not.toBeOnTheScreen();
  });

  it("switches from a sibling profile to the post's author", async () => {
    const { author, post } = await createPostFixture();
    const sibling = await createTestProfile({ account: author.account, point: post });
    await updateStoredDocument(`accounts/${author.account.uid}`, { activeProfileId: sibling.id });
    await renderPost(sibling, post);

    await pressControl('Switch');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describe('the interested list', () => {
  it('gains a profile that shows interest', async () => {
    const { author, visitor, post } = await createPostFixture();
    await renderPost(author, post);
    await pressControl("Who's interested, 0");
    await screen.findByText('Nobody yet');

    await setTestInterest(visitor, post);

    expect(await screen.findByRole('button', { name: 'Message Nina Costa' })).toBeOnTheScreen();
  });

  it('neither counts nor lists a blocked profile', async () => {
    const { author, visitor, post } = await createPostFixture();
    await setTestInterest(visitor, post);
    await blockTestProfile(author, visitor);
    await renderPost(author, post);

    await pressControl("Who's interested, 0");

    expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
  });

  it('is not found by anyone but the author', async () => {
    const { visitor, post } = await createPostFixture();

    await renderApp({ account: visitor.account, url: `/post/${post.id}/interested` });

    expect(await screen.findByText('Post not found')).toBeOnTheScreen();
  });
});

describe('matches', () => {
  async function openMatches(author, post) {
    await renderPost(author, post);
    await pressControl(/^Matches/);
  }

  it('gives the reason for a match', async () => {
    const { author, post } = await createPostFixture(SEEKING_BASSIST);
    await createBassist(post, 4, { isSubstitute: true });

    await openMatches(author, post);

    // A stored location is approximate.
    const reason = /^Bass · samba · [345] km · available as a substitute$/;
    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it("leaves out blocked profiles, those hidden from the map and the author's own", async () => {
    const { author, post } = await createPostFixture(SEEKING_BASSIST);
    await blockTestProfile(author, await createBassist(post, 1));
    await createBassist(post, 1, { isMapVisible: false });
    await createBassist(post, 1, { account: author.account });
    await updateStoredDocument(`accounts/${author.account.uid}`, { activeProfileId: author.id });

    await openMatches(author, post);

    expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
  });

  it('widens a search that found nobody', async () => {
    const { author, post } = await createPostFixture(SEEKING_BASSIST);
    await createBassist(post, 60);
    await openMatches(author, post);

    await pressControl('Search within 100 km');

    expect(await screen.findByRole('button', { name: 'Message Bia Lopes' })).toBeOnTheScreen();
  });

  it('asks for instruments and genres when the post has none', async () => {
    const { author, post } = await createPostFixture({ category: 'seeking_musician' });

    await openMatches(author, post);

    expect(await screen.findByText("Say who you're looking for")).toBeOnTheScreen();
  });
});
