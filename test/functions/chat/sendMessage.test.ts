import { createInProcessApi } from '@dev/functions/inProcessApi';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { getCollection } from '@functions/core/collections';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestModerator, moderateTestTarget } from '@test/support/moderationActions';
import {
  buildPairInput,
  createInProcessProfile,
  createProfilePair,
} from '@test/support/profilePairs';
import { fetchConversation, fetchMessages } from '@test/support/storedState';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createProfilePair();
});

function sendMessageAt(now, text = 'Hello') {
  return sendTestMessage(
    { ...sender, api: createInProcessApi(sender.account, now) },
    recipient,
    text,
  );
}

function resendMessage(actor, otherProfile, { id: messageId, text }) {
  return actor.api.sendMessage({
    ...buildPairInput(actor, otherProfile),
    messageId,
    text,
    originPostId: null,
  });
}

it('creates the conversation with its first message', async () => {
  const message = await sendTestMessage(sender, recipient, 'Free on Friday?');

  expect(await fetchConversation(sender, recipient)).toMatchObject({
    profileIds: [sender.id, recipient.id].sort(),
    lastMessageId: message.id,
    lastMessageText: 'Free on Friday?',
    lastSenderProfileId: sender.id,
    unreadCounts: { [sender.id]: 0, [recipient.id]: 1 },
    unreadProfileIds: [recipient.id],
  });
});

it('gives each message a later createdAt than the last, whatever the clock says', async () => {
  const now = Date.now();

  const messages = [
    await sendMessageAt(now),
    await sendMessageAt(now),
    await sendMessageAt(now - MINUTE_MS),
  ];

  expect(messages.map(({ createdAt }) => createdAt)).toEqual([now, now + 1, now + 2]);
});

describe('a repeated messageId', () => {
  it('stores and counts one message', async () => {
    const message = await sendTestMessage(sender, recipient);

    await resendMessage(sender, recipient, message);

    expect(await fetchMessages(sender, recipient)).toHaveLength(1);
    expect((await fetchConversation(sender, recipient)).unreadCounts[recipient.id]).toBe(1);
  });

  it('returns the delivered message even when a new one would be refused', async () => {
    const message = await sendTestMessage(sender, recipient);
    await blockTestProfile(recipient, sender);

    expect(await resendMessage(sender, recipient, message)).toEqual(message);
  });

  it('is rejected from the other participant', async () => {
    const message = await sendTestMessage(sender, recipient);

    const result = resendMessage(recipient, sender, message);

    await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });
});

describe('originPostId', () => {
  it('is the post that the conversation was last started from', async () => {
    const firstPost = await publishTestPost(recipient);
    const secondPost = await publishTestPost(recipient);
    await sendTestMessage(sender, recipient, 'About the first', firstPost.id);
    await sendTestMessage(sender, recipient, 'About the second', secondPost.id);

    await sendTestMessage(recipient, sender, 'Still available');

    expect(await fetchConversation(sender, recipient)).toMatchObject({
      originPostId: secondPost.id,
    });
  });

  it("ignores a third profile's post", async () => {
    const post = await publishTestPost(await createInProcessProfile());

    await sendTestMessage(sender, recipient, 'This is my advert', post.id);

    expect(await fetchConversation(sender, recipient)).toMatchObject({ originPostId: null });
  });
});

describe('refusals', () => {
  it('rejects a profile of the same account with CANNOT_MESSAGE', async () => {
    const result = sendTestMessage(sender, await createTestProfile({ account: sender.account }));

    await expect(result).rejects.toMatchObject({ code: 'CANNOT_MESSAGE' });
  });

  it('rejects a deleted recipient with CANNOT_MESSAGE', async () => {
    await recipient.api.deleteProfile({ profileId: recipient.id });

    await expect(sendTestMessage(sender, recipient)).rejects.toMatchObject({
      code: 'CANNOT_MESSAGE',
    });
  });

  it('rejects a hidden recipient with CANNOT_MESSAGE', async () => {
    await moderateTestTarget(await createTestModerator(), 'hide', 'profile', recipient);

    await expect(sendTestMessage(sender, recipient)).rejects.toMatchObject({
      code: 'CANNOT_MESSAGE',
    });
  });

  it('rejects a hidden sender with PROFILE_HIDDEN', async () => {
    await moderateTestTarget(await createTestModerator(), 'hide', 'profile', sender);

    await expect(sendTestMessage(sender, recipient)).rejects.toMatchObject({
      code: 'PROFILE_HIDDEN',
    });
  });
});

describe('after 120 messages', () => {
  const now = Date.now();

  beforeEach(async () => {
    const quota = getCollection('rateLimits').doc(`message_profile_${sender.id}`);
    await quota.set({ useTimes: Array(119).fill(now) });
    await sendMessageAt(now);
  });

  it('rejects another within the hour, and says when to retry', async () => {
    const result = sendMessageAt(now + HOUR_MS - 1);

    await expect(result).rejects.toMatchObject({
      details: { code: 'RATE_LIMITED', retryAt: now + HOUR_MS },
    });
  });

  it('accepts another an hour later', async () => {
    expect(await sendMessageAt(now + HOUR_MS, 'Back again')).toMatchObject({ text: 'Back again' });
  });
});
