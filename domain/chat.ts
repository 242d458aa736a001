import { MAX_MESSAGE_LENGTH } from './limits';
import type { EpochMs } from './time';
import { multilineSchema } from './validation';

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
