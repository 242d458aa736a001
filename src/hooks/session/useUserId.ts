import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import { clearLocalUserData, localUserEntry } from './localUserData';

/**
 * The signed-in uid: null while signed out, undefined while unknown. Firebase Auth asks the network
 * before its first report, so until then this is the user who was signed in at the last run.
 */
export function useUserId(): string | null | undefined {
  const services = useServices();
  const queryClient = useQueryClient();
  const [localUser] = useLocalValue(localUserEntry);
  const [hasAuthReported, setHasAuthReported] = useState(false);

  useEffect(() => {
    const { auth, localStore } = services;
    return auth.subscribeToUserId((userId) => {
      const previousUser = localStore.read(localUserEntry);
      if (userId === null) {
        // An expired session keeps the drafts for the same user's next sign-in.
        localStore.write(localUserEntry, previousUser && { ...previousUser, isSignedIn: false });
      } else {
        if (userId !== previousUser?.userId) clearLocalUserData(services, queryClient);
        localStore.write(localUserEntry, { userId, isSignedIn: true });
      }
      setHasAuthReported(true);
    });
  }, [services, queryClient]);

  if (localUser?.isSignedIn) return localUser.userId;
  return hasAuthReported ? null : undefined;
}
