import { getPairId } from '@domain/ids';
import { createTestId } from '@test/support/builders';
import {
  AUTH_TIME_SECONDS,
  createRulesModerator,
  createRulesUser,
  getDecision,
  getServerDocument,
} from './rulesEnvironment';

let owner;
let stranger;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([createRulesUser(), createRulesUser()]);
});

function getAs({ firestore }, path) {
  return getDecision(firestore.doc(path).get({ source: 'server' }));
}

function listAs({ firestore }, collectionPath, ...filters) {
  let query = firestore.collection(collectionPath).limit(20);
  for (const filter of filters) query = query.where(...filter);
  return getDecision(query.get({ source: 'server' }));
}

describe.each([
  { status: 'expired', forAuthor: 'allowed', forStranger: 'allowed' },
  { status: 'hidden', forAuthor: 'allowed', forStranger: 'denied' },
  { status: 'deleted', forAuthor: 'denied', forStranger: 'denied' },
])('a post with status $status', ({ status, forAuthor, forStranger }) => {
  const postId = createTestId();

  beforeAll(() => getServerDocument(`posts/${postId}`).set({ profileId: owner.profileId, status }));

  async function readPostInEveryWay(user) {
    return [
      await getAs(user, `posts/${postId}`),
      await listAs(user, 'posts', ['profileId', '==', owner.profileId], ['status', '==', status]),
      await listAs(user, 'comments', ['postId', '==', postId]),
    ];
  }

  it(`is ${forAuthor} to its author, with its comments`, async () => {
    expect(await readPostInEveryWay(owner)).toEqual([forAuthor, forAuthor, forAuthor]);
  });

  it(`is ${forStranger} to a stranger, with its comments`, async () => {
    expect(await readPostInEveryWay(stranger)).toEqual([forStranger, forStranger, forStranger]);
  });
});

describe('a hidden profile', () => {
  beforeAll(() => getServerDocument(`profiles/${owner.profileId}`).set({ hidden: true }));

  it('is allowed to its owner', async () => {
    expect(await getAs(owner, `profiles/${owner.profileId}`)).toBe('allowed');
  });

  it('is denied to a stranger', async () => {
    expect(await getAs(stranger, `profiles/${owner.profileId}`)).toBe('denied');
    expect(await listAs(stranger, 'profiles', ['hidden', '==', true])).toBe('denied');
  });
});

it.each([
  'profiles',
  'posts',
  'comments',
  'interests',
  'conversations',
  'notifications',
  'moderationNotices',
])('denies an unfiltered list of %s', async (collectionPath) => {
  expect(await listAs(owner, collectionPath)).toBe('denied');
});

it.each(['messages', 'private'])('denies a collection group query on %s', async (collectionId) => {
  const request = owner.firestore.collectionGroup(collectionId).limit(20).get();

  expect(await getDecision(request)).toBe('denied');
});

it("allows only a post's author to list who is interested", async () => {
  const filter = ['postProfileId', '==', owner.profileId];

  expect(await listAs(owner, 'interests', filter)).toBe('allowed');
  expect(await listAs(stranger, 'interests', filter)).toBe('denied');
});

describe('conversations', () => {
  it('allows both participants to read one before its first message', async () => {
    const participant = await createRulesUser();
    const path = `conversations/${getPairId(owner.profileId, participant.profileId)}`;

    for (const user of [owner, participant]) {
      expect(await getAs(user, path)).toBe('allowed');
      expect(await listAs(user, `${path}/messages`)).toBe('allowed');
    }
  });

  it("allows one unread query for all of the account's profiles", async () => {
    const filter = ['unreadProfileIds', 'array-contains-any', owner.account.profileIds];

    expect(await listAs(owner, 'conversations', filter)).toBe('allowed');
  });

  it("denies an unread query that includes another account's profile", async () => {
    const filter = [
      'unreadProfileIds',
      'array-contains-any',
      [owner.profileId, stranger.profileId],
    ];

    expect(await listAs(owner, 'conversations', filter)).toBe('denied');
  });
});

describe('notifications', () => {
  it("allows one query for all of the account's profiles", async () => {
    const filter = ['recipientProfileId', 'in', owner.account.profileIds];

    expect(await listAs(owner, 'notifications', filter)).toBe('allowed');
  });

  it("denies a query that includes another account's profile", async () => {
    const filter = ['recipientProfileId', 'in', [owner.profileId, stranger.profileId]];

    expect(await listAs(owner, 'notifications', filter)).toBe('denied');
  });

  it('denies the profile that caused one', async () => {
    const path = `notifications/${createTestId()}`;
    await getServerDocument(path).set({
      recipientProfileId: owner.profileId,
      actorProfileId: stranger.profileId,
    });

    expect(await getAs(stranger, path)).toBe('denied');
  });
});

it.each([
  ['a demoted moderator whose token still has the claim', { role: 'user' }],
  ['a token without the claim', { claims: {} }],
  ['a suspended moderator', { status: 'suspended' }],
  ["a moderator's revoked session", { minAuthTimeSeconds: AUTH_TIME_SECONDS + 1 }],
])('denies moderation data to %s', async (_name, overrides) => {
  const user = await createRulesModerator(overrides);

  expect(await listAs(user, 'reports')).toBe('denied');
  expect(await listAs(user, 'moderationActions')).toBe('denied');
  expect(await getAs(user, 'moderationSettings/blockedTerms')).toBe('denied');
});
