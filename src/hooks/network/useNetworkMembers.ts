import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ProfileNetwork } from '@domain/connection';
import type { Profile } from '@domain/profile';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { getProfileQueryOptions } from '@/hooks/profiles/profileQueries';
import { useNetwork } from './networkQueries';

const PAGE_SIZE = 20;

/** `profile` is null when it has been hidden or deleted. Its row stays, so it can be removed. */
export type NetworkMember = { id: string; profile: Profile | null };

/** One list of the network, latest first, reading a page of profiles at a time. Null is no list. */
export function useNetworkMembers(listName: keyof ProfileNetwork | null): ListState<NetworkMember> {
  const { firestore } = useServices();
  const isFocused = useIsFocused();
  const network = useNetwork();
  const listId = `${useActiveProfile().id}/${listName}`;
  const [rowCounts, setRowCounts] = useState<Record<string, number>>({});
  const rowCount = rowCounts[listId] ?? PAGE_SIZE;

  const memberIds = listName && network.data ? network.data[listName] : [];
  const visibleIds = memberIds.slice(-rowCount).reverse();
  const lookups = useQueries({
    queries: visibleIds.map((id) => ({
      ...getProfileQueryOptions(firestore, id),
      enabled: isFocused,
    })),
  });
  const items = visibleIds.flatMap((id, index) => {
    const profile = lookups[index]?.data;
    return profile === undefined ? [] : { id, profile };
  });
  const isPending = lookups.some((lookup) => lookup.isPending);
  const failedLookups = lookups.filter((lookup) => lookup.isLoadingError);
  const hasFailed = failedLookups.length > 0;

  function retry(): void {
    network.retry();
    failedLookups.forEach((lookup) => void lookup.refetch());
  }

  function showNextPage(): void {
    setRowCounts({ ...rowCounts, [listId]: rowCount + PAGE_SIZE });
  }

  return {
    items,
    isLoading: network.isLoading || isPending,
    isError: hasFailed || (!network.data && !!network.error),
    onRetry: retry,
    hasNextPage: rowCount < memberIds.length,
    isLoadingNextPage: isPending && items.length > 0,
    isNextPageError: hasFailed && items.length > 0,
    onLoadNextPage: hasFailed ? retry : showNextPage,
  };
}
