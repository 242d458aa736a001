import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPairId } from '@domain/ids';
import Banner from '@/components/ui/Banner';
import ScreenFrame from '@/components/ui/ScreenFrame';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useMessages, useOriginPostId } from '@/hooks/chat/chatQueries';
import { useMarkConversationRead } from '@/hooks/chat/useMarkConversationRead';
import { useMessageAnnouncement } from '@/hooks/chat/useMessageAnnouncement';
import { useOutbox } from '@/hooks/chat/useOutbox';
import { usePersistedProfileSummary } from '@/hooks/profiles/usePersistedProfileSummary';
import ConversationMenu from './ConversationMenu';
import ConversationTitle from './ConversationTitle';
import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import MessageListPlaceholder from './MessageListPlaceholder';
import MessageMenu from './MessageMenu';
import { buildMessageRows } from './messageRows';
import OriginPostCard from './OriginPostCard';
import UnavailableConversation from './UnavailableConversation';

type Props = { otherProfileId: string; linkedPostId: string | null };

export default function ConversationView({ otherProfileId, linkedPostId }: Props): ReactElement {
  const { t } = useTranslation();
  const profileId = useActiveProfile().id;
  const otherProfile = usePersistedProfileSummary(otherProfileId);
  const originPostId = useOriginPostId(otherProfileId, linkedPostId);
  const messages = useMessages(otherProfileId);
  const outbox = useOutbox(otherProfileId, messages.items);
  useMarkConversationRead(otherProfileId, messages.items);
  const listRef = useRef<LegendListRef>(null);
  // The id stays while the menu closes, so that its content does not vanish during the animation.
  const [menu, setMenu] = useState({ messageId: '', isVisible: false });

  const rows = buildMessageRows({
    profileId,
    messages: messages.items,
    hasOlderMessages: !!messages.hasNextPage,
    outbox,
  });
  useMessageAnnouncement(rows.at(-1));
  const menuRow = rows.find(({ id }) => id === menu.messageId);

  function sendMessage(text: string): void {
    outbox.sendMessage(text, linkedPostId);
    // A list at its end follows by itself, and a scroll command as the composer shrinks stops that.
    const list = listRef.current;
    if (list && !list.getState().isFollowingEnd) void list.scrollToEnd({ animated: false });
  }

  function openMessageMenu(messageId: string): void {
    setMenu({ messageId, isVisible: true });
  }

  const isDeleted = otherProfile === null;
  const isEmpty = rows.length === 0 && !messages.isLoading && !messages.isError;
  if (isDeleted && isEmpty) return <UnavailableConversation reason="unavailable" />;

  return (
    <ScreenFrame
      headerContent={<ConversationTitle profile={otherProfile} />}
      headerActions={<ConversationMenu profileId={otherProfileId} profile={otherProfile} />}
      footer={
        isDeleted ? (
          <Banner icon="block" title={t('errors.CANNOT_MESSAGE')} />
        ) : (
          <MessageComposer otherProfileId={otherProfileId} outbox={outbox} onSend={sendMessage} />
        )
      }
    >
      {!!originPostId && <OriginPostCard postId={originPostId} />}
      {rows.length === 0 ? (
        <MessageListPlaceholder list={messages} />
      ) : (
        <MessageList
          list={{ ...messages, items: rows }}
          listRef={listRef}
          onOpenMenu={openMessageMenu}
        />
      )}
      {menuRow && (
        <MessageMenu
          row={menuRow}
          conversationId={getPairId(profileId, otherProfileId)}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onDiscard={outbox.discardMessage}
        />
      )}
    </ScreenFrame>
  );
}
