import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  compareMatches,
  getMatchFilters,
  matchProfileToPost,
  type ProfileMatch,
} from '@domain/matching';
import type { Post } from '@domain/post';
import type { Profile } from '@domain/profile';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { fetchNearbyProfiles } from '@/database/nearbyProfiles';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { useErrorMessage } from '@/i18n/errorMessages';

/** A nearest-first search has no cursor, so "Show more" repeats it with the larger limit. */
const MATCH_LIMITS = { initial: 20, extended: 100 };

export type MatchedProfile = { profile: Profile; match: ProfileMatch };

type PostMatches = {
  list: ListState<MatchedProfile>;
  /** Null when there is no more to show. */
  showMore: (() => void) | null;
  isLoadingMore: boolean;
};

export function usePostMatches(post: Post, radiusKm: number): PostMatches {
  const { firestore } = useServices();
  const { account } = useAccountData();
  const isProfileVisible = useIsProfileVisible();
  const getErrorMessage = useErrorMessage();
  const [limit, setLimit] = useState(MATCH_LIMITS.initial);
  const filters = getMatchFilters(post);
  const search = filters && { center: { lat: post.lat, lng: post.lng }, radiusKm, filters, limit };
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['postMatches', search],
    queryFn: search ? () => fetchNearbyProfiles(firestore, search) : skipToken,
    placeholderData: keepPreviousData,
  });

  const items = (data?.items ?? [])
    .filter(({ id }) => isProfileVisible(id) && !account.profileIds.includes(id))
    .flatMap((profile) => {
      const match = matchProfileToPost(profile, post);
      return match ? { profile, match } : [];
    })
    .sort((first, second) => compareMatches(first.match, second.match));
  const hasMore = !!data?.isTruncated && (limit === MATCH_LIMITS.initial || isPlaceholderData);

  return {
    list: {
      items,
      isLoading: isFetching,
      isError: error !== null,
      errorMessage: error ? getErrorMessage(error) : undefined,
      onRetry: refetch,
    },
    showMore: hasMore ? () => setLimit(MATCH_LIMITS.extended) : null,
    isLoadingMore: isPlaceholderData,
  };
}
