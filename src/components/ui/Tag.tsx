import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import AppIcon from './AppIcon';
import AppText from './AppText';
import type { IconName } from './icons';

const TONES = {
  neutral: { fill: 'surface', foreground: 'onSurfaceVariant' },
  primary: { fill: 'primaryContainer', foreground: 'primary' },
  warning: { fill: 'warningContainer', foreground: 'warning' },
  error: { fill: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { fill: ColorName; foreground: ColorName }>;

type Props = {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

/** A static capsule: a genre, a discount or a status. */
export default function Tag({ label, tone = 'neutral', icon, style }: Props): ReactElement {
  const colors = useThemeColors();
  const { fill, foreground } = TONES[tone];
  const borderColor = tone === 'neutral' ? colors.outlineVariant : colors[fill];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill], borderColor }, style]}>
      {icon && <AppIcon name={icon} size={16} color={foreground} />}
      <AppText variant="footnote" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
