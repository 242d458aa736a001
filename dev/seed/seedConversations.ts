import type { EpochMs } from '@domain/time';
import { CONVERSATIONS, DELETED_PROFILE_HANDLE } from './data/conversations';
import type { SeedConversation } from './data/types';
import { createSeedApi, getProfilePair } from './seedApi';
import { getSeedId } from './seedId';

async function seedConversation(conversation: SeedConversation, now: EpochMs): Promise<void> {
  const { handles, originPost, messages, isUnread } = conversation;
  for (const [index, { slug, sender, ageMs, text }] of messages.entries()) {
    const recipient = sender === handles[0] ? handles[1] : handles[0];
    await createSeedApi(sender, now - ageMs).sendMessage({
      ...getProfilePair(sender, recipient),
      messageId: getSeedId(slug ?? `${handles.join('/')}/${index}`),
      text,
      originPostId: originPost ? getSeedId(originPost) : null,
    });

    const nextMessage = messages[index + 1];
    const shouldMarkRead = nextMessage ? nextMessage.sender === recipient : !isUnread;
    if (shouldMarkRead) {
      const api = createSeedApi(recipient, now - ageMs);
      await api.markConversationRead(getProfilePair(recipient, sender));
    }
  }
}

export async function seedConversations(now: EpochMs): Promise<void> {
  // In sequence: in the emulator, concurrent conversations contend even with no profile in common.
  for (const conversation of CONVERSATIONS) await seedConversation(conversation, now);
  const api = createSeedApi(DELETED_PROFILE_HANDLE, now);
  await api.deleteProfile({ profileId: getSeedId(DELETED_PROFILE_HANDLE) });
}
