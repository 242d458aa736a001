import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { SECOND_MS } from '@domain/time';
import type { LocalEntry, LocalStore } from '@/services/localStore';

/** Increment when the shape of any persisted query changes. An older cache is then ignored. */
const CACHE_VERSION = 1;
const SAVE_INTERVAL_MS = SECOND_MS;
/** For each first element of a query key, such as 'messages'. */
const MAX_QUERIES_PER_RESOURCE = 20;

/** Spread into the options of a query that must be available offline and at the next start. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

const persistedQueriesSchema = z.array(
  z.looseObject({
    queryKey: z.array(z.unknown()).readonly(),
    queryHash: z.string(),
    state: z.looseObject({ dataUpdatedAt: z.number() }),
  }),
);

const cacheEntry: LocalEntry<{ version: number; queries: unknown[] }> = {
  key: 'queryCache',
  schema: z.object({ version: z.literal(CACHE_VERSION), queries: persistedQueriesSchema }),
  defaultValue: { version: CACHE_VERSION, queries: [] },
};

/** Synchronous, so the first frame already has the data. */
export function restoreQueryCache(queryClient: QueryClient, localStore: LocalStore): void {
  const { queries } = localStore.read(cacheEntry);
  hydrate(queryClient, { queries } as DehydratedState, {
    defaultOptions: { queries: PERSISTED_QUERY_OPTIONS },
  });
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

function saveQueryCache(queryClient: QueryClient, localStore: LocalStore): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
  });
  const countsByResource = new Map<unknown, number>();
  const recentQueries = queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [resource] }) => {
      const count = (countsByResource.get(resource) ?? 0) + 1;
      countsByResource.set(resource, count);
      return count <= MAX_QUERIES_PER_RESOURCE;
    })
    // A query whose refetch failed still has data, which must be restored without the error.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
  localStore.write(cacheEntry, { version: CACHE_VERSION, queries: recentQueries });
}

/** Saves the persisted queries shortly after one changes. Returns a function that stops it. */
export function startPersistingQueries(
  queryClient: QueryClient,
  localStore: LocalStore,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function flushCache(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    saveQueryCache(queryClient, localStore);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.meta?.isPersisted) {
      timeoutId ??= setTimeout(flushCache, SAVE_INTERVAL_MS);
    }
  });
  return () => {
    unsubscribe();
    if (timeoutId) flushCache();
  };
}

export function discardPersistedQueries(localStore: LocalStore): void {
  localStore.write(cacheEntry, cacheEntry.defaultValue);
}
