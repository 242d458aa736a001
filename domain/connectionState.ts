import type { ProfileNetwork } from './connection';

export type ConnectionState = 'none' | 'sent' | 'received' | 'connected';

/** The names of the callables that change a connection. */
export type ConnectionAction =
  'requestConnection' | 'acceptConnection' | 'declineConnection' | 'removeConnection';

export type ConnectionChange = { action: ConnectionAction; otherProfileId: string };

/** An action leaves any state that it does not list unchanged, so applying it twice is safe. */
const TRANSITIONS: Record<ConnectionAction, Partial<Record<ConnectionState, ConnectionState>>> = {
  requestConnection: { none: 'sent', received: 'connected' },
  acceptConnection: { received: 'connected' },
  declineConnection: { received: 'none' },
  removeConnection: { sent: 'none', connected: 'none' },
};

export function getConnectionState(
  network: ProfileNetwork,
  otherProfileId: string,
): ConnectionState {
  if (network.connectedIds.includes(otherProfileId)) return 'connected';
  if (network.receivedRequestIds.includes(otherProfileId)) return 'received';
  return network.sentRequestIds.includes(otherProfileId) ? 'sent' : 'none';
}

/** Predicts the network that the server stores after the change, for optimistic updates. */
export function applyConnectionChange(
  network: ProfileNetwork,
  { action, otherProfileId }: ConnectionChange,
): ProfileNetwork {
  const nextState = TRANSITIONS[action][getConnectionState(network, otherProfileId)];
  if (!nextState) return network;

  function updateIds(profileIds: string[], listState: ConnectionState): string[] {
    return listState === nextState
      ? [...profileIds, otherProfileId]
      : profileIds.filter((id) => id !== otherProfileId);
  }

  return {
    connectedIds: updateIds(network.connectedIds, 'connected'),
    sentRequestIds: updateIds(network.sentRequestIds, 'sent'),
    receivedRequestIds: updateIds(network.receivedRequestIds, 'received'),
  };
}
