import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getActivityDay } from '@domain/activity';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsAppActive } from '@/hooks/connectivity/useIsAppActive';
import { useCanWrite } from '@/hooks/session/useCanWrite';

/** Keeps the active profile's `lastActiveAt` current, with at most one write a day. Mount it once. */
export function useRecordActivity(): void {
  const { api } = useServices();
  const { id: profileId, lastActiveAt } = useActiveProfile();
  const isAppActive = useIsAppActive();
  const canWrite = useCanWrite();
  const { mutate: recordActivity } = useMutation({
    mutationFn: (activeProfileId: string) => api.recordActivity({ profileId: activeProfileId }),
    // No toast: the user did not start this, and the next return to the app tries again.
    meta: { isErrorShownInline: true },
  });

  useEffect(() => {
    const isOutdated = lastActiveAt < getActivityDay(Date.now());
    if (isAppActive && canWrite && isOutdated) recordActivity(profileId);
  }, [isAppActive, canWrite, profileId, lastActiveAt, recordActivity]);
}
