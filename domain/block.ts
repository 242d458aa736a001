/**
 * `blockLists/{accountId}`: what the app needs in order to filter its lists. The `blocks` documents
 * are server-only, because they hold the blocked profile's account id.
 */
export type BlockList = {
  /** By own profile id: the profiles that it has blocked. */
  blockedIdsByProfileId: Record<string, string[]>;
  /** The profiles that have blocked any profile of this account. */
  blockerIds: string[];
};

export const EMPTY_BLOCK_LIST: BlockList = { blockedIdsByProfileId: {}, blockerIds: [] };

/** The profiles that `viewerProfileId` must not see, whichever side blocked. */
export function getInvisibleProfileIds(blockList: BlockList, viewerProfileId: string): Set<string> {
  const blockedIds = blockList.blockedIdsByProfileId[viewerProfileId] ?? [];
  return new Set([...blockedIds, ...blockList.blockerIds]);
}
