import { renderApp } from './renderApp';
import { screen, within } from '@testing-library/react-native';
import { collection, doc, getDocs, orderBy, query, writeBatch } from 'firebase/firestore/lite';
import { buildUnreadFields } from '@domain/chat';
import { getPairId, sortProfileIds } from '@domain/ids';
import { HOUR_MS } from '@domain/time';
import { createTestProfile } from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { adminFirestore } from './adminFirestore';
import { fillField, pressControl } from './interactions';

const HISTORY_START = Date.now() - HOUR_MS;

/** The app runs as `nina`. */
export async function createChatProfiles() {
  const [nina, bob] = await Promise.all([
    createTestProfile({ name: 'Nina Costa' }),
    createTestProfile({ name: 'Bob Reis' }),
  ]);
  return { nina, bob };
}

export function renderChatList(profile) {
  return renderApp({ account: profile.account, url: '/chats' });
}

export function renderConversation(profile, otherProfile) {
  return renderApp({ account: profile.account, url: `/chat/${otherProfile.id}` });
}

export async function sendTypedMessage(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

/** The tab is hidden while a conversation covers it. */
export function waitForChatsBadge(expectedCount) {
  const label = expectedCount === 0 ? 'Chats' : `Chats, ${expectedCount}`;
  return screen.findByLabelText(label, { includeHiddenElements: true });
}

export function getShownMessageTexts(pattern) {
  const texts = within(screen.getByTestId('message-list')).queryAllByText(pattern);
  return texts.map(({ props }) => [props.children].flat().join(''));
}

export async function fetchStoredMessages(profile, otherProfile) {
  const path = `conversations/${getPairId(profile.id, otherProfile.id)}/messages`;
  const { docs } = await getDocs(query(collection(adminFirestore, path), orderBy('createdAt')));
  return docs.map((snapshot) => snapshot.data());
}

export function buildNumberedTexts(firstNumber, lastNumber) {
  const length = lastNumber - firstNumber + 1;
  return Array.from({ length }, (_, index) => `Note ${firstNumber + index}`);
}

function addMessagesToBatch(batch, senderId, recipientId, firstNumber, lastNumber) {
  const conversationId = getPairId(senderId, recipientId);
  const messages = buildNumberedTexts(firstNumber, lastNumber).map((text, index) => ({
    id: createTestId(),
    conversationId,
    senderProfileId: senderId,
    text,
    hidden: false,
    createdAt: new Date(HISTORY_START + firstNumber + index),
    readAt: null,
  }));
  const conversation = doc(adminFirestore, 'conversations', conversationId);
  for (const message of messages) batch.set(doc(conversation, 'messages', message.id), message);

  const lastMessage = messages.at(-1);
  batch.set(conversation, {
    id: conversationId,
    profileIds: sortProfileIds(senderId, recipientId),
    originPostId: null,
    lastMessageId: lastMessage.id,
    lastMessageAt: lastMessage.createdAt,
    lastMessageText: lastMessage.text,
    lastSenderProfileId: senderId,
    ...buildUnreadFields({ [senderId]: 0, [recipientId]: messages.length }),
  });
}

/** Stores unread messages directly, since sending this many would exceed the rate limit. */
export function storeNumberedMessages(sender, recipient, firstNumber, lastNumber) {
  const batch = writeBatch(adminFirestore);
  addMessagesToBatch(batch, sender.id, recipient.id, firstNumber, lastNumber);
  return batch.commit();
}

/** Stores conversations that end in "Note 1", "Note 2" and so on. Returns their senders' ids. */
export async function storeNumberedConversations(recipient, conversationCount) {
  const batch = writeBatch(adminFirestore);
  const senderIds = Array.from({ length: conversationCount }, createTestId);
  senderIds.forEach((id, index) =>
    addMessagesToBatch(batch, id, recipient.id, index + 1, index + 1),
  );
  await batch.commit();
  return senderIds;
}
