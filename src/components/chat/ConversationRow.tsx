import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOtherProfileId, type Conversation } from '@domain/chat';
import { normalizeSingleLine } from '@domain/text';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import CountBadge from '@/components/ui/CountBadge';
import TruncatedText from '@/components/ui/TruncatedText';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useChatName } from '@/hooks/chat/useChatName';
import { useOutboxState } from '@/hooks/chat/useOutbox';
import { usePersistedProfileSummary } from '@/hooks/profiles/usePersistedProfileSummary';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsLargeText } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import ChatAvatar from './ChatAvatar';

type Props = { conversation: Conversation; unreadCount: number };

export default function ConversationRow({ conversation, unreadCount }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const profileId = useActiveProfile().id;
  const otherProfileId = getOtherProfileId(conversation, profileId);
  const otherProfile = usePersistedProfileSummary(otherProfileId);
  const name = useChatName(otherProfile);
  const timeText = useFormatters().formatListTime(conversation.lastMessageAt);
  const { hasFailed } = useOutboxState(otherProfileId);

  function getPreview(): string {
    if (hasFailed) return t('chat.unsentMessage');
    const text = normalizeSingleLine(conversation.lastMessageText);
    // Only a hidden message has no text.
    if (text === '') return t('chat.hiddenMessage');
    return conversation.lastSenderProfileId === profileId ? t('chat.ownText', { text }) : text;
  }

  const preview = getPreview();
  const isUnread = unreadCount > 0;
  const unreadText = isUnread ? t('chat.unreadCount', { count: unreadCount }) : null;
  const previewColor = isUnread ? 'onSurface' : 'onSurfaceVariant';
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(name, unreadText, preview, timeText)}
      onPress={() => router.navigate(`/chat/${otherProfileId}`)}
      style={styles.row}
    >
      <ChatAvatar profile={otherProfile} size="large" />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <TruncatedText
            variant="headline"
            color={otherProfile ? 'onSurface' : 'onSurfaceVariant'}
            lineCount={1}
            style={!isLargeText && styles.text}
          >
            {name}
          </TruncatedText>
          <AppText variant="caption" color="onSurfaceVariant">
            {timeText}
          </AppText>
        </View>
        <View style={styles.line}>
          <TruncatedText
            variant={isUnread ? 'subheadBold' : 'subhead'}
            color={hasFailed ? 'error' : previewColor}
            lineCount={1}
            style={styles.text}
          >
            {preview}
          </TruncatedText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
