import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ProfileType } from '@domain/catalog';
import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';
import { PROFILE_TYPE_GLYPHS } from './icons';

type Props = { type: ProfileType; size?: number; color?: ColorName };

export default function ProfileTypeIcon({
  type,
  size = 20,
  color = 'onMedia',
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={PROFILE_TYPE_GLYPHS[type]}
      size={size}
      color={colors[color]}
    />
  );
}
