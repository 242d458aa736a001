import type { Message } from '@domain/chat';
import type { OutboxMessage } from '@domain/outbox';
import { MINUTE_MS, type EpochMs } from '@domain/time';

/** One sender's messages with at most this interval between them share one time caption. */
const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

type MessageContent = {
  id: string;
  text: string;
  time: EpochMs;
  isOwn: boolean;
  isHidden: boolean;
  status: 'sending' | 'failed' | 'sent' | 'read';
};

export type MessageRowData = MessageContent & {
  startsDay: boolean;
  endsGroup: boolean;
  isLastOwnMessage: boolean;
};

type RowSources = {
  profileId: string;
  /** Newest first. */
  messages: readonly Message[];
  hasOlderMessages: boolean;
  outbox: { messages: readonly OutboxMessage[]; hasFailed: boolean };
};

function describeMessage(message: Message, profileId: string): MessageContent {
  return {
    id: message.id,
    text: message.text,
    time: message.createdAt,
    isOwn: message.senderProfileId === profileId,
    isHidden: message.hidden,
    status: message.readAt === null ? 'sent' : 'read',
  };
}

function describeOutboxMessage(message: OutboxMessage, hasFailed: boolean): MessageContent {
  const unsentStatus = hasFailed ? 'failed' : 'sending';
  return {
    id: message.id,
    text: message.text,
    time: message.sentAt ?? message.queuedAt,
    isOwn: true,
    isHidden: false,
    status: message.sentAt === null ? unsentStatus : 'sent',
  };
}

/** False for an earlier day too: an unsent message stays below messages that arrived after it. */
function isOnLaterDay(message: MessageContent, previous: MessageContent): boolean {
  return new Date(message.time).setHours(0, 0, 0, 0) > previous.time;
}

function continuesGroup(message: MessageContent, previous: MessageContent): boolean {
  return (
    message.isOwn === previous.isOwn &&
    message.time - previous.time <= MAX_GROUP_INTERVAL_MS &&
    !isOnLaterDay(message, previous)
  );
}

/** The rows of a conversation, oldest first, followed by the outbox. */
export function buildMessageRows({
  profileId,
  messages,
  hasOlderMessages,
  outbox,
}: RowSources): MessageRowData[] {
  const contents = [
    ...messages.map((message) => describeMessage(message, profileId)).reverse(),
    ...outbox.messages.map((message) => describeOutboxMessage(message, outbox.hasFailed)),
  ];
  const lastOwnMessage = contents.findLast(({ isOwn }) => isOwn);

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    const next = contents[index + 1];
    return {
      ...content,
      // A separator that an older page then removed would make the list jump.
      startsDay: previous ? isOnLaterDay(content, previous) : !hasOlderMessages,
      endsGroup: !next || !continuesGroup(next, content),
      isLastOwnMessage: content === lastOwnMessage,
    };
  });
}
