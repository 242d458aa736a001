export const NETWORK_SEGMENTS = ['connected', 'received', 'sent', 'activity'] as const;

export type NetworkSegment = (typeof NETWORK_SEGMENTS)[number];
