import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@domain/profile';
import Button from '@/components/ui/Button';
import Tag from '@/components/ui/Tag';
import { spacing } from '@/theme/spacing';

/** Applies to genres and to instruments separately, so that neither displaces the other. */
const COLLAPSED_TAG_COUNT = 5;

export default function ProfileTags({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { genres, instruments } = profile;
  const maxCount = isExpanded ? Infinity : COLLAPSED_TAG_COUNT;
  const labels = [
    ...genres.slice(0, maxCount).map((genre) => t(`catalog.genre.${genre}`)),
    ...instruments.slice(0, maxCount).map((instrument) => t(`catalog.instrument.${instrument}`)),
  ];
  if (labels.length === 0) return null;
  return (
    <View style={styles.tags}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
      {labels.length < genres.length + instruments.length && (
        <Button
          variant="text"
          isCompact
          label={t('common.seeAll')}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The touch target is taller than a tag, and must not make its row taller than the others.
  button: { marginVertical: -spacing.sm, paddingHorizontal: spacing.sm },
});
