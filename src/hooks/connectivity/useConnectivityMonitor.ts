import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { reconnectToServer, subscribeToServerReachability } from '@/database/serverConnection';
import { useIsAppActive } from './useIsAppActive';

/** A stream restart reports the server as unreachable for a moment, which must show no banner. */
const OFFLINE_DEBOUNCE_MS = 1500;

// NetInfo only says when to probe Firestore, so it needs no requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Sets the online state from whether Firestore can reach its server. Mount it once. */
export function useConnectivityMonitor(userId: string | null): void {
  const { firestore } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (userId === null) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToServerReachability(firestore, userId, (isReachable) => {
      clearTimeout(timeoutId);
      if (isReachable) onlineManager.setOnline(true);
      else timeoutId = setTimeout(() => onlineManager.setOnline(false), OFFLINE_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      onlineManager.setOnline(true);
    };
  }, [firestore, userId]);

  useEffect(() => {
    let wasConnected: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasConnected !== null && isConnected !== wasConnected) void reconnectToServer(firestore);
      wasConnected = isConnected;
    });
  }, [firestore]);

  useEffect(() => {
    focusManager.setFocused(isAppActive);
    if (isAppActive && !onlineManager.isOnline()) void reconnectToServer(firestore);
  }, [firestore, isAppActive]);
}
