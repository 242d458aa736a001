import { getInvisibleProfileIds } from '@domain/block';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';

/**
 * The one visibility filter, since rules cannot filter a list. Apply it when rendering and not when
 * fetching, so that a new block also holds for cached data.
 */
export function useIsProfileVisible(): (profileId: string) => boolean {
  const { blockList } = useAccountData();
  const invisibleIds = getInvisibleProfileIds(blockList, useActiveProfile().id);
  return (profileId) => !invisibleIds.has(profileId);
}
