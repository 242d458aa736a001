import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from '@domain/errors';
import { MINUTE_MS } from '@domain/time';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { translateError } from '@/i18n/errorMessages';
import type { Services } from '@/services/services';
import { restoreQueryCache } from './queryPersistence';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    /** A failed mutation shows a toast unless its screen shows the error itself. */
    mutationMeta: { isErrorShownInline?: boolean };
  }
}

const DEFAULT_STALE_TIME_MS = 5 * MINUTE_MS;

export function createQueryClient({ localStore, reportError }: Services): QueryClient {
  function reportIfUnexpected(error: unknown): void {
    if (getErrorCode(error) === 'UNKNOWN') reportError(error);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportIfUnexpected }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        reportIfUnexpected(error);
        if (!mutation.meta?.isErrorShownInline) showToast(translateError(error, i18n.t));
      },
    }),
    // networkMode 'always': offline, a request fails at once instead of pausing behind a skeleton.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        refetchOnReconnect: true,
        retry: (failureCount) => failureCount === 0 && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
  restoreQueryCache(queryClient, localStore);
  return queryClient;
}
