import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProfileGroup, type ProfileType } from '@domain/catalog';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PROFILE_LABEL_FILL_COLORS } from '@/theme/profileColors';
import { radii } from '@/theme/radii';
import AppIcon from './AppIcon';
import AppText from './AppText';
import ProfileTypeBadge from './ProfileTypeBadge';

export const AVATAR_SIZES = {
  tiny: { diameter: 26, badgeSize: 14, fontSize: 11 },
  small: { diameter: 36, badgeSize: 18, fontSize: 12 },
  medium: { diameter: 44, badgeSize: 20, fontSize: 15 },
  large: { diameter: 56, badgeSize: 24, fontSize: 20 },
  hero: { diameter: 88, badgeSize: 32, fontSize: 32 },
};

export type AvatarProfile = { name: string; type: ProfileType; avatarUrl?: string | null };

type Props = {
  /** null shows a deleted profile. */
  profile: AvatarProfile | null;
  size?: keyof typeof AVATAR_SIZES;
  hasTypeBadge?: boolean;
};

/** The first character of the first and last words, ignoring emoji and punctuation. */
function getInitials(name: string): string {
  const characters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = '', ...rest] = characters;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Hidden from screen readers: the row or control around an avatar carries the name. */
export default function Avatar({
  profile,
  size = 'medium',
  hasTypeBadge = size !== 'tiny',
}: Props): ReactElement {
  const styles = useStyles();
  const { diameter, badgeSize, fontSize } = AVATAR_SIZES[size];
  const dimensions = { width: diameter, height: diameter };

  if (!profile) {
    return (
      <View aria-hidden style={[styles.circle, styles.deleted, dimensions]}>
        <AppIcon name="personOff" size={diameter / 2} color="onSurfaceVariant" />
      </View>
    );
  }

  const backgroundColor = PROFILE_LABEL_FILL_COLORS[getProfileGroup(profile.type)];
  return (
    <View aria-hidden style={dimensions}>
      {/* The initials are under the photo, so they show while it loads and when it fails. */}
      <View style={[styles.circle, dimensions, { backgroundColor }]}>
        <AppText
          variant="headline"
          color="onMedia"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {getInitials(profile.name)}
        </AppText>
        {!!profile.avatarUrl && (
          <Image
            source={profile.avatarUrl}
            recyclingKey={profile.avatarUrl}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {hasTypeBadge && (
        <ProfileTypeBadge type={profile.type} size={badgeSize} style={styles.badge} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.capsule,
  },
  deleted: { backgroundColor: colors.outlineVariant },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -5,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
