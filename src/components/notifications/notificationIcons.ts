import type { NotificationKind } from '@domain/notification';
import type { IconName } from '@/components/ui/icons';

export const NOTIFICATION_ICONS: Record<NotificationKind, IconName> = {
  nearby_post: 'pin',
  interest: 'star',
  comment: 'comment',
  reply: 'reply',
  mention: 'mention',
  message: 'chat',
  connection: 'network',
};
