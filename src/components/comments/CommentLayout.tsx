import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SkeletonBlock from '@/components/skeletons/SkeletonBlock';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Avatar, { type AvatarProfile } from '@/components/ui/Avatar';
import TruncatedText from '@/components/ui/TruncatedText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

type Props = {
  /** Undefined while it loads, and null for a deleted profile. */
  author: (AvatarProfile & { id: string }) | null | undefined;
  /** Follows the name: the comment's age, or its sending state. */
  detail: string;
  isReply: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
};

export default function CommentLayout({
  author,
  detail,
  isReply,
  isHighlighted = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const avatar =
    author === undefined ? (
      <SkeletonBlock width={36} height={36} radius={radii.capsule} />
    ) : (
      <Avatar profile={author} size="small" hasTypeBadge={false} />
    );

  return (
    <View
      testID={isHighlighted ? 'highlighted-comment' : undefined}
      style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}
    >
      {author ? (
        <AppPressable
          accessibilityLabel={author.name}
          onPress={() => router.navigate(`/profile/${author.id}`)}
        >
          {avatar}
        </AppPressable>
      ) : (
        <View style={styles.avatarColumn}>{avatar}</View>
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          {author === undefined ? (
            <SkeletonBlock width={96} height={12} />
          ) : (
            <TruncatedText variant="subheadBold" lineCount={1} style={styles.name}>
              {author?.name ?? t('common.deletedProfile')}
            </TruncatedText>
          )}
          <AppText variant="caption" color="onSurfaceVariant" style={styles.detail}>
            {detail}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  reply: { marginLeft: MIN_TOUCH_SIZE },
  highlighted: {
    marginBottom: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryContainer,
  },
  avatarColumn: { width: MIN_TOUCH_SIZE },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    minHeight: 22,
  },
  name: { flexShrink: 1 },
  detail: { flexShrink: 0 },
}));
