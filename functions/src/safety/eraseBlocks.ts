import { blocks } from './blockStore';
import { unblockProfile } from './unblockProfile';

const PAGE_SIZE = 50;

/**
 * Erases one page of the blocks that a deleted profile made, and returns whether more may remain.
 * Blocks against the profile stay, because they apply to its whole account.
 */
export async function eraseBlocks(profileId: string): Promise<boolean> {
  const page = await blocks.where('blockerProfileId', '==', profileId).limit(PAGE_SIZE).get();
  // Sequential, because every removal writes the same block list.
  for (const snapshot of page.docs) {
    await unblockProfile({ profileId, otherProfileId: snapshot.data().blockedProfileId });
  }
  return page.size === PAGE_SIZE;
}
