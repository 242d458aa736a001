import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNotification } from '@domain/notification';
import SkeletonAvatarRow from '@/components/skeletons/SkeletonAvatarRow';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import { showToast } from '@/components/ui/toast';
import TruncatedText from '@/components/ui/TruncatedText';
import {
  describeNotification,
  getNotificationPath,
} from '@/hooks/notifications/notificationContent';
import {
  useMarkNotificationRead,
  useNotificationTarget,
} from '@/hooks/notifications/notificationQueries';
import { usePersistedProfileSummary } from '@/hooks/profiles/usePersistedProfileSummary';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { NOTIFICATION_ICONS } from './notificationIcons';

type Props = { notification: AppNotification };

export default function NotificationRow({ notification }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeAge } = useFormatters();
  const actor = usePersistedProfileSummary(notification.actorProfileId);
  const target = useNotificationTarget(notification);
  const markNotificationRead = useMarkNotificationRead();

  const { kind, targetType, read: isRead, createdAt } = notification;
  const isTargetRemoved = (targetType === 'profile' ? actor : target) === null;
  const removalMessage = t(`notifications.gone.${targetType}`);

  function openTarget(): void {
    markNotificationRead(notification);
    if (isTargetRemoved) showToast(removalMessage);
    else router.navigate(getNotificationPath(notification));
  }

  if (actor === undefined) {
    return (
      <View style={styles.skeleton}>
        <SkeletonAvatarRow />
      </View>
    );
  }

  const title = describeNotification(notification, actor, t);
  const excerpt = isTargetRemoved ? removalMessage : target?.excerpt;
  const age = formatRelativeAge(createdAt);
  const unreadLabel = isRead ? null : t('notifications.unread');
  const accentColor = isRead ? 'onSurfaceVariant' : 'primary';
  const thumbnailUrl = target?.post?.thumbnailUrl;
  return (
    <Card
      accessibilityLabel={joinAccessibilityLabel(unreadLabel, title, excerpt, age)}
      onPress={openTarget}
      style={[styles.row, isRead && styles.readRow]}
    >
      <Avatar profile={actor} />
      <View style={styles.text}>
        <AppText variant={isRead ? 'subhead' : 'subheadBold'}>{title}</AppText>
        {!!excerpt && (
          <TruncatedText
            variant="subhead"
            color="onSurfaceVariant"
            lineCount={target?.post ? 1 : 2}
          >
            {excerpt}
          </TruncatedText>
        )}
        <View style={styles.ageLine}>
          <AppIcon name={NOTIFICATION_ICONS[kind]} size={14} color={accentColor} />
          <AppText variant="caption" color={accentColor}>
            {age}
          </AppText>
        </View>
      </View>
      {!!thumbnailUrl && <Image source={thumbnailUrl} style={styles.thumbnail} />}
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  readRow: { borderColor: 'transparent', backgroundColor: 'transparent' },
  skeleton: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  text: { flex: 1, gap: 2 },
  ageLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    width: 44,
    height: 44,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
}));
