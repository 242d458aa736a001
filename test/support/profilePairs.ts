import { createInProcessApi } from '@dev/functions/inProcessApi';
import { TERMS_VERSION } from '@domain/account';
import { createTestProfile, createTestUser } from './accounts';
import { waitForJobs } from './storedState';

/** A profile of a new account, whose `api` runs the callables in this process. */
export async function createInProcessProfile(overrides = {}) {
  const user = await createTestUser();
  const account = { ...user, api: createInProcessApi(user) };
  await account.api.createAccount({ acceptedTermsVersion: TERMS_VERSION, language: 'en' });
  return createTestProfile({ account, ...overrides });
}

/** Two profiles of different accounts. */
export function createProfilePair() {
  return Promise.all([createInProcessProfile(), createInProcessProfile()]);
}

export function buildPairInput(actor, otherProfile) {
  return { profileId: actor.id, otherProfileId: otherProfile.id };
}

/** Resolves when the erasure job has finished. */
export async function eraseTestProfile(profile) {
  await profile.api.deleteProfile({ profileId: profile.id });
  await waitForJobs(profile.id);
}
