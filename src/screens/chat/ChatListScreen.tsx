import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@domain/chat';
import ConversationRow from '@/components/chat/ConversationRow';
import OtherProfilesUnread from '@/components/chat/OtherProfilesUnread';
import NotificationBell from '@/components/notifications/NotificationBell';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useConversations } from '@/hooks/chat/chatQueries';
import { useUnreadConversations, useUnreadCounts } from '@/hooks/chat/useUnreadCounts';

export default function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  const conversations = useConversations();
  const unreadConversations = useUnreadConversations();
  const totalUnreadCount = useUnreadCounts()[activeProfile.id];

  // Older pages are not live, so each row's count comes from the listener that feeds the badge.
  function renderRow(conversation: Conversation): ReactElement {
    const unreadConversation = unreadConversations.find(({ id }) => id === conversation.id);
    const unreadCount = unreadConversation?.unreadCounts[activeProfile.id] ?? 0;
    return <ConversationRow conversation={conversation} unreadCount={unreadCount} />;
  }

  const actingAs = t('chat.actingAs', { name: activeProfile.name });
  const subtitle = totalUnreadCount
    ? `${actingAs} · ${t('chat.unreadCount', { count: totalUnreadCount })}`
    : actingAs;
  return (
    <ListScreen
      isTabScreen
      title={t('shell.tabs.chats')}
      subtitle={subtitle}
      headerActions={<NotificationBell />}
      listHeader={<OtherProfilesUnread />}
      list={conversations}
      getItemKey={({ id }) => id}
      renderItem={renderRow}
      estimatedItemSize={76}
      skeleton={<ProfileRowsSkeleton />}
      emptyView={
        <EmptyView
          icon="chat"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
          action={{
            label: t('chat.findPeople'),
            icon: 'map',
            onPress: () => router.navigate('/map'),
          }}
        />
      }
    />
  );
}
