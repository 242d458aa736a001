import { useAccountData } from '@/contexts/SessionContext';

/** Whether `profileId` belongs to the signed-in account. It need not be the active profile. */
export function useIsOwnProfile(profileId: string): boolean {
  return useAccountData().account.profileIds.includes(profileId);
}
