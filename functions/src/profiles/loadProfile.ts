import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import type { Profile } from '@domain/profile';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { readDocument } from '../core/transaction';

export async function loadProfile(
  transaction: Transaction,
  profileId: string,
): Promise<Stored<Profile>> {
  const profile = await readDocument(transaction, collections.profiles.doc(profileId));
  if (!profile) throw new AppError('PROFILE_NOT_FOUND', `Profile ${profileId} does not exist`);
  return profile;
}

/** Loads a profile that is about to publish or contact someone, which a hidden profile cannot. */
export async function loadActingProfile(
  transaction: Transaction,
  profileId: string,
): Promise<Stored<Profile>> {
  const profile = await loadProfile(transaction, profileId);
  if (profile.hidden) throw new AppError('PROFILE_HIDDEN', `Profile ${profileId} is hidden`);
  return profile;
}
