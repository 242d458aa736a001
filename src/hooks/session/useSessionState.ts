import { useEffect, useEffectEvent } from 'react';
import { getErrorCode, type ErrorCode } from '@domain/errors';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import type { Session } from '@/contexts/SessionContext';
import { subscribeToAccountData, type AccountData } from '@/database/accounts';
import { useConnectivityMonitor } from '@/hooks/connectivity/useConnectivityMonitor';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import { getAccountQueryKey } from './accountQueryKey';
import { useSignOut } from './useSignOut';
import { activeProfileIdEntry } from './useSwitchProfile';
import { useUserId } from './useUserId';

/** The device starts from the account's active profile, and then keeps its own. */
function useDeviceActiveProfile(data: AccountData | null | undefined): Profile | undefined {
  const { localStore } = useServices();
  const [localProfileId] = useLocalValue(activeProfileIdEntry);
  const profiles = data?.profiles ?? [];
  const activeProfile =
    profiles.find(({ id }) => id === localProfileId) ??
    profiles.find(({ id }) => id === data?.account.activeProfileId) ??
    profiles[0];

  const activeProfileId = activeProfile?.id;
  useEffect(() => {
    if (activeProfileId) localStore.update(activeProfileIdEntry, (id) => id ?? activeProfileId);
  }, [localStore, activeProfileId]);
  return activeProfile;
}

/** A revoked session keeps the drafts for the next sign-in. A deleted account keeps nothing. */
function useSignOutWhenSessionEnds(accountErrorCode: ErrorCode): void {
  const { auth } = useServices();
  const signOutAndClearData = useEffectEvent(useSignOut());
  useEffect(() => {
    if (accountErrorCode === 'SESSION_REVOKED') void auth.signOut();
    if (accountErrorCode === 'ACCOUNT_NOT_FOUND') void signOutAndClearData();
  }, [auth, accountErrorCode]);
}

/** Computes the value of SessionContext. Mount it once. */
export function useSessionState(): Session {
  const { firestore } = useServices();
  const userId = useUserId();
  const { data, error, retry } = useLiveQuery<AccountData | null>({
    queryKey: getAccountQueryKey(userId ?? null),
    subscribe: userId ? (observer) => subscribeToAccountData(firestore, userId, observer) : null,
    isPersisted: true,
  });
  const activeProfile = useDeviceActiveProfile(data);
  useConnectivityMonitor(userId ?? null);
  useSignOutWhenSessionEnds(getErrorCode(error));

  if (userId === null) return { status: 'signedOut' };
  if (data === undefined) return error ? { status: 'failed', retry } : { status: 'loading' };
  if (data === null) return { status: 'needsTerms' };
  if (!activeProfile) return { status: 'needsProfile', ...data };
  return { status: 'ready', activeProfile, ...data };
}
