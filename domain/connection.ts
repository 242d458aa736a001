import type { EpochMs } from './time';

export type Connection = {
  /** See getPairId. */
  id: string;
  fromProfileId: string;
  toProfileId: string;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: EpochMs;
  respondedAt: EpochMs | null;
};

/**
 * `networks/{profileId}`: the profile's connections as profile ids, oldest first. It changes in the
 * same transaction as the connection, so the app reads one document for any number of them.
 */
export type ProfileNetwork = {
  connectedIds: string[];
  sentRequestIds: string[];
  receivedRequestIds: string[];
};

export const EMPTY_NETWORK: ProfileNetwork = {
  connectedIds: [],
  sentRequestIds: [],
  receivedRequestIds: [],
};
