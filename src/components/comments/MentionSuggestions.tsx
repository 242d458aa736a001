import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ProfileSummary } from '@domain/profile';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { spacing } from '@/theme/spacing';

/** Fits above the keyboard of a small phone. The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

type Props = { profiles: ProfileSummary[]; onSelect: (profile: ProfileSummary) => void };

export default function MentionSuggestions({ profiles, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (profiles.length === 0) return null;
  return (
    <Card hasPadding={false}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {profiles.map((profile) => (
          <AppPressable
            key={profile.id}
            accessibilityLabel={t('comments.mention', {
              name: profile.name,
              handle: profile.handle,
            })}
            onPress={() => onSelect(profile)}
            style={styles.row}
          >
            <Avatar profile={profile} size="tiny" />
            <AppText variant="subheadBold" numberOfLines={1} style={styles.text}>
              {profile.name}
            </AppText>
            <AppText
              variant="subhead"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.text}
            >
              @{profile.handle}
            </AppText>
          </AppPressable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
