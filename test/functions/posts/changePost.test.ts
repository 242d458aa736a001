import { DAY_MS } from '@domain/time';
import { addTestComment, publishTestPost } from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  buildPostInput,
  deleteTestPost,
  fetchPost,
  overwritePostFields,
  renewTestPost,
  setTestPostFilled,
} from '@test/support/posts';

const PUBLISHED_AT = Date.UTC(2025, 0, 1);
const EVENT_AT = PUBLISHED_AT + DAY_MS;
const NOW = PUBLISHED_AT + 3 * DAY_MS;
const SEEKING_VALUES = { category: 'seeking_musician', eventAt: EVENT_AT };

let author;
let post;
beforeEach(async () => {
  author = bindToTime(await createInProcessProfile(), NOW);
  post = await publishTestPost(bindToTime(author, PUBLISHED_AT), SEEKING_VALUES);
});

function updateTestPost(editor, editedPost, overrides = {}) {
  return editor.api.updatePost(
    buildPostInput(editor, editedPost, { ...SEEKING_VALUES, ...overrides }),
  );
}

describe.each([
  ['updatePost', updateTestPost],
  ['renewPost', renewTestPost],
  ['setPostFilled', setTestPostFilled],
])('%s guards', (_name, changePost) => {
  it('rejects a profile that is not the author', async () => {
    const stranger = await createInProcessProfile();

    await expect(changePost(stranger, post)).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });

  it('rejects a hidden post', async () => {
    await overwritePostFields(post, { status: 'hidden' });

    await expect(changePost(author, post)).rejects.toMatchObject({ code: 'POST_HIDDEN' });
  });

  it('rejects a deleted post', async () => {
    await deleteTestPost(author, post);

    await expect(changePost(author, post)).rejects.toMatchObject({ code: 'POST_NOT_FOUND' });
  });
});

describe('updatePost', () => {
  it('saves an edit that leaves a past date unchanged', async () => {
    await updateTestPost(author, post, { title: 'Bassist needed' });

    expect(await fetchPost(post)).toEqual({ ...post, title: 'Bassist needed', updatedAt: NOW });
  });

  it('rejects a change to another past date', async () => {
    const result = updateTestPost(author, post, { eventAt: EVENT_AT + DAY_MS });

    await expect(result).rejects.toMatchObject({ code: 'EVENT_DATE_IN_PAST' });
  });

  it('keeps the time zone of an unchanged date', async () => {
    const updated = await updateTestPost(author, post, { eventTimeZone: 'Europe/Lisbon' });

    expect(updated.eventTimeZone).toBe('America/Sao_Paulo');
  });

  it('takes the time zone of a new date', async () => {
    const date = { eventAt: NOW + DAY_MS, eventTimeZone: 'Europe/Lisbon' };

    expect(await updateTestPost(author, post, date)).toMatchObject(date);
  });

  it('does not extend the expiry', async () => {
    const updated = await updateTestPost(author, post, { durationDays: 30 });

    expect(updated).toMatchObject({ durationDays: 7, expiresAt: post.expiresAt });
  });

  it('does not reactivate an expired post', async () => {
    await overwritePostFields(post, { status: 'expired' });

    expect(await updateTestPost(author, post)).toMatchObject({ status: 'expired' });
  });

  it('keeps the counters', async () => {
    await addTestComment(author, post);

    expect(await updateTestPost(author, post)).toMatchObject({ commentCount: 1 });
  });

  it('clears filledAt when the new category cannot be filled', async () => {
    await setTestPostFilled(author, post);

    const updated = await updateTestPost(author, post, { category: 'promotion' });

    expect(updated.filledAt).toBeNull();
  });
});

describe('renewPost', () => {
  it('reactivates an expired post for the chosen duration and keeps createdAt', async () => {
    await overwritePostFields(post, { status: 'expired' });

    await renewTestPost(author, post, 30);

    expect(await fetchPost(post)).toMatchObject({
      status: 'active',
      durationDays: 30,
      expiresAt: NOW + 30 * DAY_MS,
      createdAt: PUBLISHED_AT,
    });
  });

  it('reopens a filled post', async () => {
    await setTestPostFilled(author, post);

    expect(await renewTestPost(author, post)).toMatchObject({ filledAt: null });
  });
});

describe('setPostFilled', () => {
  it('sets filledAt and keeps the status', async () => {
    await setTestPostFilled(author, post);

    expect(await fetchPost(post)).toMatchObject({ filledAt: NOW, status: 'active' });
  });

  it('keeps the first filledAt on a retry', async () => {
    await setTestPostFilled(author, post);

    const retried = await setTestPostFilled(bindToTime(author, NOW + 1), post);

    expect(retried.filledAt).toBe(NOW);
  });

  it('reopens the post when isFilled is false', async () => {
    await setTestPostFilled(author, post);

    expect(await setTestPostFilled(author, post, false)).toMatchObject({ filledAt: null });
  });

  it('rejects a post that is not a seeking post', async () => {
    const offer = await publishTestPost(author, { category: 'service_offer' });

    await expect(setTestPostFilled(author, offer)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});
