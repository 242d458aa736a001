import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';
import MessageBubble from './MessageBubble';
import type { MessageRowData } from './messageRows';

type Props = { row: MessageRowData; onOpenMenu: (messageId: string) => void };

export default function MessageRow({ row, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDaySeparator } = useFormatters();
  const timeText = formatClockTime(row.time);
  const hasFailed = row.status === 'failed';

  function getCaption(): string | null {
    const statusText = t(`chat.status.${row.status}`);
    if (hasFailed) return statusText;
    if (!row.isLastOwnMessage) return row.endsGroup ? timeText : null;
    return row.status === 'sending' ? statusText : `${timeText} · ${statusText}`;
  }

  const caption = getCaption();
  return (
    <View style={[styles.row, row.isOwn && styles.ownRow]}>
      {row.startsDay && (
        <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.day}>
          {formatDaySeparator(row.time)}
        </AppText>
      )}
      <MessageBubble row={row} timeText={timeText} onOpenMenu={() => onOpenMenu(row.id)} />
      {!!caption && (
        <AppText
          variant="caption"
          color={hasFailed ? 'error' : 'onSurfaceVariant'}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: spacing.md },
  caption: { padding: spacing.xs },
});
