// What users do, through the real callables. Each actor is a result of createTestProfile.
import { buildPostValues, createTestId } from './builders';

export function publishTestPost(author, { photos = [], ...overrides } = {}) {
  return author.api.publishPost({
    profileId: author.id,
    postId: createTestId(),
    fields: buildPostValues(overrides),
    media: { photos, thumbnailUrl: photos[0] ?? null },
  });
}

export function addTestComment(author, post, text = 'Sounds good', replyToCommentId = null) {
  return author.api.addComment({
    profileId: author.id,
    postId: post.id,
    commentId: createTestId(),
    replyToCommentId,
    text,
  });
}

export function setTestInterest(profile, post, isInterested = true) {
  return profile.api.setInterest({ profileId: profile.id, postId: post.id, isInterested });
}

export function sendTestMessage(sender, recipient, text = 'Hello', originPostId = null) {
  return sender.api.sendMessage({
    profileId: sender.id,
    otherProfileId: recipient.id,
    messageId: createTestId(),
    text,
    originPostId,
  });
}

export async function connectTestProfiles(requester, recipient) {
  await requester.api.requestConnection({ profileId: requester.id, otherProfileId: recipient.id });
  await recipient.api.acceptConnection({ profileId: recipient.id, otherProfileId: requester.id });
}

export function blockTestProfile(blocker, blocked) {
  return blocker.api.blockProfile({
    profileId: blocker.id,
    otherProfileId: blocked.id,
    isForAllProfiles: false,
  });
}
