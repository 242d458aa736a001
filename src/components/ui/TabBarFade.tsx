import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useThemeColors } from '@/theme/useThemeColors';
import { useTabBarInset } from './tabBarLayout';

/** Fades a list into the background around the tab capsule, so its text does not crowd the tabs. */
export default function TabBarFade(): ReactElement {
  const { background } = useThemeColors();
  const height = useTabBarInset();
  return (
    <LinearGradient
      colors={[`${background}00`, `${background}E6`, background]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
