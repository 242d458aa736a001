import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { removeDuplicates } from '@domain/arrays';
import { ACTIVE_POST_ID, COLLECTION_ACCESS } from './collectionAccess';
import {
  AUTH_TIME_SECONDS,
  createAnonymousClient,
  createRulesModerator,
  createRulesUser,
  getDecision,
  getServerDocument,
} from './rulesEnvironment';

const FUNCTIONS_DIRECTORY = 'functions/src';
const ROLES = ['anonymous', 'stranger', 'owner', 'suspended', 'moderator'];

/** By role: who owns the document, and which client requests it. */
let scenarios;

beforeAll(async () => {
  const [owner, stranger, suspended, revoked, deleted, moderator] = await Promise.all([
    createRulesUser(),
    createRulesUser(),
    createRulesUser({ status: 'suspended' }),
    createRulesUser({ minAuthTimeSeconds: AUTH_TIME_SECONDS + 1 }),
    createRulesUser(),
    createRulesModerator(),
    getServerDocument(`posts/${ACTIVE_POST_ID}`).set({ status: 'active' }),
  ]);
  await getServerDocument(`accounts/${deleted.uid}`).delete();
  scenarios = {
    anonymous: { owner, firestore: createAnonymousClient() },
    stranger: { owner, firestore: stranger.firestore },
    owner: { owner, firestore: owner.firestore },
    suspended: { owner: suspended, firestore: suspended.firestore },
    moderator: { owner, firestore: moderator.firestore },
    revoked: { owner: revoked, firestore: revoked.firestore },
    deleted: { owner: deleted, firestore: deleted.firestore },
  };
});

/** The last segment of each path that the functions pass to getCollection. */
function findCollectionIds() {
  const source = readdirSync(FUNCTIONS_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(path.join(FUNCTIONS_DIRECTORY, file), 'utf8'))
    .join('\n');
  const calls = source.matchAll(/(?:getCollection<[^(]*>|\.collection)\(\s*['`]([^'`]+)['`]/g);
  return removeDuplicates(
    [...calls].map(([, collectionPath]) => path.posix.basename(collectionPath)),
  );
}

async function findAllowedOperations(buildDocument, { owner, firestore }) {
  const { path: documentPath, data, filter, update = data, created = data } = buildDocument(owner);
  const reference = firestore.doc(documentPath);
  const newReference = reference.parent.doc(owner.secondProfileId);
  const query = filter ? reference.parent.where(...filter) : reference.parent;
  await Promise.all([
    getServerDocument(documentPath).set(data),
    getServerDocument(newReference.path).delete(),
  ]);

  const decisions = {
    get: await getDecision(reference.get({ source: 'server' })),
    list: await getDecision(query.limit(20).get({ source: 'server' })),
    create: await getDecision(newReference.set(created)),
    update: await getDecision(reference.update(update)),
    delete: await getDecision(reference.delete()),
  };
  return Object.keys(decisions).filter((operation) => decisions[operation] === 'allowed');
}

it('has a row for every collection that the functions use', () => {
  expect(Object.keys(COLLECTION_ACCESS).sort()).toEqual(findCollectionIds().sort());
});

describe.each(Object.entries(COLLECTION_ACCESS))(
  '%s',
  (collectionId, { allowed, buildDocument }) => {
    const strangerOperations = allowed.stranger ?? [];

    it.each(ROLES.map((role) => [role, allowed[role] ?? []]))(
      'allows %s exactly %j',
      async (role, expectedOperations) => {
        expect(await findAllowedOperations(buildDocument, scenarios[role])).toEqual(
          expectedOperations,
        );
      },
    );

    it("treats the owner's revoked session as a stranger", async () => {
      expect(await findAllowedOperations(buildDocument, scenarios.revoked)).toEqual(
        strangerOperations,
      );
    });

    // Storing the `accounts` document would undo the deletion.
    if (collectionId !== 'accounts') {
      it("treats a deleted account's token as a stranger", async () => {
        expect(await findAllowedOperations(buildDocument, scenarios.deleted)).toEqual(
          strangerOperations,
        );
      });
    }

    const listingRole = ROLES.find((role) => allowed[role]?.includes('list'));
    if (listingRole) {
      it.each([
        ['without a limit', (query) => query],
        ['with a limit above 1,000', (query) => query.limit(1001)],
      ])('denies a list %s', async (_description, applyLimit) => {
        const { owner, firestore } = scenarios[listingRole];
        const { path: documentPath, filter } = buildDocument(owner);
        const collection = firestore.doc(documentPath).parent;
        const query = filter ? collection.where(...filter) : collection;

        expect(await getDecision(applyLimit(query).get())).toBe('denied');
      });
    }
  },
);
