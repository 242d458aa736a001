import { CONVERSATION_PAGE_SIZE } from '@functions/chat/eraseOrphanedConversations';
import { collections, getMessageCollection } from '@functions/core/collections';
import { DELETION_PAGE_SIZE } from '@functions/jobs/erasureJob';
import { sendTestMessage } from '@test/support/actions';
import { copyDocument } from '@test/support/posts';
import { createProfilePair, eraseTestProfile } from '@test/support/profilePairs';
import { fetchDocuments, fetchMessages } from '@test/support/storedState';

let sender;
let recipient;
let message;

beforeEach(async () => {
  [sender, recipient] = await createProfilePair();
  message = await sendTestMessage(sender, recipient);
});

async function eraseBothProfiles() {
  await eraseTestProfile(sender);
  await eraseTestProfile(recipient);
}

it('keeps the messages while one participant remains', async () => {
  await eraseTestProfile(sender);

  expect(await fetchMessages(sender, recipient)).toMatchObject([{ id: message.id }]);
});

it('erases more than a page of messages once both participants are deleted', async () => {
  const messageReference = getMessageCollection(message.conversationId).doc(message.id);
  await copyDocument(messageReference, DELETION_PAGE_SIZE);

  await eraseBothProfiles();

  expect(await fetchMessages(sender, recipient)).toEqual([]);
});

it('erases more than a page of conversations whose participants are both deleted', async () => {
  await copyDocument(collections.conversations.doc(message.conversationId), CONVERSATION_PAGE_SIZE);

  await eraseBothProfiles();

  const query = collections.conversations.where('profileIds', 'array-contains', sender.id);
  expect(await fetchDocuments(query)).toEqual([]);
});
