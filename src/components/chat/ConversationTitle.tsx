import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfileSummary } from '@domain/profile';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useChatName } from '@/hooks/chat/useChatName';
import { spacing } from '@/theme/spacing';
import { BAR_TEXT_PROPS } from '@/theme/typography';
import ChatAvatar from './ChatAvatar';

type Props = { profile: ProfileSummary | null | undefined };

export default function ConversationTitle({ profile }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useChatName(profile);
  const subtitle = t('chat.chattingAs', { name: useActiveProfile().name });
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(name, subtitle)}
      disabled={!profile}
      onPress={() => profile && router.navigate(`/profile/${profile.id}`)}
      style={styles.title}
    >
      <ChatAvatar profile={profile} size="medium" />
      <View style={styles.lines}>
        <AppText variant="headline" {...BAR_TEXT_PROPS}>
          {name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" {...BAR_TEXT_PROPS}>
          {subtitle}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
