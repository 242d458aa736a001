import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PostComment } from '@domain/comment';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

/** Heads the replies to a comment that cannot be shown. A 'visible' one is by a blocked profile. */
export default function RemovedCommentRow({ status }: Pick<PostComment, 'status'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <AppIcon name="hide" size={18} color="onSurfaceVariant" />
      </View>
      <AppText variant="subhead" color="onSurfaceVariant" style={styles.text}>
        {status === 'visible' ? t('comments.unavailable') : t(`comments.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  icon: { padding: 9, borderRadius: radii.capsule, backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
}));
