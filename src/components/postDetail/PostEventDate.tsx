import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@domain/post';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';

/** The date in the event's own time zone, with a note when the reader's clock differs. */
export default function PostEventDate({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const { formatEventDate } = useFormatters();
  if (post.eventAt === null) return null;

  const eventDate = formatEventDate(post.eventAt, post.eventTimeZone ?? undefined);
  const isOtherTimeZone = eventDate !== formatEventDate(post.eventAt);
  return (
    <View accessible style={styles.row}>
      <AppIcon name="calendar" color="primary" />
      <View style={styles.text}>
        <AppText variant="headline">{eventDate}</AppText>
        {isOtherTimeZone && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('posts.timeZoneNote')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
