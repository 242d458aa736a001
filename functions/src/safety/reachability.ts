import type { Transaction } from 'firebase-admin/firestore';
import { createDefaultNotificationPrefs, type NotificationPrefs } from '@domain/notification';
import { collections, type ProfileAccess } from '../core/collections';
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

/** A block names an account, so a second profile of that account does not evade it. */
export function isBlockedPair(first: ProfileAccess, second: ProfileAccess): boolean {
  return (
    first.blockedAccountIds.includes(second.accountId) ||
    second.blockedAccountIds.includes(first.accountId)
  );
}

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
  if (!isBlockedPair(actorAccess, access)) return recipient;
  if (access.blockedAccountIds.includes(actorAccess.accountId)) return null;
  if (await readDocument(transaction, getBlockReference(actorProfileId, profileId))) return null;

  // The actor has blocked another profile of this account. A refusal would reveal that the two
  // share an account, so the action succeeds without a notification and their app filters it out.
  return { ...recipient, prefs: { ...prefs, kinds: MUTED_KINDS } };
}
