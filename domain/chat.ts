import { getInvisibleProfileIds, type BlockList } from './block';
import { MAX_MESSAGE_LENGTH } from './limits';
import { truncateText } from './text';
import type { EpochMs } from './time';
import { multilineSchema } from './validation';

const MAX_PREVIEW_LENGTH = 200;

export type Conversation = {
  /** See getPairId. */
  id: string;
  profileIds: [string, string];
  /** The post that the conversation was last started from. */
  originPostId: string | null;
  lastMessageId: string;
  lastMessageAt: EpochMs;
  lastMessageText: string;
  lastSenderProfileId: string;
  /** By profile id: the other party's messages with `readAt` null. */
  unreadCounts: Record<string, number>;
  /** The profiles whose unread count is positive. One listener on it feeds every badge. */
  unreadProfileIds: string[];
};

export type Message = {
  id: string;
  conversationId: string;
  senderProfileId: string;
  /** Blank while `hidden` is true. */
  text: string;
  hidden: boolean;
  createdAt: EpochMs;
  readAt: EpochMs | null;
};

export const messageTextSchema = multilineSchema
  .min(1, 'textRequired')
  .max(MAX_MESSAGE_LENGTH, 'messageTooLong');

/** A conversation's `lastMessageText`: enough for a list row or an alert. */
export function buildMessagePreview(text: string): string {
  return truncateText(text, MAX_PREVIEW_LENGTH);
}

export function buildUnreadFields(
  unreadCounts: Conversation['unreadCounts'],
): Pick<Conversation, 'unreadCounts' | 'unreadProfileIds'> {
  const unreadProfileIds = Object.entries(unreadCounts)
    .filter(([, unreadCount]) => unreadCount > 0)
    .map(([profileId]) => profileId);
  return { unreadCounts, unreadProfileIds };
}

export function getOtherProfileId({ profileIds }: Conversation, profileId: string): string {
  return profileIds[0] === profileId ? profileIds[1] : profileIds[0];
}

/** A conversation with a blocked profile cannot be opened, so its messages do not count. */
export function countUnreadMessages(
  conversations: readonly Conversation[],
  profileId: string,
  blockList: BlockList,
): number {
  const invisibleIds = getInvisibleProfileIds(blockList, profileId);
  return conversations
    .filter((conversation) => !invisibleIds.has(getOtherProfileId(conversation, profileId)))
    .reduce((total, { unreadCounts }) => total + (unreadCounts[profileId] ?? 0), 0);
}
