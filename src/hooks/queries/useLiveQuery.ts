import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppError, getErrorCode } from '@domain/errors';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { useServices } from '@/contexts/ServicesContext';
import type { DataObserver, Unsubscribe } from '@/database/firestoreReads';
import { reconnectToServer } from '@/database/serverConnection';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import type { LoadState } from './loadState';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';

type Options<T> = {
  /** Must include every value that `subscribe` depends on. */
  queryKey: QueryKey;
  /** Null detaches the listener and keeps its data, as for a screen that is not focused. */
  subscribe: ((observer: DataObserver<T>) => Unsubscribe) | null;
  isPersisted?: boolean;
};

const MAX_RETRY_DELAY_MS = MINUTE_MS;
const OFFLINE_ERROR = new AppError('NETWORK_UNAVAILABLE', 'The listener has no data while offline');

/**
 * Keeps a Firestore listener's result in the query cache, and reattaches after an error. The SDK
 * shares one target among identical listeners, so a second caller costs no reads.
 */
export function useLiveQuery<T>({ queryKey, subscribe, isPersisted }: Options<T>): LoadState<T> {
  const { firestore, reportError } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data } = useQuery<T>({
    queryKey,
    queryFn: skipToken,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
  const [failure, setFailure] = useState<{ keyHash: string; error: unknown } | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const consecutiveErrorCount = useRef(0);
  const keyHash = hashKey(queryKey);
  const isEnabled = subscribe !== null;

  const attachListener = useEffectEvent(() => {
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe?.({
      onData(newData) {
        queryClient.setQueryData(queryKey, newData);
        setFailure(null);
        consecutiveErrorCount.current = 0;
      },
      onError(error) {
        if (getErrorCode(error) === 'UNKNOWN') reportError(error);
        setFailure({ keyHash, error });
        const delayMs = Math.min(
          SECOND_MS * 2 ** consecutiveErrorCount.current,
          MAX_RETRY_DELAY_MS,
        );
        consecutiveErrorCount.current += 1;
        retryTimeoutId ??= setTimeout(() => setRetryCount(retryCount + 1), delayMs);
      },
    });
    return () => {
      clearTimeout(retryTimeoutId);
      unsubscribe?.();
    };
  });
  useEffect(() => attachListener(), [keyHash, isEnabled, retryCount]);

  function retry(): void {
    if (isOnline) setRetryCount(retryCount + 1);
    else void reconnectToServer(firestore);
  }

  const listenerError = failure?.keyHash === keyHash ? failure.error : null;
  const error = listenerError ?? (data === undefined && !isOnline ? OFFLINE_ERROR : null);
  return { data, isLoading: data === undefined && error === null, error, retry };
}
