import { Timestamp } from 'firebase-admin/firestore';
import { getActivityDay } from '@domain/activity';
import type { ParsedInput } from '@domain/callables';
import { EMPTY_NETWORK } from '@domain/connection';
import { AppError } from '@domain/errors';
import { MAX_PROFILES_PER_ACCOUNT } from '@domain/limits';
import type { Profile } from '@domain/profile';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { convertFromStored, type Stored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';
import { buildProfileContent, prepareProfileSave } from './profileContent';
import { applyProfileUpdate } from './updateProfile';

export function createProfile(
  { newProfileId, fields }: ParsedInput<'createProfile'>,
  context: AccountContext,
): Promise<Profile> {
  const accountReference = collections.accounts.doc(context.account.id);
  const accessReference = collections.profileAccess.doc(newProfileId);

  return runTransaction(async (transaction) => {
    // Reading the account in the transaction makes the limit hold under concurrent requests.
    const [account, access] = await Promise.all([
      readDocument(transaction, accountReference),
      readDocument(transaction, accessReference),
    ]);
    if (!account) throw new AppError('ACCOUNT_NOT_FOUND', `${accountReference.path} was deleted`);
    // A retry after a lost response.
    if (account.profileIds.includes(newProfileId)) {
      return applyProfileUpdate(transaction, { profileId: newProfileId, fields }, context);
    }
    if (access) throw new AppError('PERMISSION_DENIED', `newProfileId ${newProfileId} is not new`);
    if (account.profileIds.length >= MAX_PROFILES_PER_ACCOUNT) {
      throw new AppError(
        'PROFILE_LIMIT_REACHED',
        `The account already has ${MAX_PROFILES_PER_ACCOUNT} profiles`,
      );
    }

    const profile: Stored<Profile> = {
      ...buildProfileContent(newProfileId, fields),
      hidden: false,
      lastActiveAt: Timestamp.fromMillis(getActivityDay(context.now.toMillis())),
      createdAt: context.now,
    };
    const saveProfile = await prepareProfileSave(transaction, profile, fields.whatsapp, context);

    saveProfile();
    transaction.create(accessReference, { accountId: account.id, blockedAccountIds: [] });
    transaction.create(collections.networks.doc(newProfileId), EMPTY_NETWORK);
    transaction.update(accountReference, {
      profileIds: [...account.profileIds, newProfileId],
      activeProfileId: newProfileId,
    });
    return convertFromStored<Profile>(profile);
  });
}
