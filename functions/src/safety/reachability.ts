import type { Transaction } from 'firebase-admin/firestore';
import { createDefaultNotificationPrefs, type NotificationPrefs } from '@domain/notification';
import { collections, type ProfileAccess } from '../core/collections';
import { readDocument } from '../core/transaction';

export type Recipient = { profileId: string; accountId: string; prefs: NotificationPrefs };

/** A block names an account, so a second profile of that account does not evade it. */
export function isBlockedPair(first: ProfileAccess, second: ProfileAccess): boolean {
  return (
    first.blockedAccountIds.includes(second.accountId) ||
    second.blockedAccountIds.includes(first.accountId)
  );
}

/** Null when the profile is deleted or hidden, or when either side has blocked the other. */
export async function loadReachableRecipient(
  transaction: Transaction,
  actorProfileId: string,
  profileId: string,
): Promise<Recipient | null> {
  const [actorAccess, access, profile, prefs] = await Promise.all([
    readDocument(transaction, collections.profileAccess.doc(actorProfileId)),
    readDocument(transaction, collections.profileAccess.doc(profileId)),
    readDocument(transaction, collections.profiles.doc(profileId)),
    readDocument(transaction, collections.notificationPrefs.doc(profileId)),
  ]);
  if (!actorAccess || !access || !profile || profile.hidden) return null;
  if (isBlockedPair(actorAccess, access)) return null;
  return {
    profileId,
    accountId: access.accountId,
    prefs: prefs ?? createDefaultNotificationPrefs(profileId),
  };
}
