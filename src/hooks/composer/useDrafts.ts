import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { readDrafts } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';

function skipSubscription(): () => void {
  return () => {};
}

/** The active profile's drafts. A screen beneath the composer does not render for a keystroke. */
export function useDrafts(): PostDraft[] {
  const { localStore } = useServices();
  const activeProfileId = useActiveProfile().id;
  const subscribe = useIsFocused() ? localStore.subscribe : skipSubscription;
  const drafts = useSyncExternalStore(subscribe, () => readDrafts(localStore));
  return drafts.filter(({ profileId }) => profileId === activeProfileId);
}
