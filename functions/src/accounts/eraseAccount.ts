import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { collections } from '../core/collections';
import { createErasureJob, deleteDocumentPage } from '../jobs/erasureJob';
import { mediaFiles } from '../media/mediaUsage';
import { removeUnusedFilePage } from '../media/removeMedia';
import { blocks } from '../safety/blockStore';
import { unblockProfile } from '../safety/unblockProfile';

/** Idempotent. */
export async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** A block applies to `blockedAccountId`, so it is erased with that account, not with a profile. */
async function eraseBlockAgainstAccount(accountId: string): Promise<boolean> {
  const page = await blocks.where('blockedAccountId', '==', accountId).limit(1).get();
  const block = page.docs[0]?.data();
  if (!block) return false;
  await unblockProfile({
    profileId: block.blockerProfileId,
    otherProfileId: block.blockedProfileId,
  });
  return true;
}

/** Erases what belongs to the account itself. Each of its profiles has an eraseProfile job. */
export const eraseAccount = createErasureJob({
  authUser: (accountId) => deleteAuthUser(accountId).then(() => false),
  pushDevices: (accountId) =>
    deleteDocumentPage(collections.pushDevices.where('accountId', '==', accountId)),
  uploads: (accountId) => removeUnusedFilePage(mediaFiles.where('accountId', '==', accountId)),
  blocks: eraseBlockAgainstAccount,
});
