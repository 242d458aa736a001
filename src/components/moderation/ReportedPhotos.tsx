import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

/** Uncropped, because the reported part may be at an edge. */
export default function ReportedPhotos({ photos }: { photos: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {photos.map((url, index) => (
        <Image
          key={url}
          accessible
          accessibilityLabel={t('safety.moderation.photo', { number: index + 1 })}
          source={url}
          contentFit="contain"
          style={styles.photo}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.sm },
  photo: {
    width: 240,
    height: 160,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
