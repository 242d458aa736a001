import { doc, type Firestore } from 'firebase/firestore';
import type { PostComment } from '@domain/comment';
import type { AppNotification } from '@domain/notification';
import type { Post } from '@domain/post';
import { fetchConversation } from './conversations';
import { fetchDocumentIfReadable } from './firestoreReads';
import { fetchPost } from './posts';

export type NotificationTarget = { excerpt: string; post?: Post };

/** A notification holds ids only. Null when its post or comment has been deleted or hidden. */
export async function fetchNotificationTarget(
  firestore: Firestore,
  { targetType, targetId, actorProfileId }: AppNotification,
): Promise<NotificationTarget | null> {
  switch (targetType) {
    case 'post': {
      const post = await fetchPost(firestore, targetId);
      return post && { excerpt: post.title, post };
    }
    case 'comment': {
      const reference = doc(firestore, 'comments', targetId);
      const comment = await fetchDocumentIfReadable<PostComment>(reference);
      return comment?.status === 'visible' ? { excerpt: comment.text } : null;
    }
    case 'conversation': {
      const conversation = await fetchConversation(firestore, targetId);
      const isFromActor = conversation?.lastSenderProfileId === actorProfileId;
      return { excerpt: isFromActor ? conversation.lastMessageText : '' };
    }
    case 'profile':
      return { excerpt: '' };
  }
}
