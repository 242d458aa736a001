import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import { joinAccessibilityLabel } from './accessibility';
import AppPressable from './AppPressable';
import AppText from './AppText';
import TruncatedText from './TruncatedText';

type Props = {
  /** The line in capitals above the title. */
  label: string;
  /** The colour of `label` and of the dot. */
  labelColor?: ColorName;
  title: string;
  subtitle?: string;
  imageUrl?: string | null;
  onPress: () => void;
};

/** Render entries without a gap between them, so that their line segments join. */
export default function TimelineEntry({
  label,
  labelColor = 'primary',
  title,
  subtitle,
  imageUrl,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(title, label, subtitle)}
      onPress={() => onPress()}
      style={styles.entry}
    >
      <View style={styles.line} />
      <View style={[styles.dot, { backgroundColor: colors[labelColor] }]} />
      <View style={styles.text}>
        <AppText variant="label" color={labelColor}>
          {label}
        </AppText>
        <TruncatedText variant="headline" lineCount={2}>
          {title}
        </TruncatedText>
        {!!subtitle && (
          <TruncatedText variant="subhead" color="onSurfaceVariant" lineCount={2}>
            {subtitle}
          </TruncatedText>
        )}
      </View>
      {!!imageUrl && <Image source={imageUrl} recyclingKey={imageUrl} style={styles.image} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: spacing.md, paddingLeft: 28, paddingVertical: 10 },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 4,
    width: 2,
    backgroundColor: colors.outlineVariant,
  },
  dot: { position: 'absolute', top: 15, left: 1, width: 8, height: 8, borderRadius: radii.capsule },
  text: { flex: 1 },
  image: {
    alignSelf: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
