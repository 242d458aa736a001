import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { fetchOwnWhatsAppNumber } from '@/database/privateProfileDetails';
import type { LoadState } from '@/hooks/queries/loadState';

/** `data` is null for a profile without a number. */
export function useOwnWhatsAppNumber(profileId: string): LoadState<string | null> {
  const { firestore } = useServices();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['ownWhatsAppNumber', profileId],
    queryFn: () => fetchOwnWhatsAppNumber(firestore, profileId),
    // The form saves the number that it starts from, so a cached one could undo a later change.
    gcTime: 0,
  });
  return { data, isLoading, error, retry: refetch };
}
