import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';

// From cyan through violet to red. Yellows and greens clash with the accent colour.
const MIN_HUE = 180;
const HUE_RANGE = 180;
const MIN_BAR_HEIGHT_PCT = 10;
const BAR_HEIGHT_RANGE_PCT = 37;

/** Fills its parent with a waveform derived from `videoId`, for when YouTube's picture is missing. */
export default function VideoPoster({ videoId }: { videoId: string }): ReactElement {
  const styles = useStyles();
  const characterCodes = Array.from(videoId, (character) => character.charCodeAt(0));
  const hue = MIN_HUE + characterCodes.reduce((hash, code) => (hash * 31 + code) % HUE_RANGE, 0);
  return (
    <LinearGradient
      colors={[`hsl(${hue}, 62%, 48%)`, `hsl(${(hue + 40) % 360}, 66%, 18%)`]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.waveform]}
    >
      {characterCodes.map((code, index) => (
        <View
          key={index}
          style={[styles.bar, { height: `${MIN_BAR_HEIGHT_PCT + (code % BAR_HEIGHT_RANGE_PCT)}%` }]}
        />
      ))}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  bar: {
    width: '2.4%',
    marginHorizontal: '0.9%',
    borderRadius: radii.capsule,
    opacity: 0.85,
    backgroundColor: colors.onMedia,
  },
}));
