import type { TFunction } from 'i18next';
import type { AppNotification } from '@domain/notification';

/** `actor` is null for a deleted or hidden profile. */
export function describeNotification(
  { kind, connectionEvent }: AppNotification,
  actor: { name: string } | null,
  t: TFunction,
): string {
  const event = connectionEvent === 'accepted' ? 'connectionAccepted' : kind;
  return t(`notifications.event.${event}`, { name: actor?.name ?? t('common.deletedProfile') });
}

export function getNotificationPath(notification: AppNotification): string {
  const { targetType, targetId, postId, actorProfileId } = notification;
  switch (targetType) {
    case 'post':
      return `/post/${targetId}`;
    case 'comment':
      return `/post/${postId}?commentId=${targetId}`;
    case 'conversation':
      return `/chat/${actorProfileId}`;
    case 'profile':
      return `/profile/${targetId}`;
  }
}
