import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radii } from '@/theme/radii';
import { useThemeColors } from '@/theme/useThemeColors';

type Props = { width?: DimensionValue; height: number; radius?: number };

/** One shape of a skeleton. The SkeletonGroup around it animates it. */
export default function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.small,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.outlineVariant }} />
  );
}
