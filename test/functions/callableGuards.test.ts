import { TERMS_VERSION } from '@domain/account';
import { CALLABLE_NAMES, CALLABLES } from '@domain/callables';
import { collections } from '@functions/core/collections';
import { createHttpApi, createTestProfile } from '@test/support/accounts';
import { addTestComment, publishTestPost } from '@test/support/actions';
import {
  buildPostValues,
  buildProfileValues,
  createTestHandle,
  createTestId,
} from '@test/support/builders';
import { createTestModerator } from '@test/support/moderationActions';
import { createInProcessProfile } from '@test/support/profilePairs';

const ACCEPTED = 'ACCEPTED';

// The expected outcome for each kind of caller.
const PUBLIC = { signedOut: ACCEPTED, suspended: ACCEPTED };
const SIGNED_IN = { signedOut: 'UNAUTHENTICATED', suspended: ACCEPTED };
const ACTIVE = { signedOut: 'UNAUTHENTICATED', suspended: 'ACCOUNT_SUSPENDED' };
const MODERATOR = { ...ACTIVE, nonModerator: 'MODERATOR_REQUIRED' };
// Only the handler checks the code, so this error shows that no guard refused the caller.
const WRONG_CODE = { signedOut: 'SIGN_IN_CODE_INVALID', suspended: 'SIGN_IN_CODE_INVALID' };

const PAIR = ['profileId', 'otherProfileId'];
const POST = ['profileId', 'postId'];
const PROFILE_CONTENT = { fields: buildProfileValues({ lat: 0, lng: 0 }) };
const POST_CONTENT = { fields: buildPostValues(), media: { photos: [], thumbnailUrl: null } };

/** Each row: the expected outcomes, the input's keys from buildCommonValues, and its other values. */
const GUARD_TABLE = {
  requestSignInLink: [PUBLIC, ['email'], { language: 'en' }],
  redeemSignInCode: [WRONG_CODE, ['email'], { code: 'ABCD2345' }],
  createAccount: [SIGNED_IN, [], { acceptedTermsVersion: TERMS_VERSION, language: 'en' }],
  deleteAccount: [SIGNED_IN, []],

  checkHandle: [SIGNED_IN, [], { handle: createTestHandle(), forProfileId: createTestId() }],
  createProfile: [ACTIVE, [], { newProfileId: createTestId(), ...PROFILE_CONTENT }],
  updateProfile: [ACTIVE, ['profileId'], PROFILE_CONTENT],
  deleteProfile: [SIGNED_IN, ['profileId']],
  recordActivity: [ACTIVE, ['profileId']],

  publishPost: [ACTIVE, POST, POST_CONTENT],
  updatePost: [ACTIVE, POST, POST_CONTENT],
  renewPost: [ACTIVE, POST, { durationDays: 7 }],
  setPostFilled: [ACTIVE, POST, { isFilled: true }],
  deletePost: [SIGNED_IN, POST],
  setInterest: [ACTIVE, POST, { isInterested: true }],
  getWhatsAppNumber: [ACTIVE, POST],

  addComment: [ACTIVE, [...POST, 'commentId'], { replyToCommentId: null, text: 'Hello' }],
  deleteComment: [SIGNED_IN, ['profileId', 'commentId']],

  requestConnection: [ACTIVE, PAIR],
  acceptConnection: [ACTIVE, PAIR],
  declineConnection: [SIGNED_IN, PAIR],
  removeConnection: [SIGNED_IN, PAIR],

  sendMessage: [ACTIVE, PAIR, { messageId: createTestId(), text: 'Hello', originPostId: null }],
  markConversationRead: [SIGNED_IN, PAIR],

  registerPushDevice: [SIGNED_IN, [], { deviceToken: createTestId(), platform: 'ios' }],
  unregisterPushDevice: [SIGNED_IN, [], { deviceToken: createTestId() }],

  blockProfile: [SIGNED_IN, PAIR, { isForAllProfiles: false }],
  unblockProfile: [SIGNED_IN, PAIR],
  submitReport: [SIGNED_IN, ['profileId', 'target'], { fields: { reason: 'spam', note: '' } }],

  resolveReport: [
    MODERATOR,
    ['profileId'],
    { actionId: createTestId(), reportId: createTestId(), decision: 'hide' },
  ],
  undoModerationAction: [MODERATOR, ['profileId'], { actionId: createTestId() }],
  setBlockedTerm: [MODERATOR, [], { term: createTestId(), isBlocked: true }],
};

