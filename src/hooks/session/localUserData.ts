import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { LocalEntry } from '@/services/localStore';
import type { Services } from '@/services/services';

/** Whose cache and drafts this device holds. */
export const localUserEntry: LocalEntry<{ userId: string; isSignedIn: boolean } | null> = {
  key: 'localUser',
  schema: z.object({ userId: z.string(), isSignedIn: z.boolean() }).nullable(),
  defaultValue: null,
};

export function clearLocalUserData(
  { alerts, localStore, fileStore, reportError }: Services,
  queryClient: QueryClient,
): void {
  queryClient.clear();
  fileStore.clear();
  localStore.clear();
  alerts.cancelAll().catch(reportError);
}
