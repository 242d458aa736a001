import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallableInput } from '@domain/callables';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { subscribeToBlockedTerms } from '@/database/moderation';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

export function useBlockedTerms(): ListState<string> {
  const { firestore } = useServices();
  const { data, isLoading, error, retry } = useLiveQuery<string[]>({
    queryKey: ['blockedTerms'],
    subscribe: (observer) => subscribeToBlockedTerms(firestore, observer),
  });
  return { items: data ?? [], isLoading, isError: error !== null, onRetry: retry };
}

export function useSetBlockedTerm(): UseMutationResult<
  unknown,
  Error,
  CallableInput<'setBlockedTerm'>
> {
  const { api } = useServices();
  return useMutation({ mutationFn: (input) => api.setBlockedTerm(input) });
}
