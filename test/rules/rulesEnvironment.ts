import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { createTestId } from '@test/support/builders';
import { emulatorAddress } from '@test/support/emulator';

// A project of its own keeps these partial documents away from triggers and other tests.
const PROJECT_ID = 'demo-earshot-rules';
export const AUTH_TIME_SECONDS = 1_000_000;

const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, PROJECT_ID));
let environment;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  const { host, ports } = emulatorAddress;
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

/** A reference that bypasses the rules, as the functions do. */
export function getServerDocument(path) {
  return adminFirestore.doc(path);
}

export function createAnonymousClient() {
  return environment.unauthenticatedContext().firestore();
}

/** An account with two profiles. `firestore` is a client that is signed in to it. */
export async function createRulesUser({ claims = {}, ...accountOverrides } = {}) {
  const [uid, profileId, secondProfileId] = Array.from({ length: 3 }, createTestId);
  const account = {
    id: uid,
    role: 'user',
    status: 'active',
    activeProfileId: profileId,
    profileIds: [profileId, secondProfileId],
    language: 'en',
    minAuthTimeSeconds: 0,
    ...accountOverrides,
  };
  await getServerDocument(`accounts/${uid}`).set(account);
  const context = environment.authenticatedContext(uid, {
    auth_time: AUTH_TIME_SECONDS,
    ...claims,
  });
  return { uid, profileId, secondProfileId, account, firestore: context.firestore() };
}

export function createRulesModerator(overrides = {}) {
  return createRulesUser({ role: 'moderator', claims: { moderator: true }, ...overrides });
}

/** Resolves to 'allowed' or 'denied'. Any other failure rejects. */
export async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
