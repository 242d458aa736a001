import { getAuth } from 'firebase-admin/auth';
import { TERMS_VERSION } from '@domain/account';
import { MINUTE_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { MAX_FAILED_ATTEMPTS } from '@functions/signIn/signInCodes';
import { SIGN_IN_RATE_LIMITS } from '@functions/signIn/signInQuotas';
import {
  callAuthApi,
  createHttpApi,
  createTestAccount,
  createTestUser,
} from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { createSignedOutApi, createTestEmail, requestSignInMail } from './signInClient';

const WRONG_CODE = 'AAAA-AAAA';
const CODE_INVALID = { code: 'SIGN_IN_CODE_INVALID' };
const SESSION_REVOKED = { code: 'SESSION_REVOKED' };
const TERMS_ACCEPTANCE = { acceptedTermsVersion: TERMS_VERSION, language: 'en' };

afterEach(() => jest.restoreAllMocks());

function redeemCode(email, code, now) {
  return createSignedOutApi({ now }).redeemSignInCode({ email, code });
}

async function signInByLink(email, api = createSignedOutApi()) {
  const { code } = await requestSignInMail(email, { api });
  const { customToken, wasPasswordReplaced } = await api.redeemSignInCode({ email, code });
  const { idToken } = await callAuthApi('signInWithCustomToken', { token: customToken });
  const claims = await getAuth().verifyIdToken(idToken);
  return { claims, wasPasswordReplaced, api: createHttpApi(idToken) };
}

const registerDevice = (api) =>
  api.registerPushDevice({ deviceToken: createTestId(), platform: 'ios' });

async function redeemWithSigningFailure(email, code) {
  jest.spyOn(getAuth(), 'createCustomToken').mockRejectedValueOnce(new Error('signBlob denied'));
  await expect(redeemCode(email, code)).rejects.toThrow('signBlob denied');
}

it('signs a new address in as a verified user, over HTTP', async () => {
  const email = createTestEmail();

  const session = await signInByLink(email, createHttpApi());

  expect(session).toMatchObject({
    claims: { email, email_verified: true },
    wasPasswordReplaced: false,
  });
});

describe('a code', () => {
  let email;
  let requestTime;
  let mail;

  beforeEach(async () => {
    email = createTestEmail();
    requestTime = Date.now();
    mail = await requestSignInMail(email, { api: createSignedOutApi({ now: requestTime }) });
  });

  async function submitWrongCodes(attemptCount) {
    for (let count = 0; count < attemptCount; count++) {
      await expect(redeemCode(email, WRONG_CODE)).rejects.toMatchObject(CODE_INVALID);
    }
  }

  it('is read from the pasted link, after a mail scanner has opened it', async () => {
    await fetch(mail.link);

    expect(await redeemCode(email, mail.link)).toHaveProperty('customToken');
  });

  it('works once', async () => {
    await redeemCode(email, mail.code);

    await expect(redeemCode(email, mail.code)).rejects.toMatchObject(CODE_INVALID);
  });

  it('gives one token to two concurrent redemptions', async () => {
    const results = await Promise.allSettled([
      redeemCode(email, mail.code),
      redeemCode(email, mail.code),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['SIGN_IN_CODE_INVALID']);
  });

  it('works until 15 minutes have passed', async () => {
    expect(await redeemCode(email, mail.code, requestTime + 15 * MINUTE_MS - 1)).toHaveProperty(
      'customToken',
    );
  });

  it('expires after 15 minutes', async () => {
    const result = redeemCode(email, mail.code, requestTime + 15 * MINUTE_MS);

    await expect(result).rejects.toMatchObject(CODE_INVALID);
  });

  it('does not sign in another address', async () => {
    const otherEmail = createTestEmail();
    await requestSignInMail(otherEmail);

    await expect(redeemCode(otherEmail, mail.code)).rejects.toMatchObject(CODE_INVALID);
  });

  it('is replaced by a newer code', async () => {
    await requestSignInMail(email);

    await expect(redeemCode(email, mail.code)).rejects.toMatchObject(CODE_INVALID);
  });

  it('works after four wrong codes', async () => {
    await submitWrongCodes(MAX_FAILED_ATTEMPTS - 1);

    expect(await redeemCode(email, mail.code)).toHaveProperty('customToken');
  });

  it('is refused after five wrong codes', async () => {
    await submitWrongCodes(MAX_FAILED_ATTEMPTS);

    await expect(redeemCode(email, mail.code)).rejects.toMatchObject(CODE_INVALID);
  });

  it('stays valid when signing the token fails', async () => {
    await redeemWithSigningFailure(email, mail.code);

    expect(await redeemCode(email, mail.code)).toHaveProperty('customToken');
  });
});

it('limits the redemptions of one IP address across e-mail addresses', async () => {
  jest.replaceProperty(SIGN_IN_RATE_LIMITS.redemptionByIpAddress, 'maxCount', 1);
  const api = createSignedOutApi();
  const submitWrongCode = () =>
    api.redeemSignInCode({ email: createTestEmail(), code: WRONG_CODE });
  await expect(submitWrongCode()).rejects.toMatchObject(CODE_INVALID);

  await expect(submitWrongCode()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

describe('a verified password account', () => {
  it('keeps its password', async () => {
    const { uid, email, password } = await createTestAccount();
    await getAuth().updateUser(uid, { emailVerified: true });

    const session = await signInByLink(email);

    expect(session).toMatchObject({ claims: { uid }, wasPasswordReplaced: false });
    expect(await callAuthApi('signInWithPassword', { email, password })).toHaveProperty('idToken');
  });
});

describe('an unverified password account, which someone else may have created', () => {
  it('loses its password', async () => {
    const { uid, email, password } = await createTestAccount();

    const session = await signInByLink(email);

    expect(session).toMatchObject({ claims: { uid }, wasPasswordReplaced: true });
    expect(await callAuthApi('signInWithPassword', { email, password })).toHaveProperty('error');
  });

  it('accepts the new session only', async () => {
    const account = await createTestAccount();

    const session = await signInByLink(account.email);

    await expect(registerDevice(session.api)).resolves.toBeNull();
    await expect(registerDevice(account.api)).rejects.toMatchObject(SESSION_REVOKED);
  });

  it('loses its push devices', async () => {
    const account = await createTestAccount();
    await registerDevice(account.api);

    await signInByLink(account.email);

    const devices = await collections.pushDevices.where('accountId', '==', account.uid).get();
    expect(devices.size).toBe(0);
  });

  it('refuses an earlier session when the terms are accepted only afterwards', async () => {
    const user = await createTestUser();
    const session = await signInByLink(user.email);

    await session.api.createAccount(TERMS_ACCEPTANCE);

    await expect(registerDevice(user.api)).rejects.toMatchObject(SESSION_REVOKED);
  });

  it('does not let an earlier session accept the terms', async () => {
    const user = await createTestUser();

    await signInByLink(user.email);

    await expect(user.api.createAccount(TERMS_ACCEPTANCE)).rejects.toMatchObject(SESSION_REVOKED);
  });

  it('reports the replaced password on the retry after a signing failure', async () => {
    const { email } = await createTestAccount();
    const { code } = await requestSignInMail(email);
    await redeemWithSigningFailure(email, code);

    expect(await redeemCode(email, code)).toMatchObject({ wasPasswordReplaced: true });
  });
});
