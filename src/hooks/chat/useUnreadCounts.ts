import { countUnreadMessages, type Conversation } from '@domain/chat';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { subscribeToUnreadConversations } from '@/database/conversations';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

/** The conversations in which any of the account's profiles has unread messages. */
export function useUnreadConversations(): Conversation[] {
  const { firestore } = useServices();
  const { profileIds } = useAccountData().account;
  const { data } = useLiveQuery<Conversation[]>({
    queryKey: ['unreadConversations', profileIds],
    subscribe: (observer) => subscribeToUnreadConversations(firestore, profileIds, observer),
    isPersisted: true,
  });
  return data ?? [];
}

/** Unread messages by own profile id, without those from blocked profiles. */
export function useUnreadCounts(): Record<string, number> {
  const { account, blockList } = useAccountData();
  const conversations = useUnreadConversations();
  return Object.fromEntries(
    account.profileIds.map((id) => [id, countUnreadMessages(conversations, id, blockList)]),
  );
}

/** The account's profiles, except the active one, that have unread messages. */
export function useOtherProfilesWithUnread(): Profile[] {
  const activeProfileId = useActiveProfile().id;
  const unreadCounts = useUnreadCounts();
  return useAccountData().profiles.filter(({ id }) => id !== activeProfileId && !!unreadCounts[id]);
}
