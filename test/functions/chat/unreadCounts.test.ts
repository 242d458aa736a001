import { getFirestore } from 'firebase-admin/firestore';
import { collections, getMessageCollection } from '@functions/core/collections';
import { blockTestProfile, sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { buildPairInput, createProfilePair, eraseTestProfile } from '@test/support/profilePairs';
import { fetchConversation, fetchMessages } from '@test/support/storedState';

let sender;
let reader;

beforeEach(async () => {
  [sender, reader] = await createProfilePair();
});

const markRead = (actor, other) => actor.api.markConversationRead(buildPairInput(actor, other));

/** Copies one sent message, because sending each would exceed the hourly limit. */
async function storeUnreadMessages(messageCount) {
  const { conversationId } = await sendTestMessage(sender, reader);
  const [message] = await fetchMessages(sender, reader);
  const batch = getFirestore().batch();
  for (const id of Array.from({ length: messageCount - 1 }, createTestId)) {
    batch.create(getMessageCollection(conversationId).doc(id), { ...message, id });
  }
  batch.update(collections.conversations.doc(conversationId), {
    unreadCounts: { [sender.id]: 0, [reader.id]: messageCount },
  });
  await batch.commit();
}

async function countUnreadMessages(profile) {
  const messages = await fetchMessages(sender, reader);
  return messages.filter(
    ({ senderProfileId, readAt }) => senderProfileId !== profile.id && readAt === null,
  ).length;
}

async function expectUnreadCount(profile, expectedCount) {
  const { unreadCounts, unreadProfileIds } = await fetchConversation(sender, reader);
  expect(unreadCounts[profile.id]).toBe(expectedCount);
  expect(unreadProfileIds.includes(profile.id)).toBe(expectedCount > 0);
  expect(await countUnreadMessages(profile)).toBe(expectedCount);
}

it("marks only the other party's messages read", async () => {
  await sendTestMessage(sender, reader);
  await sendTestMessage(reader, sender);

  await markRead(reader, sender);

  await expectUnreadCount(reader, 0);
  await expectUnreadCount(sender, 1);
});

it('counts 1 after 111 unread messages are read and one more arrives', async () => {
  await storeUnreadMessages(111);
  await markRead(reader, sender);

  await sendTestMessage(sender, reader);

  await expectUnreadCount(reader, 1);
});

it('marks more messages read than one transaction holds', async () => {
  await storeUnreadMessages(201);

  await markRead(reader, sender);

  await expectUnreadCount(reader, 0);
});

it.each([
  ['the sender deletes their profile', () => eraseTestProfile(sender)],
  ['the reader blocks the sender', () => blockTestProfile(reader, sender)],
  ['the sender blocks the reader', () => blockTestProfile(sender, reader)],
])('reaches 0 after %s', async (_name, makeSenderUnreachable) => {
  await sendTestMessage(sender, reader);
  await makeSenderUnreachable();

  await markRead(reader, sender);

  await expectUnreadCount(reader, 0);
});

it('creates no conversation when an empty chat is marked read', async () => {
  await markRead(reader, sender);

  expect(await fetchConversation(sender, reader)).toBeUndefined();
});

it('keeps each count equal to its unread messages under concurrent sends and reads', async () => {
  await sendTestMessage(sender, reader);

  await Promise.all([
    sendTestMessage(sender, reader),
    markRead(reader, sender),
    sendTestMessage(reader, sender),
    sendTestMessage(sender, reader),
    markRead(sender, reader),
    sendTestMessage(reader, sender),
  ]);

  expect(await fetchMessages(sender, reader)).toHaveLength(5);
  expect((await fetchConversation(sender, reader)).unreadCounts).toEqual({
    [sender.id]: await countUnreadMessages(sender),
    [reader.id]: await countUnreadMessages(reader),
  });
});
