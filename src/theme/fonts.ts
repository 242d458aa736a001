import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import { fontFamilies } from './typography';

/** The argument of `useFonts`. Subpath imports keep the other weights out of the bundle. */
export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: SpaceGrotesk_400Regular,
  [fontFamilies.semibold]: SpaceGrotesk_600SemiBold,
  [fontFamilies.bold]: SpaceGrotesk_700Bold,
  ...MaterialCommunityIcons.font,
};
