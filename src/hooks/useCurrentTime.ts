import { useSyncExternalStore } from 'react';
import { MINUTE_MS, type EpochMs } from '@domain/time';

function subscribeToMinutes(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(intervalId);
}

/** A snapshot that is stable within a minute and never earlier than the current time. */
function getEndOfMinute(): EpochMs {
  return (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS - 1;
}

/** The current time for rendering. It changes once a minute. */
export function useCurrentTime(): EpochMs {
  return useSyncExternalStore(subscribeToMinutes, getEndOfMinute);
}
