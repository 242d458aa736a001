import { useState, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { findDraft } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';

/**
 * One property of a stored draft, undefined until the draft is first saved. It keeps its last value
 * after the draft is deleted, so that the composer does not change while it animates away.
 */
export function useDraftProperty<Key extends keyof PostDraft>(
  draftId: string,
  key: Key,
): PostDraft[Key] | undefined {
  const { localStore } = useServices();
  const value = useSyncExternalStore(
    localStore.subscribe,
    () => findDraft(localStore, draftId)?.[key],
  );
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return lastValue;
}
