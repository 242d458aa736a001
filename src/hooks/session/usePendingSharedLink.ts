import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { findSharedItemPath } from '@domain/links';
import type { Session } from '@/contexts/SessionContext';

/** The route guards drop a shared link that arrives before sign-in. This opens it afterwards. */
export function usePendingSharedLink(status: Session['status']): void {
  const url = useLinkingURL();
  const lastSeenUrl = useRef<string | null>(null);
  const pendingPath = useRef<string | null>(null);

  useEffect(() => {
    if (status === 'loading' || status === 'failed') return;
    if (url && url !== lastSeenUrl.current) {
      lastSeenUrl.current = url;
      if (status !== 'ready') pendingPath.current = findSharedItemPath(url) ?? pendingPath.current;
    }
    if (status === 'ready' && pendingPath.current) {
      router.navigate(pendingPath.current);
      pendingPath.current = null;
    }
  }, [url, status]);
}
