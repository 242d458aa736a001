import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getProfileGroup } from '@domain/catalog';
import Avatar, { type AvatarProfile } from '@/components/ui/Avatar';
import { MIN_TOUCH_SIZE, useScreenGutter } from '@/theme/layout';
import { PROFILE_MARKER_COLORS } from '@/theme/profileColors';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';

const HEADER_CLEARANCE = MIN_TOUCH_SIZE + spacing.xl;

/** The avatar over a blurred copy of itself that fades into the screen's background. */
export default function ProfileHero({ profile }: { profile: AvatarProfile }): ReactElement {
  const { background, outlineFloating } = useThemeColors();
  const paddingTop = useSafeAreaInsets().top + HEADER_CLEARANCE;
  const paddingHorizontal = useScreenGutter();
  const backgroundColor = PROFILE_MARKER_COLORS[getProfileGroup(profile.type)];
  return (
    <View style={[styles.hero, { paddingTop, paddingHorizontal, backgroundColor }]}>
      {!!profile.avatarUrl && (
        <Image
          aria-hidden
          source={profile.avatarUrl}
          recyclingKey={profile.avatarUrl}
          contentFit="fill"
          blurRadius={48}
          cachePolicy="memory-disk"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
      {/* The top stop is not transparent, so that the status bar is legible over any photo. */}
      <LinearGradient
        colors={[`${background}59`, `${background}A6`, background]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.ring, { backgroundColor: outlineFloating }]}>
        <Avatar profile={profile} size="hero" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', paddingBottom: 2 },
  // The type's colour shows through, so that a dark or grey photo still tints the header.
  photo: { opacity: 0.8 },
  ring: { alignSelf: 'flex-start', padding: 3, borderRadius: radii.capsule },
});
