import { getFirestore } from 'firebase-admin/firestore';
import { createDevContext } from '@dev/functions/inProcessApi';
import { DAY_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { expirePosts } from '@functions/posts/postExpiry';
import { POST_PAGE_SIZE } from '@functions/posts/postPages';
import { publishTestPost } from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  copyDocument,
  fetchByField,
  fetchPost,
  overwritePostFields,
  renewTestPost,
} from '@test/support/posts';

// The job is global, so these times are earlier than any post of another test file.
const PUBLISHED_AT = Date.UTC(2001, 0, 1);
const EXPIRES_AT = PUBLISHED_AT + 7 * DAY_MS;

const firestore = getFirestore();
const runRealTransaction = firestore.runTransaction.bind(firestore);

let author;
let post;
beforeEach(async () => {
  author = await createInProcessProfile();
  post = await publishTestPost(bindToTime(author, PUBLISHED_AT));
});
afterEach(() => jest.restoreAllMocks());

/** Runs `action` between the job's query and its transaction. */
function runBeforeNextTransaction(action) {
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (...parameters) => {
    await action();
    return runRealTransaction(...parameters);
  });
}

async function listDistinctStatuses() {
  const posts = await fetchByField(collections.posts, 'profileId', author.id);
  return [...new Set(posts.map(({ status }) => status))];
}

it('leaves a post active until expiresAt', async () => {
  await expirePosts(createDevContext(EXPIRES_AT - 1));

  expect(await fetchPost(post)).toEqual(post);
});

it('expires a post at expiresAt', async () => {
  await expirePosts(createDevContext(EXPIRES_AT));

  expect(await fetchPost(post)).toEqual({ ...post, status: 'expired' });
});

it('does not expire a post that is renewed during the run', async () => {
  runBeforeNextTransaction(() => renewTestPost(author, post));

  await expirePosts(createDevContext(EXPIRES_AT));

  expect(await fetchPost(post)).toMatchObject({ status: 'active' });
});

it('does not undo a Hide that happens during the run', async () => {
  runBeforeNextTransaction(() => overwritePostFields(post, { status: 'hidden' }));

  await expirePosts(createDevContext(EXPIRES_AT));

  expect(await fetchPost(post)).toMatchObject({ status: 'hidden' });
});

it('expires more than one page in a run', async () => {
  await copyDocument(collections.posts.doc(post.id), POST_PAGE_SIZE);

  await expirePosts(createDevContext(EXPIRES_AT));

  expect(await listDistinctStatuses()).toEqual(['expired']);
});

it('finishes in the next run after failing on the second page', async () => {
  await copyDocument(collections.posts.doc(post.id), POST_PAGE_SIZE);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runRealTransaction)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(expirePosts(createDevContext(EXPIRES_AT))).rejects.toThrow('Connection lost');

  await expirePosts(createDevContext(EXPIRES_AT));

  expect(await listDistinctStatuses()).toEqual(['expired']);
});
