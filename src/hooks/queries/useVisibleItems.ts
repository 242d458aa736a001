import { useEffect, useEffectEvent } from 'react';
import { canLoadNextPage, type ListState } from '@/components/ui/listState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

/** `list` without the items of blocked profiles. */
export function useVisibleItems<T>(
  list: ListState<T>,
  getProfileId: (item: T) => string,
): ListState<T> {
  const isProfileVisible = useIsProfileVisible();
  const items = list.items.filter((item) => isProfileVisible(getProfileId(item)));

  // A page of blocked profiles leaves nothing to scroll, so scrolling cannot load the next one.
  const needsNextPage = items.length === 0 && canLoadNextPage(list);
  const loadNextPage = useEffectEvent(() => list.onLoadNextPage?.());
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage]);

  return { ...list, items, isLoading: list.isLoading || list.isLoadingNextPage || needsNextPage };
}
