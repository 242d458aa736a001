import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { initializeApp } from 'firebase-admin/app';
import type { Account } from '@domain/account';
import type { BlockList } from '@domain/block';
import type { Conversation, Message } from '@domain/chat';
import type { PostComment } from '@domain/comment';
import type { Connection, ProfileNetwork } from '@domain/connection';
import type {
  BlockedTermList,
  ModerationAction,
  ModerationNotice,
  Report,
} from '@domain/moderation';
import type { AppNotification, NotificationPrefs, PushDevice } from '@domain/notification';
import type { Interest, Post } from '@domain/post';
import type { PrivateProfileDetails, Profile } from '@domain/profile';
import type { EpochMs } from '@domain/time';
import type { Stored } from './stored';

/**
 * Server-only, and kept after the profile is deleted. That stops another account from reusing the
 * id, which would give it the deleted profile's conversations.
 */
export type ProfileAccess = { accountId: string; blockedAccountIds: string[] };

const firestore = getFirestore(initializeApp());

/** A collection that only one area uses is declared in that area. */
export function getCollection<T>(path: string): CollectionReference<Stored<T>> {
  return firestore.collection(path) as CollectionReference<Stored<T>>;
}

export const collections = {
  accounts: getCollection<Account>('accounts'),
  /** Tombstones: an ID token outlives its deleted account by up to an hour. */
  deletedAccounts: getCollection<{ deletedAt: EpochMs }>('deletedAccounts'),
  profiles: getCollection<Profile>('profiles'),
  profileAccess: getCollection<ProfileAccess>('profileAccess'),
  posts: getCollection<Post>('posts'),
  comments: getCollection<PostComment>('comments'),
  interests: getCollection<Interest>('interests'),
  connections: getCollection<Connection>('connections'),
  networks: getCollection<ProfileNetwork>('networks'),
  conversations: getCollection<Conversation>('conversations'),
  notifications: getCollection<AppNotification>('notifications'),
  notificationPrefs: getCollection<NotificationPrefs>('notificationPrefs'),
  pushDevices: getCollection<PushDevice>('pushDevices'),
  blockLists: getCollection<BlockList>('blockLists'),
  reports: getCollection<Report>('reports'),
  moderationActions: getCollection<ModerationAction>('moderationActions'),
  moderationNotices: getCollection<ModerationNotice>('moderationNotices'),
};

export const blockedTermListReference =
  getCollection<BlockedTermList>('moderationSettings').doc('blockedTerms');

export function getPrivateDetailsReference(
  profileId: string,
): DocumentReference<PrivateProfileDetails> {
  return getCollection<PrivateProfileDetails>(`profiles/${profileId}/private`).doc('details');
}

export function getMessageCollection(conversationId: string): CollectionReference<Stored<Message>> {
  return getCollection<Message>(`conversations/${conversationId}/messages`);
}
