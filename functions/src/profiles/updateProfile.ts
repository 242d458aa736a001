import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { summarizeProfile, type Profile } from '@domain/profile';
import type { AccountContext } from '../core/context';
import { convertFromStored, type Stored } from '../core/stored';
import { runTransaction } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { releaseHandle } from './handles';
import { loadProfile } from './loadProfile';
import { buildProfileContent, prepareProfileSave } from './profileContent';

/** Posts copy the author's summary, and follow the author's choice to be less precisely located. */
function isPostSyncNeeded(previous: Stored<Profile>, updated: Stored<Profile>): boolean {
  return (
    !isDeepStrictEqual(summarizeProfile(previous), summarizeProfile(updated)) ||
    previous.locationPrecision !== updated.locationPrecision
  );
}

export async function applyProfileUpdate(
  transaction: Transaction,
  { profileId, fields }: ParsedInput<'updateProfile'>,
  context: AccountContext,
): Promise<Profile> {
  const previous = await loadProfile(transaction, profileId);
  const updated = { ...previous, ...buildProfileContent(profileId, fields) };
  const saveProfile = await prepareProfileSave(transaction, updated, fields.whatsapp, context);

  saveProfile();
  if (previous.handle !== updated.handle) {
    releaseHandle(transaction, previous.handle, context.account.id, context.now);
  }
  if (isPostSyncNeeded(previous, updated)) {
    enqueueJob(transaction, 'syncProfilePosts', profileId, context.now);
  }
  return convertFromStored<Profile>(updated);
}

export function updateProfile(
  input: ParsedInput<'updateProfile'>,
  context: AccountContext,
): Promise<Profile> {
  return runTransaction((transaction) => applyProfileUpdate(transaction, input, context));
}
