import { TERMS_VERSION } from '@domain/account';
import { createApi } from '@domain/callables';
import { AppError } from '@domain/errors';
import { buildProfileValues, createTestId } from './builders';
import { AUTH_URL, FUNCTIONS_URL, postJson } from './emulator';
import { allocateTestArea } from './locations';

/** Calls the Functions emulator over HTTP. Without `idToken` the caller is signed out. */
export function createHttpApi(idToken) {
  return createApi(async (request) => {
    const { result, error } = await postJson(`${FUNCTIONS_URL}/api`, { data: request }, idToken);
    if (error) throw new AppError(error.details?.code ?? 'UNKNOWN', error.message, error.details);
    return result;
  });
}

/** Calls a method of the Auth REST API, such as 'signInWithPassword'. */
export function callAuthApi(method, body) {
  return postJson(`${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`, {
    ...body,
    returnSecureToken: true,
  });
}

/** An Auth user who has not accepted the terms, and so has no account document. */
export async function createTestUser() {
  const credentials = { email: `${createTestId()}@earshot.test`, password: 'test-password' };
  const { localId, idToken } = await callAuthApi('signUp', credentials);
  return { ...credentials, uid: localId, idToken, api: createHttpApi(idToken) };
}

/** An account without profiles. */
export async function createTestAccount() {
  const user = await createTestUser();
  await user.api.createAccount({ acceptedTermsVersion: TERMS_VERSION, language: 'en' });
  return user;
}

/**
 * A Profile, with its `account` and that account's `api`. The defaults are a new account and a
 * `point` in an area of its own; the other options override the form's values.
 */
export async function createTestProfile({ account, point, ...overrides } = {}) {
  account ??= await createTestAccount();
  point ??= await allocateTestArea();
  const profile = await account.api.createProfile({
    newProfileId: createTestId(),
    fields: buildProfileValues(point, overrides),
  });
  return { ...profile, account, api: account.api };
}
