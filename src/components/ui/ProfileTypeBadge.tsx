import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getProfileGroup, type ProfileType } from '@domain/catalog';
import { PROFILE_MARKER_COLORS } from '@/theme/profileColors';
import { radii } from '@/theme/radii';
import { useThemeColors } from '@/theme/useThemeColors';
import { PROFILE_TYPE_GLYPHS } from './icons';

const GLYPH_SIZE_RATIO = 0.56;

type Props = { type: ProfileType; size: number; style?: StyleProp<ViewStyle> };

/** The type's glyph on a circle of its marker colour. */
export default function ProfileTypeBadge({ type, size, style }: Props): ReactElement {
  const colors = useThemeColors();
  const backgroundColor = PROFILE_MARKER_COLORS[getProfileGroup(type)];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }, style]}>
      <MaterialCommunityIcons
        aria-hidden
        name={PROFILE_TYPE_GLYPHS[type]}
        size={Math.round(size * GLYPH_SIZE_RATIO)}
        color={colors.onMedia}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
