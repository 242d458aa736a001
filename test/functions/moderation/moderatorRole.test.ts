import { getAuth } from 'firebase-admin/auth';
import { collections } from '@functions/core/collections';
import { setModeratorRole } from '@functions/moderation/setModeratorRole';
import {
  callAuthApi,
  createHttpApi,
  createTestAccount,
  createTestUser,
} from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { fetchDocument } from '@test/support/storedState';

async function fetchRoleAndClaim({ uid }) {
  const { role } = await fetchDocument(collections.accounts, uid);
  const { customClaims } = await getAuth().getUser(uid);
  return { role, claim: customClaims.moderator };
}

it('grants the role and the claim', async () => {
  const account = await createTestAccount();

  await setModeratorRole(account.email, true);

  expect(await fetchRoleAndClaim(account)).toEqual({ role: 'moderator', claim: true });
});

it('revokes the role and the claim', async () => {
  const account = await createTestAccount();
  await setModeratorRole(account.email, true);

  await setModeratorRole(account.email, false);

  expect(await fetchRoleAndClaim(account)).toEqual({ role: 'user', claim: false });
});

it('refuses a token that still has the claim after the role is revoked', async () => {
  const { email, password } = await createTestAccount();
  await setModeratorRole(email, true);
  const { idToken } = await callAuthApi('signInWithPassword', { email, password });
  await setModeratorRole(email, false);

  const result = createHttpApi(idToken).setBlockedTerm({ term: createTestId(), isBlocked: true });

  await expect(result).rejects.toMatchObject({ code: 'MODERATOR_REQUIRED' });
});

it('rejects a user without an account with ACCOUNT_NOT_FOUND', async () => {
  const { email } = await createTestUser();

  await expect(setModeratorRole(email, true)).rejects.toMatchObject({ code: 'ACCOUNT_NOT_FOUND' });
});
