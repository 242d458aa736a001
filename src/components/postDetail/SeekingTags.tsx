import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@domain/post';
import Tag from '@/components/ui/Tag';
import { spacing } from '@/theme/spacing';

export default function SeekingTags({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const { instruments, genres, engagement } = post;
  if (instruments.length === 0 && genres.length === 0 && engagement === null) return null;
  return (
    <View style={styles.tags}>
      {instruments.map((instrument) => (
        <Tag
          key={instrument}
          tone="primary"
          icon="music"
          label={t(`catalog.instrument.${instrument}`)}
        />
      ))}
      {genres.map((genre) => (
        <Tag key={genre} label={t(`catalog.genre.${genre}`)} />
      ))}
      {engagement && <Tag icon="clock" label={t(`catalog.engagement.${engagement}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
