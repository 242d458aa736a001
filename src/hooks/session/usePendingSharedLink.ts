import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { findSharedItemPath } from '@domain/links';
import type { Session } from '@/contexts/SessionContext';

/** The route guards drop a shared link that arrives before sign-in. This opens it afterwards. */
export function usePendingSharedLink(status: Session['status']): void {
  const url = useLinkingURL();
  const previousUrlRef = useRef<string | null>(null);
  const pendingPathRef = useRef<string | null>(null);

  useEffect(() => {
    if (status === 'loading' || status === 'failed') return;
    if (url && url !== previousUrlRef.current) {
      previousUrlRef.current = url;
      if (status !== 'ready')
        pendingPathRef.current = findSharedItemPath(url) ?? pendingPathRef.current;
    }
    if (status === 'ready' && pendingPathRef.current) {
      router.navigate(pendingPathRef.current);
      pendingPathRef.current = null;
    }
  }, [url, status]);
}
