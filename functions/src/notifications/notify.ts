import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { removeDuplicates, splitIntoChunks } from '@domain/arrays';
import { MAX_QUERY_DISJUNCTIONS } from '@domain/limits';
import { getNotificationId, type AppNotification, type PushDevice } from '@domain/notification';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { convertFromStored, type Stored } from '../core/stored';
import type { Recipient } from '../safety/reachability';

export type NotificationEvent = Pick<
  Stored<AppNotification>,
  'kind' | 'actorProfileId' | 'targetType' | 'targetId'
> &
  Partial<Pick<Stored<AppNotification>, 'id' | 'postId' | 'connectionEvent' | 'purgeAt'>>;

/** A written notification that still has to be pushed to its account's devices. */
export type Delivery = { accountId: string; notification: Stored<AppNotification> };

/** Replaces any notification with the same id, by default that of recipient, kind and target. */
export function writeNotification(
  transaction: Transaction,
  recipient: Pick<Recipient, 'profileId' | 'accountId'>,
  event: NotificationEvent,
  now: Timestamp,
): Delivery {
  const recipientProfileId = recipient.profileId;
  const notification: Stored<AppNotification> = {
    id: getNotificationId({ ...event, recipientProfileId }),
    recipientProfileId,
    postId: null,
    connectionEvent: null,
    purgeAt: null,
    ...event,
    read: false,
    createdAt: now,
  };
  transaction.set(collections.notifications.doc(notification.id), notification);
  return { accountId: recipient.accountId, notification };
}

/** Writes the notification unless the recipient turned its kind off. Pass the result to sendPushes. */
export function notifyRecipient(
  transaction: Transaction,
  recipient: Recipient,
  event: NotificationEvent,
  now: Timestamp,
): Delivery[] {
  if (!recipient.prefs.kinds[event.kind]) return [];
  return [writeNotification(transaction, recipient, event, now)];
}

async function loadDevices(accountIds: string[]): Promise<PushDevice[]> {
  const snapshots = await Promise.all(
    splitIntoChunks(removeDuplicates(accountIds), MAX_QUERY_DISJUNCTIONS).map((chunk) =>
      collections.pushDevices.where('accountId', 'in', chunk).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
}

/** Call after the commit. A failure is only logged, because the action itself has succeeded. */
export async function sendPushes(
  deliveries: Delivery[],
  { pushSender }: ServerContext,
): Promise<void> {
  try {
    const devices = await loadDevices(deliveries.map(({ accountId }) => accountId));
    const pushes = deliveries.flatMap(({ accountId, notification }) =>
      devices
        .filter((device) => device.accountId === accountId)
        .map((device) => ({
          device,
          notification: convertFromStored<AppNotification>(notification),
        })),
    );
    if (pushes.length > 0) await pushSender.send(pushes);
  } catch (error) {
    logError(`Pushing ${deliveries.length} notifications failed`, error);
  }
}
