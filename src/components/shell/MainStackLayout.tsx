import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import AlertController from '@/components/notifications/AlertController';
import { SearchAreaContext } from '@/contexts/SearchAreaContext';
import { useOrphanedDraftCleanup } from '@/hooks/composer/useOrphanedDraftCleanup';
import { useSearchAreaState } from '@/hooks/location/useSearchAreaState';
import { useRecordActivity } from '@/hooks/profiles/useRecordActivity';

/** Everything that needs an active profile. Detail screens are pushed over the tabs. */
export default function MainStackLayout(): ReactElement {
  const searchArea = useSearchAreaState();
  useRecordActivity();
  useOrphanedDraftCleanup();
  return (
    <SearchAreaContext value={searchArea}>
      {/* On iOS 26, a swipe back from anywhere would take the drags of carousels, sliders and maps. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <AlertController />
    </SearchAreaContext>
  );
}
