import { FieldPath, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Post } from '@domain/post';
import { DAY_MS } from '@domain/time';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { convertFromStored } from '../core/stored';
import { readDocument, readDocuments, runTransaction } from '../core/transaction';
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

function createTransactionSource(transaction: Transaction): NearbyRecipientSource {
  return {
    async getPost(postId) {
      const post = await readDocument(transaction, collections.posts.doc(postId));
      return post && convertFromStored<Post>(post);
    },
    getProfile: (id) => readDocument(transaction, collections.profiles.doc(id)),
    getProfileAccess: (id) => readDocument(transaction, collections.profileAccess.doc(id)),
    getBlockList: (id) => readDocument(transaction, collections.blockLists.doc(id)),
    findSubscriptions({ geohashPrefixes, now, cursor, limit }) {
      const query = subscriptions
        .where('geohashPrefixes', 'array-contains-any', geohashPrefixes)
        .where('eligibleAt', '<=', Timestamp.fromMillis(now))
        .orderBy('eligibleAt')
        .orderBy(FieldPath.documentId())
        .limit(limit);
      return readDocuments(
        transaction,
        cursor
          ? query.startAfter(Timestamp.fromMillis(cursor.eligibleAt), cursor.profileId)
          : query,
      );
    },
  };
}

function writeNearbyNotifications(
  transaction: Transaction,
  postId: string,
  { authorProfileId, recipients }: NearbyRecipientPage,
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
    transaction.update(subscriptions.doc(profileId), { notificationTimesByPostId, eligibleAt });
  }
  return recipients.map((recipient) => writeNotification(transaction, recipient, event, now));
}

function selectOneDeliveryPerAccount(deliveries: Delivery[]): Delivery[] {
  return [...new Map(deliveries.map((delivery) => [delivery.accountId, delivery])).values()];
}

/** Notifies one page of the profiles whose own radius contains the post. */
export async function notifyNearbyProfiles(
  { targetId: postId, cursor: cursorJson }: JobPosition,
  context: ServerContext,
): Promise<JobProgress> {
  const { now } = context;
  const cursor = cursorJson === null ? null : (JSON.parse(cursorJson) as SubscriptionCursor);
  const { deliveries, nextCursor } = await runTransaction(async (transaction) => {
    const source = createTransactionSource(transaction);
    const page = await findNearbyRecipients(source, postId, cursor, now.toMillis());
    return {
      deliveries: page ? writeNearbyNotifications(transaction, postId, page, now) : [],
      nextCursor: page?.nextCursor,
    };
  });
  await sendPushes(selectOneDeliveryPerAccount(deliveries), context);
  return nextCursor ? { isDone: false, cursor: JSON.stringify(nextCursor) } : { isDone: true };
}
