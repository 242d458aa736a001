import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { joinAccessibilityLabel } from './accessibility';
import AppPressable from './AppPressable';
import Avatar, { type AvatarProfile } from './Avatar';
import TruncatedText from './TruncatedText';

type Props = AccessibilityProps & {
  /** null shows "Deleted profile". */
  profile: AvatarProfile | null;
  subtitle?: string;
  subtitleLineCount?: number;
  onPress?: () => void;
  /** An indicator inside the pressable area: a chevron, a check mark or a count. */
  trailing?: ReactNode;
  /** Buttons. They are outside the pressable area, so that a screen reader can focus each one. */
  actions?: ReactNode;
};

export default function AvatarRow({
  profile,
  subtitle,
  subtitleLineCount = 2,
  onPress,
  trailing,
  actions,
  ...accessibilityProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = profile?.name ?? t('common.deletedProfile');
  const contentProps = {
    accessibilityLabel: joinAccessibilityLabel(name, subtitle),
    style: [styles.content, isLargeText && styles.fullWidthContent],
    ...accessibilityProps,
  };
  const content = (
    <>
      <Avatar profile={profile} />
      <View style={styles.text}>
        <TruncatedText variant="headline" lineCount={2}>
          {name}
        </TruncatedText>
        {!!subtitle && (
          <TruncatedText variant="subhead" color="onSurfaceVariant" lineCount={subtitleLineCount}>
            {subtitle}
          </TruncatedText>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {onPress ? (
        <AppPressable onPress={() => onPress()} {...contentProps}>
          {content}
        </AppPressable>
      ) : (
        <View accessible {...contentProps}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidthContent: { flexBasis: '100%' },
  text: { flex: 1 },
});
