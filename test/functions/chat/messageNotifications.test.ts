import { createDefaultNotificationPrefs } from '@domain/notification';
import { collections } from '@functions/core/collections';
import { createTestProfile } from '@test/support/accounts';
import { sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import {
  buildPairInput,
  createInProcessProfile,
  createProfilePair,
} from '@test/support/profilePairs';
import { fetchNotifications, fetchPushes } from '@test/support/storedState';

let sender;
let recipient;
let deviceToken;

beforeEach(async () => {
  [sender, recipient] = await createProfilePair();
  // Vendors' tokens may contain a slash, which a document id cannot.
  deviceToken = `token/${createTestId()}`;
  await recipient.api.registerPushDevice({ deviceToken, platform: 'ios' });
});

async function fetchPushedProfileIds() {
  const pushes = await fetchPushes(deviceToken);
  return pushes.map(({ notification }) => notification.recipientProfileId).sort();
}

describe("a conversation's notification", () => {
  it('is one item for any number of messages', async () => {
    await sendTestMessage(sender, recipient);
    const { conversationId } = await sendTestMessage(sender, recipient);

    expect(await fetchNotifications(recipient)).toMatchObject([
      { kind: 'message', targetId: conversationId, actorProfileId: sender.id, read: false },
    ]);
  });

  it('is marked read with the conversation', async () => {
    await sendTestMessage(sender, recipient);

    await recipient.api.markConversationRead(buildPairInput(recipient, sender));

    expect(await fetchNotifications(recipient)).toMatchObject([{ read: true }]);
  });

  it('becomes unread again with the next message', async () => {
    await sendTestMessage(sender, recipient);
    await recipient.api.markConversationRead(buildPairInput(recipient, sender));

    await sendTestMessage(sender, recipient);

    expect(await fetchNotifications(recipient)).toMatchObject([{ read: false }]);
  });

  it('is neither written nor pushed when the kind is turned off', async () => {
    const prefs = createDefaultNotificationPrefs(recipient.id);
    prefs.kinds.message = false;
    await collections.notificationPrefs.doc(recipient.id).set(prefs);

    await sendTestMessage(sender, recipient);

    expect(await fetchNotifications(recipient)).toEqual([]);
    expect(await fetchPushes(deviceToken)).toEqual([]);
  });
});

describe('a registered device', () => {
  it('gets one push for each message, however often it registered', async () => {
    await recipient.api.registerPushDevice({ deviceToken, platform: 'ios' });

    await sendTestMessage(sender, recipient);
    await sendTestMessage(sender, recipient);

    expect(await fetchPushedProfileIds()).toEqual([recipient.id, recipient.id]);
  });

  it("gets a push that names the recipient for each of the account's profiles", async () => {
    const secondProfile = await createTestProfile({ account: recipient.account });

    await sendTestMessage(sender, recipient);
    await sendTestMessage(sender, secondProfile);

    expect(await fetchPushedProfileIds()).toEqual([recipient.id, secondProfile.id].sort());
  });

  it('gets only the pushes of the last account that registered it', async () => {
    const nextUser = await createInProcessProfile();
    await nextUser.api.registerPushDevice({ deviceToken, platform: 'ios' });

    await sendTestMessage(sender, recipient);
    await sendTestMessage(sender, nextUser);

    expect(await fetchPushedProfileIds()).toEqual([nextUser.id]);
  });

  it('gets no push after it is unregistered', async () => {
    await recipient.api.unregisterPushDevice({ deviceToken });

    await sendTestMessage(sender, recipient);

    expect(await fetchPushes(deviceToken)).toEqual([]);
  });

  it('cannot be unregistered by another account', async () => {
    await sender.api.unregisterPushDevice({ deviceToken });

    await sendTestMessage(sender, recipient);

    expect(await fetchPushedProfileIds()).toEqual([recipient.id]);
  });
});
