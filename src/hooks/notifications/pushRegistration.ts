import { noop, onlineManager, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { z } from 'zod';
import { SECOND_MS } from '@domain/time';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import type { LocalEntry } from '@/services/localStore';
import type { Services } from '@/services/services';

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

const deviceTokenEntry: LocalEntry<string | null> = {
  key: 'pushDeviceToken',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Registers the device once a session. As a query, it is retried when the network returns. */
export function usePushRegistration(): void {
  const { api, localStore, push } = useServices();
  const accountId = useAccountData().account.id;
  useQuery({
    queryKey: ['pushDevice', accountId],
    async queryFn() {
      const deviceToken = await push.register();
      if (deviceToken === null) return null;
      localStore.write(deviceTokenEntry, deviceToken);
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await api.registerPushDevice({ deviceToken, platform });
      return deviceToken;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * Never rejects and waits only briefly, because sign-out must not depend on the network. A token
 * that stays registered moves to the next account that registers it.
 */
export async function removePushRegistration({ api, localStore }: Services): Promise<void> {
  const deviceToken = localStore.read(deviceTokenEntry);
  if (deviceToken === null || !onlineManager.isOnline()) return;
  await Promise.race([
    api.unregisterPushDevice({ deviceToken }).catch(noop),
    new Promise((resolve) => setTimeout(resolve, UNREGISTER_TIMEOUT_MS)),
  ]);
}
