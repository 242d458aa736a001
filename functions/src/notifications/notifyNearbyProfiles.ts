import { FieldPath, GrpcStatus, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Post } from '@domain/post';
import { DAY_MS } from '@domain/time';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { convertFromStored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';
import type { JobPosition, JobProgress } from '../jobs/jobQueue';
import {
  findNearbyRecipients,
  type NearbyRecipientPage,
  type NearbyRecipientSource,
  type SubscriptionCursor,
} from './nearbyRecipients';
import { sendPushes, writeNotification, type Delivery, type NotificationEvent } from './notify';
import { subscriptions } from './subscriptions';

const RETENTION_MS = 30 * DAY_MS;

/** By profile id: the version of each subscription that the query returned. */
type UpdateTimes = Map<string, Timestamp>;

/**
 * The query runs outside the transaction, which would lock a whole city's index range. The commit
 * checks `updateTimes` instead, which also avoids a second read of each subscription.
 */
function createFirestoreSource(
  transaction: Transaction,
  updateTimes: UpdateTimes,
): NearbyRecipientSource {
  return {
    async getPost(postId) {
      const post = await readDocument(transaction, collections.posts.doc(postId));
      return post && convertFromStored<Post>(post);
    },
    getProfile: (id) => readDocument(transaction, collections.profiles.doc(id)),
    getProfileAccess: (id) => readDocument(transaction, collections.profileAccess.doc(id)),
    getBlockList: (id) => readDocument(transaction, collections.blockLists.doc(id)),
    async findSubscriptions({ geohashPrefixes, now, cursor, limit }) {
      const query = subscriptions
        .where('geohashPrefixes', 'array-contains-any', geohashPrefixes)
        .where('eligibleAt', '<=', Timestamp.fromMillis(now))
        .orderBy('eligibleAt')
        .orderBy(FieldPath.documentId())
        .limit(limit);
      const pageQuery = cursor
        ? query.startAfter(Timestamp.fromMillis(cursor.eligibleAt), cursor.profileId)
        : query;
      const { docs } = await pageQuery.get();
      for (const { id, updateTime } of docs) updateTimes.set(id, updateTime);
      return docs.map((snapshot) => snapshot.data());
    },
  };
}

function writeNearbyNotifications(
  transaction: Transaction,
  postId: string,
  { authorProfileId, recipients }: NearbyRecipientPage,
  updateTimes: UpdateTimes,
  now: Timestamp,
): Delivery[] {
  const event: NotificationEvent = {
    kind: 'nearby_post',
    actorProfileId: authorProfileId,
    targetType: 'post',
    targetId: postId,
    postId,
    purgeAt: Timestamp.fromMillis(now.toMillis() + RETENTION_MS),
  };
  for (const { profileId, notificationTimesByPostId, eligibleAt } of recipients) {
    transaction.update(
      subscriptions.doc(profileId),
      { notificationTimesByPostId, eligibleAt },
      { lastUpdateTime: updateTimes.get(profileId) },
    );
  }
  return recipients.map((recipient) => writeNotification(transaction, recipient, event, now));
}

function selectOneDeliveryPerAccount(deliveries: Delivery[]): Delivery[] {
  return [...new Map(deliveries.map((delivery) => [delivery.accountId, delivery])).values()];
}

/** A missing index has the same code, but fails the query and so leaves `updateTimes` empty. */
function isVersionConflict(error: unknown, updateTimes: UpdateTimes): boolean {
  const { code } = error as { code?: GrpcStatus };
  return code === GrpcStatus.FAILED_PRECONDITION && updateTimes.size > 0;
}

/** Notifies one page of the profiles whose own radius contains the post. */
export async function notifyNearbyProfiles(
  { targetId: postId, cursor: cursorJson }: JobPosition,
  context: ServerContext,
): Promise<JobProgress> {
  const { now } = context;
  const cursor = cursorJson === null ? null : (JSON.parse(cursorJson) as SubscriptionCursor);
  const updateTimes: UpdateTimes = new Map();
  try {
    const { deliveries, nextCursor } = await runTransaction(async (transaction) => {
      const source = createFirestoreSource(transaction, updateTimes);
      const page = await findNearbyRecipients(source, postId, cursor, now.toMillis());
      if (!page) return { deliveries: [], nextCursor: null };
      return {
        deliveries: writeNearbyNotifications(transaction, postId, page, updateTimes, now),
        nextCursor: page.nextCursor,
      };
    });
    await sendPushes(selectOneDeliveryPerAccount(deliveries), context);
    return nextCursor ? { isDone: false, cursor: JSON.stringify(nextCursor) } : { isDone: true };
  } catch (error) {
    if (!isVersionConflict(error, updateTimes)) throw error;
    // Nothing was written, so the same page runs again.
    return { isDone: false, cursor: cursorJson };
  }
}
