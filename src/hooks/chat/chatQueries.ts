import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getOtherProfileId, type Conversation, type Message } from '@domain/chat';
import { getPairId } from '@domain/ids';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import {
  createConversationSource,
  createMessageSource,
  fetchConversation,
} from '@/database/conversations';
import { useLiveHistory } from '@/hooks/queries/useLiveHistory';
import { useVisibleItems } from '@/hooks/queries/useVisibleItems';

/** The listener stays attached on blur: reattaching after each chat would bill a page each time. */
export function useConversations(): ListState<Conversation> {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  const isFocused = useIsFocused();
  const history = useLiveHistory({
    queryKey: ['conversations', profileId],
    source: createConversationSource(firestore, profileId),
  });
  // A covered list can lose its layout and report its end, which must not read older pages.
  const list = { ...history, hasNextPage: history.hasNextPage && isFocused };
  return useVisibleItems(list, (conversation) => getOtherProfileId(conversation, profileId));
}

/** Newest first. */
export function useMessages(otherProfileId: string): ListState<Message> {
  const { firestore } = useServices();
  const conversationId = getPairId(useActiveProfile().id, otherProfileId);
  return useLiveHistory({
    queryKey: ['messages', conversationId],
    source: createMessageSource(firestore, conversationId),
    isListening: useIsFocused(),
  });
}

/** The post that the chat was opened from, or else the one that it was last started from. */
export function useOriginPostId(
  otherProfileId: string,
  linkedPostId: string | null,
): string | null {
  const { firestore } = useServices();
  const conversationId = getPairId(useActiveProfile().id, otherProfileId);
  const { data: conversation } = useQuery({
    queryKey: ['conversation', conversationId],
    queryFn: () => fetchConversation(firestore, conversationId),
    enabled: linkedPostId === null,
    staleTime: 0,
  });
  return linkedPostId ?? conversation?.originPostId ?? null;
}
