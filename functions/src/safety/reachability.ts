import type { Transaction } from 'firebase-admin/firestore';
import { createDefaultNotificationPrefs, type NotificationPrefs } from '@domain/notification';
import { collections } from '../core/collections';
import { readDocument } from '../core/transaction';
import { getBlockReference } from './blockStore';

export type Recipient = { profileId: string; accountId: string; prefs: NotificationPrefs };

const MUTED_KINDS: NotificationPrefs['kinds'] = {
  nearby_post: false,
  interest: false,
  comment: false,
  reply: false,
  mention: false,
  message: false,
  connection: false,
};

/**
 * Null when the profile is deleted or hidden, when it has blocked the actor's account, or when the
 * actor has blocked it.
 */
export async function loadReachableRecipient(
  transaction: Transaction,
  actorProfileId: string,
  profileId: string,
): Promise<Recipient | null> {
  const [actorAccess, access, profile, storedPrefs] = await Promise.all([
    readDocument(transaction, collections.profileAccess.doc(actorProfileId)),
    readDocument(transaction, collections.profileAccess.doc(profileId)),
    readDocument(transaction, collections.profiles.doc(profileId)),
    readDocument(transaction, collections.notificationPrefs.doc(profileId)),
  ]);
  if (!actorAccess || !access || !profile || profile.hidden) return null;

  const prefs = storedPrefs ?? createDefaultNotificationPrefs(profileId);
  const recipient = { profileId, accountId: access.accountId, prefs };
  // A block stores an account id, so it applies to every profile of the blocked account.
  if (access.blockedAccountIds.includes(actorAccess.accountId)) return null;
  if (!actorAccess.blockedAccountIds.includes(access.accountId)) return recipient;
  if (await readDocument(transaction, getBlockReference(actorProfileId, profileId))) return null;

  // The actor has blocked another profile of this account. A refusal would reveal that the two
  // share an account, so the action succeeds without a notification and their app filters it out.
  return { ...recipient, prefs: { ...prefs, kinds: MUTED_KINDS } };
}
