import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@domain/profile';
import Tag from '@/components/ui/Tag';
import { spacing } from '@/theme/spacing';

export default function ProfileTags({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const labels = [
    ...profile.genres.map((genre) => t(`catalog.genre.${genre}`)),
    ...profile.instruments.map((instrument) => t(`catalog.instrument.${instrument}`)),
  ];
  if (labels.length === 0) return null;
  return (
    <View accessible style={styles.tags}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
