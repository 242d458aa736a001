import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { getPairId } from '@domain/ids';
import { getNotificationId, type AppNotification } from '@domain/notification';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { readDocument, runTransaction } from '../core/transaction';
import { notifyRecipient, sendPushes, type Delivery } from '../notifications/notify';
import { loadActingProfile } from '../profiles/loadProfile';
import { loadReachableRecipient, type Recipient } from '../safety/reachability';
import { prepareConnectionUpdate, type ConnectionUpdate } from './connectionStore';

async function prepareReachableConnection(
  transaction: Transaction,
  { profileId, otherProfileId }: ParsedInput<'requestConnection'>,
  { account }: AccountContext,
): Promise<ConnectionUpdate & { recipient: Recipient }> {
  const [update, recipient] = await Promise.all([
    prepareConnectionUpdate(transaction, profileId, otherProfileId),
    loadReachableRecipient(transaction, profileId, otherProfileId),
    loadActingProfile(transaction, profileId),
  ]);
  if (!recipient || recipient.accountId === account.id) {
    throw new AppError('CANNOT_CONNECT', `${profileId} cannot connect with ${otherProfileId}`);
  }
  return { ...update, recipient };
}

/** The notification outlives a declined or cancelled request, so it records the first one. */
async function hasRequestedBefore(
  transaction: Transaction,
  { profileId, otherProfileId }: ParsedInput<'requestConnection'>,
): Promise<boolean> {
  const id = getNotificationId({
    recipientProfileId: otherProfileId,
    kind: 'connection',
    targetId: profileId,
  });
  const notification = await readDocument(transaction, collections.notifications.doc(id));
  return notification?.connectionEvent === 'requested';
}

function notifyConnectionEvent(
  transaction: Transaction,
  recipient: Recipient,
  event: Pick<AppNotification, 'actorProfileId' | 'connectionEvent'>,
  now: Timestamp,
): Delivery[] {
  return notifyRecipient(
    transaction,
    recipient,
    { ...event, kind: 'connection', targetType: 'profile', targetId: event.actorProfileId },
    now,
  );
}

export async function requestConnection(
  input: ParsedInput<'requestConnection'>,
  context: AccountContext,
): Promise<void> {
  const { profileId, otherProfileId } = input;
  const { now } = context;
  const deliveries = await runTransaction(async (transaction) => {
    const [{ connection, saveConnection, recipient }, isRepeatedRequest] = await Promise.all([
      prepareReachableConnection(transaction, input, context),
      hasRequestedBefore(transaction, input),
    ]);
    if (connection?.status === 'accepted' || connection?.fromProfileId === profileId) return [];

    // The other profile has asked too, and crossed requests become a connection.
    if (connection) {
      saveConnection({ ...connection, status: 'accepted', respondedAt: now });
      const event = { actorProfileId: profileId, connectionEvent: 'accepted' } as const;
      return notifyConnectionEvent(transaction, recipient, event, now);
    }

    const consumeQuota = await prepareProfileQuotaUse(
      transaction,
      'connectionRequest',
      profileId,
      context,
    );

    consumeQuota();
    saveConnection({
      id: getPairId(profileId, otherProfileId),
      fromProfileId: profileId,
      toProfileId: otherProfileId,
      status: 'pending',
      createdAt: now,
      respondedAt: null,
    });
    const event = { actorProfileId: profileId, connectionEvent: 'requested' } as const;
    return isRepeatedRequest ? [] : notifyConnectionEvent(transaction, recipient, event, now);
  });
  await sendPushes(deliveries, context);
}

export async function acceptConnection(
  input: ParsedInput<'acceptConnection'>,
  context: AccountContext,
): Promise<void> {
  const { profileId, otherProfileId } = input;
  const deliveries = await runTransaction(async (transaction) => {
    const { connection, saveConnection, recipient } = await prepareReachableConnection(
      transaction,
      input,
      context,
    );
    if (connection?.status === 'accepted') return [];
    if (connection?.toProfileId !== profileId) {
      throw new AppError(
        'CONNECTION_NOT_FOUND',
        `${profileId} has no request from ${otherProfileId}`,
      );
    }
    saveConnection({ ...connection, status: 'accepted', respondedAt: context.now });
    const event = { actorProfileId: profileId, connectionEvent: 'accepted' } as const;
    return notifyConnectionEvent(transaction, recipient, event, context.now);
  });
  await sendPushes(deliveries, context);
}

/** Does nothing unless a request from `otherProfileId` is pending. */
export function declineConnection(
  { profileId, otherProfileId }: ParsedInput<'declineConnection'>,
  { now }: AccountContext,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const update = await prepareConnectionUpdate(transaction, profileId, otherProfileId);
    const { connection, saveConnection } = update;
    if (connection?.status === 'pending' && connection.toProfileId === profileId) {
      saveConnection({ ...connection, status: 'declined', respondedAt: now });
    }
  });
}

/** Leaves a received request in place, because removing it would reveal a decline to its sender. */
export function removeConnection({
  profileId,
  otherProfileId,
}: ParsedInput<'removeConnection'>): Promise<void> {
  return runTransaction(async (transaction) => {
    const update = await prepareConnectionUpdate(transaction, profileId, otherProfileId);
    const { connection, saveConnection } = update;
    if (connection?.status === 'accepted' || connection?.fromProfileId === profileId) {
      saveConnection(null);
    }
  });
}
