import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { Message } from '@domain/chat';
import { getPairId } from '@domain/ids';
import { SECOND_MS } from '@domain/time';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsAppActive } from '@/hooks/connectivity/useIsAppActive';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useUnreadConversations } from './useUnreadCounts';

const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Marks the conversation read while it is on screen. `messages` is newest first. */
export function useMarkConversationRead(
  otherProfileId: string,
  messages: readonly Message[],
): void {
  const { api } = useServices();
  const profileId = useActiveProfile().id;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const conversationId = getPairId(profileId, otherProfileId);
  const conversation = useUnreadConversations().find(({ id }) => id === conversationId);
  const { mutate: markRead, error } = useMutation({
    mutationFn: () => api.markConversationRead({ profileId, otherProfileId }),
    meta: { isErrorShownInline: true },
  });

  const lastReceivedId = messages.find((message) => message.senderProfileId !== profileId)?.id;
  const hasUnread = !!lastReceivedId && !!conversation?.unreadProfileIds.includes(profileId);
  const shouldMarkRead = hasUnread && isFocused && isAppActive && isOnline;

  // `lastReceivedId` repeats the request for a message that arrives before the count has reached 0.
  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [shouldMarkRead, lastReceivedId, markRead]);

  // The mutation's own `retry` would continue after the user has left the conversation.
  useEffect(() => {
    if (!shouldMarkRead || !error) return;
    const timeoutId = setTimeout(() => markRead(), RETRY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldMarkRead, error, markRead]);
}
