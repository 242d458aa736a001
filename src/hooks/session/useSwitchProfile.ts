import { z } from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { updateAccount } from '@/database/accounts';
import type { LocalEntry } from '@/services/localStore';

export const activeProfileIdEntry: LocalEntry<string | null> = {
  key: 'activeProfileId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Switches at once, also offline, and records the choice for the account's next device. */
export function useSwitchProfile(): (profileId: string) => void {
  const { firestore, localStore, reportError } = useServices();
  const accountId = useAccountData().account.id;
  return (profileId) => {
    localStore.write(activeProfileIdEntry, profileId);
    updateAccount(firestore, accountId, { activeProfileId: profileId }).catch(reportError);
  };
}
