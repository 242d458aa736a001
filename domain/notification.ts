import { RADIUS_KM } from './limits';
import type { EpochMs } from './time';

export const NOTIFICATION_KINDS = [
  'nearby_post',
  'interest',
  'comment',
  'reply',
  'mention',
  'message',
  'connection',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Holds ids only, so erasing or hiding content leaves no copy of it here. */
export type AppNotification = {
  id: string;
  recipientProfileId: string;
  actorProfileId: string;
  kind: NotificationKind;
  targetType: 'post' | 'comment' | 'conversation' | 'profile';
  targetId: string;
  /** The post that the target is, or belongs to. */
  postId: string | null;
  /** For the 'connection' kind: what the actor did. */
  connectionEvent: 'requested' | 'accepted' | null;
  read: boolean;
  createdAt: EpochMs;
  /** The TTL field: Firestore deletes the document some time after this. */
  purgeAt: EpochMs | null;
};

/** `notificationPrefs/{profileId}`. A profile without the document has the defaults. */
export type NotificationPrefs = {
  profileId: string;
  kinds: Record<NotificationKind, boolean>;
  nearbyRadiusKm: number;
};

export function createDefaultNotificationPrefs(profileId: string): NotificationPrefs {
  return {
    profileId,
    kinds: {
      nearby_post: true,
      interest: true,
      comment: true,
      reply: true,
      mention: true,
      message: true,
      connection: true,
    },
    nearbyRadiusKm: RADIUS_KM.default,
  };
}

/** Deterministic, so a repeated event addresses the same document. */
export function getNotificationId(
  notification: Pick<AppNotification, 'recipientProfileId' | 'kind' | 'targetId'>,
): string {
  return `${notification.recipientProfileId}_${notification.kind}_${notification.targetId}`;
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export type PushDevice = {
  accountId: string;
  deviceToken: string;
  platform: (typeof PUSH_PLATFORMS)[number];
};
