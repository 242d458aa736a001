import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import { joinAccessibilityLabel, useAnnouncement } from './accessibility';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import type { IconName } from './icons';

const TONES = {
  info: { fill: 'surfaceVariant', accent: 'onSurface', icon: 'info' },
  warning: { fill: 'warningContainer', accent: 'warning', icon: 'warning' },
  error: { fill: 'errorContainer', accent: 'error', icon: 'error' },
} satisfies Record<string, { fill: ColorName; accent: ColorName; icon: IconName }>;

type Props = {
  title?: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export default function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  style,
}: Props): ReactElement {
  const colors = useThemeColors();
  const { fill, accent, icon: defaultIcon } = TONES[tone];
  const label = joinAccessibilityLabel(title, message);
  useAnnouncement(tone === 'error' ? label : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View accessible role="alert" accessibilityLabel={label} style={styles.content}>
        <AppIcon name={icon ?? defaultIcon} size={20} color={accent} />
        <View style={styles.text}>
          {!!title && (
            <AppText variant="subheadBold" color={accent}>
              {title}
            </AppText>
          )}
          {!!message && (
            <AppText variant="subhead" color={tone === 'info' ? 'onSurfaceVariant' : 'onSurface'}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <AppPressable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="subheadBold" color={tone === 'info' ? 'primary' : accent}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  // The action moves to its own row when it would leave the text less than `flexBasis`.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  action: { alignItems: 'center', justifyContent: 'center' },
});
