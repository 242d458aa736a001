import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ProfileType } from '@domain/catalog';
import ProfileTypeBadge from '@/components/ui/ProfileTypeBadge';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { useThemeName } from '@/theme/useThemeColors';

const LOGO_SOURCES = {
  light: require('../../../assets/images/splash-light.png'),
  dark: require('../../../assets/images/splash-dark.png'),
};

const MAX_SIZE = 340;
const MIN_SIZE = 150;
/** What the title, the text, the buttons and the safe areas take of the window's height. */
const SURROUNDING_HEIGHT = 480;

// Diameters and positions are fractions of the illustration's size.
const RING_DIAMETERS = [1, 0.72, 0.44];
const MARKERS: { type: ProfileType; x: number; y: number; diameter: number }[] = [
  { type: 'band', x: 0.77, y: 0.27, diameter: 0.18 },
  { type: 'musician', x: 0.17, y: 0.36, diameter: 0.16 },
  { type: 'venue', x: 0.64, y: 0.83, diameter: 0.15 },
  { type: 'studio', x: 0.36, y: 0.05, diameter: 0.12 },
  { type: 'luthier', x: 0.16, y: 0.85, diameter: 0.12 },
  { type: 'school', x: 0.94, y: 0.68, diameter: 0.11 },
];

/** The logo inside the rings of a search radius, with the map's markers around it. */
export default function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const themeName = useThemeName();
  const { height } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, height - SURROUNDING_HEIGHT));
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RING_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter * size }]} />
      ))}
      <Image source={LOGO_SOURCES[themeName]} style={styles.logo} />
      {MARKERS.map(({ type, x, y, diameter }) => (
        <ProfileTypeBadge
          key={type}
          type={type}
          size={diameter * size}
          style={[
            styles.marker,
            { left: (x - diameter / 2) * size, top: (y - diameter / 2) * size },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: radii.capsule,
    borderColor: `${colors.primary}33`,
    backgroundColor: `${colors.primary}0D`,
  },
  logo: { width: '34%', aspectRatio: 1 },
  marker: { position: 'absolute', borderWidth: 2, borderColor: 'white' },
}));
