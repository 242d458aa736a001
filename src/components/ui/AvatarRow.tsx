import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '@/theme/spacing';
import { joinAccessibilityLabel } from './accessibility';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Avatar, { type AvatarProfile } from './Avatar';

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
  const name = profile?.name ?? t('common.deletedProfile');
  const contentProps = {
    accessibilityLabel: joinAccessibilityLabel(name, subtitle),
    style: styles.content,
    ...accessibilityProps,
  };
  const content = (
    <>
      <Avatar profile={profile} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {name}
        </AppText>
        {!!subtitle && (
          <AppText variant="subhead" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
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
  text: { flex: 1 },
});
