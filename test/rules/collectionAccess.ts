import { getPairId } from '@domain/ids';
import { createDefaultNotificationPrefs } from '@domain/notification';
import { createTestId } from '@test/support/builders';

const READ = ['get', 'list'];
const OTHER_PROFILE_ID = createTestId();

/** The post that the comment belongs to. The matrix stores it as active. */
export const ACTIVE_POST_ID = createTestId();

// A suspended account keeps every direct read and write. The callables restrict it.
const allowOwner = (operations) => ({ owner: operations, suspended: operations });
const allowSignedIn = (operations) => ({
  ...allowOwner(operations),
  stranger: operations,
  moderator: operations,
});

/** Names the owner in every way that a rule could check. */
function describeServerOnly(collectionPath) {
  return {
    allowed: {},
    buildDocument: ({ uid, profileId }) => ({
      path: `${collectionPath}/${uid}`,
      data: { accountId: uid, profileId, fromProfileId: profileId, blockerProfileId: profileId },
    }),
  };
}

/**
 * By collection id. `allowed` lists each role's operations, and all others must be denied.
 * `buildDocument(owner)` gives the stored document, and optionally the `filter` of a list, the
 * `update` and the `created` document that the rules are most likely to admit.
 */
export const COLLECTION_ACCESS = {
  accounts: {
    allowed: allowOwner(['get', 'update']),
    buildDocument: ({ uid, account }) => ({
      path: `accounts/${uid}`,
      data: account,
      filter: ['id', '==', uid],
      update: { language: 'pt-BR' },
    }),
  },
  blockLists: {
    allowed: allowOwner(['get']),
    buildDocument: ({ uid }) => ({ path: `blockLists/${uid}`, data: { blockerIds: [] } }),
  },
  profiles: {
    allowed: allowSignedIn(READ),
    buildDocument: ({ profileId }) => ({
      path: `profiles/${profileId}`,
      data: { hidden: false },
      filter: ['hidden', '==', false],
    }),
  },
  private: {
    allowed: allowOwner(['get']),
    buildDocument: ({ uid, profileId }) => ({
      path: `profiles/${profileId}/private/details`,
      data: { accountId: uid },
    }),
  },
  networks: {
    allowed: allowOwner(['get']),
    buildDocument: ({ profileId }) => ({
      path: `networks/${profileId}`,
      data: { connectedIds: [] },
    }),
  },
  posts: {
    allowed: allowSignedIn(READ),
    buildDocument: ({ profileId }) => ({
      path: `posts/${createTestId()}`,
      data: { profileId, status: 'active' },
      filter: ['status', '==', 'active'],
    }),
  },
  comments: {
    allowed: allowSignedIn(READ),
    buildDocument: ({ profileId }) => ({
      path: `comments/${createTestId()}`,
      data: { profileId, postId: ACTIVE_POST_ID, status: 'visible' },
      filter: ['postId', '==', ACTIVE_POST_ID],
    }),
  },
  interests: {
    allowed: allowOwner(READ),
    buildDocument: ({ profileId }) => ({
      path: `interests/${ACTIVE_POST_ID}_${profileId}`,
      data: { profileId, postProfileId: OTHER_PROFILE_ID },
      filter: ['profileId', '==', profileId],
    }),
  },
  conversations: {
    allowed: allowOwner(READ),
    buildDocument: ({ profileId }) => ({
      path: `conversations/${getPairId(profileId, OTHER_PROFILE_ID)}`,
      data: { profileIds: [profileId, OTHER_PROFILE_ID], unreadProfileIds: [] },
      filter: ['profileIds', 'array-contains', profileId],
    }),
  },
  messages: {
    allowed: allowOwner(READ),
    buildDocument: ({ profileId }) => ({
      path: `conversations/${getPairId(profileId, OTHER_PROFILE_ID)}/messages/${createTestId()}`,
      data: { senderProfileId: profileId, readAt: null },
    }),
  },
  notifications: {
    allowed: allowOwner([...READ, 'update']),
    buildDocument: ({ profileId }) => ({
      path: `notifications/${createTestId()}`,
      data: { recipientProfileId: profileId, read: false },
      filter: ['recipientProfileId', '==', profileId],
      update: { read: true },
    }),
  },
  notificationPrefs: {
    allowed: allowOwner(['get', 'create', 'update']),
    buildDocument: ({ profileId, secondProfileId }) => ({
      path: `notificationPrefs/${profileId}`,
      data: createDefaultNotificationPrefs(profileId),
      filter: ['profileId', '==', profileId],
      update: { nearbyRadiusKm: 50 },
      created: createDefaultNotificationPrefs(secondProfileId),
    }),
  },
  moderationNotices: {
    allowed: allowOwner(['list']),
    buildDocument: ({ profileId }) => ({
      path: `moderationNotices/${createTestId()}`,
      data: { profileId },
      filter: ['profileId', '==', profileId],
    }),
  },
  reports: {
    allowed: { moderator: READ },
    buildDocument: ({ profileId }) => ({
      path: `reports/${createTestId()}`,
      data: { reporterProfileId: profileId, targetProfileId: profileId },
      filter: ['reporterProfileId', '==', profileId],
    }),
  },
  moderationActions: {
    allowed: { moderator: ['list'] },
    buildDocument: ({ profileId }) => ({
      path: `moderationActions/${createTestId()}`,
      data: { targetProfileId: profileId },
      filter: ['targetProfileId', '==', profileId],
    }),
  },
  moderationSettings: {
    allowed: { moderator: ['get'] },
    buildDocument: () => ({ path: 'moderationSettings/blockedTerms', data: { terms: [] } }),
  },

  blocks: describeServerOnly('blocks'),
  connections: describeServerOnly('connections'),
  deletedAccounts: describeServerOnly('deletedAccounts'),
  handles: describeServerOnly('handles'),
  hiddenContents: describeServerOnly('hiddenContents'),
  jobs: describeServerOnly('jobs'),
  media: describeServerOnly('media'),
  mediaChunks: describeServerOnly(`media/${createTestId()}/mediaChunks`),
  profileAccess: describeServerOnly('profileAccess'),
  pushDevices: describeServerOnly('pushDevices'),
  rateLimits: describeServerOnly('rateLimits'),
  sessionCutoffs: describeServerOnly('sessionCutoffs'),
  signInCodes: describeServerOnly('signInCodes'),
  subscriptions: describeServerOnly('subscriptions'),
  suspensions: describeServerOnly('suspensions'),
};