const OVERSIZED_TEXT = 'a'.repeat(20_001);

const rows = Object.entries(GUARD_TABLE).map(([name, [expected, commonKeys, values]]) => ({
  name,
  expected,
  commonKeys,
  values,
}));

let user;
let moderator;

beforeAll(async () => {
  [user, moderator] = await Promise.all([createTestProfile(), createTestModerator()]);
});

function buildCommonValues() {
  return {
    email: `${createTestId()}@earshot.test`,
    profileId: user.id,
    otherProfileId: moderator.id,
    postId: createTestId(),
    commentId: createTestId(),
    target: { type: 'profile', id: moderator.id },
  };
}

function buildInput({ commonKeys, values }, overrides = {}) {
  const commonValues = { ...buildCommonValues(), ...overrides };
  return { ...Object.fromEntries(commonKeys.map((key) => [key, commonValues[key]])), ...values };
}

/** One copy of `value` for each of its leaves, with that leaf replaced. */
function replaceEachLeaf(value, replacement) {
  if (Array.isArray(value)) return [[replacement]];
  if (typeof value !== 'object' || value === null) return [replacement];
  return Object.entries(value).flatMap(([key, child]) =>
    replaceEachLeaf(child, replacement).map((replacedChild) => ({
      ...value,
      [key]: replacedChild,
    })),
  );
}

function getOutcome(api, name, input) {
  return api[name](input).then(
    () => ACCEPTED,
    (error) => error.code,
  );
}

/** A suspended account's client, and the ids of what it created while it was active. */
async function createSuspendedCaller() {
  const profile = await createInProcessProfile();
  const post = await publishTestPost(profile);
  const comment = await addTestComment(profile, post);
  await collections.accounts.doc(profile.account.uid).update({ status: 'suspended' });
  const { email, idToken } = profile.account;
  return {
    api: createHttpApi(idToken),
    ownValues: { email, profileId: profile.id, postId: post.id, commentId: comment.id },
  };
}

it('has a row for every callable', () => {
  expect(Object.keys(GUARD_TABLE).sort()).toEqual([...CALLABLE_NAMES].sort());
});

describe.each(rows)('$name', (row) => {
  const { name, expected } = row;

  it('has a valid input in the table', () => {
    expect(CALLABLES[name].input.safeParse(buildInput(row)).error).toBeUndefined();
  });

  it(`gives ${expected.signedOut} when signed out`, async () => {
    expect(await getOutcome(createHttpApi(), name, buildInput(row))).toBe(expected.signedOut);
  });

  it(`gives ${expected.suspended} when suspended`, async () => {
    const { api, ownValues } = await createSuspendedCaller();

    expect(await getOutcome(api, name, buildInput(row, ownValues))).toBe(expected.suspended);
  });

  if (row.commonKeys.includes('profileId')) {
    it("gives PERMISSION_DENIED for another account's profileId, even to a moderator", async () => {
      const input = buildInput(row, { profileId: user.id });

      const outcome = await getOutcome(createHttpApi(moderator.account.idToken), name, input);

      expect(outcome).toBe('PERMISSION_DENIED');
    });
  }

  if (expected.nonModerator) {
    it(`gives ${expected.nonModerator} to an ordinary user`, async () => {
      expect(await getOutcome(user.api, name, buildInput(row))).toBe(expected.nonModerator);
    });
  }

  it.each([
    ['malformed', [{ unexpected: true }]],
    ['oversized', OVERSIZED_TEXT],
  ])('gives INVALID_INPUT when the input or any one field is %s', async (_kind, invalidValue) => {
    const invalidInputs = [invalidValue, ...replaceEachLeaf(buildInput(row), invalidValue)];

    for (const input of invalidInputs) {
      const outcome = await getOutcome(user.api, name, input);
      expect({ input, outcome }).toEqual({ input, outcome: 'INVALID_INPUT' });
    }
  });
});
