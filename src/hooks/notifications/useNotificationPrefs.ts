import { useMutation } from '@tanstack/react-query';
import type { NotificationPrefs } from '@domain/notification';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { saveNotificationPrefs, subscribeToNotificationPrefs } from '@/database/notificationPrefs';
import type { LoadState } from '@/hooks/queries/loadState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

type PrefsState = LoadState<NotificationPrefs> & { savePrefs: (prefs: NotificationPrefs) => void };

export function useNotificationPrefs(): PrefsState {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  const state = useLiveQuery<NotificationPrefs>({
    queryKey: ['notificationPrefs', profileId],
    subscribe: (observer) => subscribeToNotificationPrefs(firestore, profileId, observer),
  });
  const { mutate } = useMutation({
    mutationFn: (prefs: NotificationPrefs) => saveNotificationPrefs(firestore, prefs),
  });
  return { ...state, savePrefs: mutate };
}
