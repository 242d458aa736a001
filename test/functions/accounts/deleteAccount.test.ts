import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { createDevContext, createInProcessApi } from '@dev/functions/inProcessApi';
import { TERMS_VERSION } from '@domain/account';
import { collections } from '@functions/core/collections';
import { runCallable } from '@functions/core/runCallable';
import { callAuthApi, createTestAccount, createTestProfile } from '@test/support/accounts';
import { blockTestProfile } from '@test/support/actions';
import { waitUntil } from '@test/support/waitUntil';
import { isolateJobQueue } from '../jobs/isolatedJobQueue';
import { postPhoto } from '../media/mediaClient';

jest.mock('firebase-functions/logger');
afterEach(() => jest.restoreAllMocks());

it('requires a sign-in within the last five minutes', async () => {
  const { uid, email } = await createTestAccount();
  const context = createDevContext();
  const user = { uid, email, authTimeSeconds: context.now.seconds - 301 };

  const result = runCallable({ name: 'deleteAccount', input: {} }, { ...context, user });

  await expect(result).rejects.toMatchObject({ code: 'RECENT_SIGN_IN_REQUIRED' });
});

it('deletes a suspended account', async () => {
  const account = await createTestAccount();
  await collections.accounts.doc(account.uid).update({ status: 'suspended' });

  await account.api.deleteAccount({});

  expect((await collections.accounts.doc(account.uid).get()).exists).toBe(false);
});

it('removes the profiles before any job has run', async () => {
  const profile = await createTestProfile();
  isolateJobQueue();

  await createInProcessApi(profile.account).deleteAccount({});

  expect((await collections.profiles.doc(profile.id).get()).exists).toBe(false);
});

it('lets the address sign up again before any job has run', async () => {
  const { uid, email, password } = await createTestAccount();
  isolateJobQueue();

  await createInProcessApi({ uid, email }).deleteAccount({});

  expect(await callAuthApi('signUp', { email, password })).toHaveProperty('idToken');
});

it('deletes the Auth user in the job when the callable could not', async () => {
  const account = await createTestAccount();
  const queue = isolateJobQueue();
  jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
  await createInProcessApi(account).deleteAccount({});

  await queue.runAllJobs();

  await expect(getAuth().getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it("takes the account's profiles off other people's block lists", async () => {
  const [blocker, blocked] = await Promise.all([createTestProfile(), createTestProfile()]);
  await blockTestProfile(blocker, blocked);

  await blocked.api.deleteAccount({});

  await waitUntil(async () => {
    const blockList = await collections.blockLists.doc(blocker.account.uid).get();
    expect(blockList.get('blockedIdsByProfileId')).toEqual({});
  });
});

describe("a deleted account's unexpired ID token", () => {
  let account;

  beforeAll(async () => {
    account = await createTestAccount();
    await account.api.deleteAccount({});
  });

  it('cannot recreate the account', async () => {
    const result = account.api.createAccount({
      acceptedTermsVersion: TERMS_VERSION,
      language: 'en',
    });

    await expect(result).rejects.toMatchObject({ code: 'SESSION_REVOKED' });
  });

  it('cannot create a profile', async () => {
    await expect(createTestProfile({ account })).rejects.toMatchObject({
      code: 'ACCOUNT_NOT_FOUND',
    });
  });

  it('cannot upload a photo', async () => {
    expect(await postPhoto(account)).toEqual({ status: 401, code: 'UNAUTHENTICATED' });
  });
});

it("deletes an account by its address through the operator's script", async () => {
  const { uid, email } = await createTestAccount();

  await promisify(execFile)('npm', ['run', 'delete-account', '--', email], { env: process.env });

  expect((await collections.accounts.doc(uid).get()).exists).toBe(false);
});
