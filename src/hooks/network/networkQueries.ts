import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import type { ProfileNetwork } from '@domain/connection';
import {
  applyConnectionChange,
  type ConnectionAction,
  type ConnectionChange,
} from '@domain/connectionState';
import { getPairId } from '@domain/ids';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { subscribeToNetwork } from '@/database/networks';
import type { LoadState } from '@/hooks/queries/loadState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { playSelectionHaptic } from '@/utils/haptics';

/** The key of the network's query and of the mutations that change it. */
function getNetworkKey(profileId: string): readonly unknown[] {
  return ['network', profileId];
}

/**
 * The active profile's network without blocked profiles. Pending changes are applied over the
 * server's data, so a change shows at once, persists across snapshots and reverts if it fails.
 */
export function useNetwork(): LoadState<ProfileNetwork> {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  const isProfileVisible = useIsProfileVisible();
  const state = useLiveQuery<ProfileNetwork>({
    queryKey: getNetworkKey(profileId),
    subscribe: (observer) => subscribeToNetwork(firestore, profileId, observer),
    isPersisted: true,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: getNetworkKey(profileId), status: 'pending' },
    select: (mutation) => mutation.state.variables as ConnectionChange,
  });
  if (!state.data) return state;

  const network = pendingChanges.reduce(applyConnectionChange, state.data);
  return {
    ...state,
    data: {
      connectedIds: network.connectedIds.filter(isProfileVisible),
      sentRequestIds: network.sentRequestIds.filter(isProfileVisible),
      receivedRequestIds: network.receivedRequestIds.filter(isProfileVisible),
    },
  };
}

export function useChangeConnection(otherProfileId: string): (action: ConnectionAction) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const profileId = useActiveProfile().id;
  const { mutate } = useMutation({
    mutationKey: getNetworkKey(profileId),
    // Sends one pair's changes in order, so that Cancel cannot overtake its request.
    scope: { id: `connection:${getPairId(profileId, otherProfileId)}` },
    mutationFn: (change: ConnectionChange) =>
      api[change.action]({ profileId, otherProfileId: change.otherProfileId }),
    // The reply can arrive before the listener's snapshot.
    onSuccess(_result, change) {
      queryClient.setQueryData<ProfileNetwork>(
        getNetworkKey(profileId),
        (network) => network && applyConnectionChange(network, change),
      );
    },
  });
  return (action) => {
    playSelectionHaptic();
    mutate({ action, otherProfileId });
  };
}
