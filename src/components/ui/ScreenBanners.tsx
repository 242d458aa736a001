import { use, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/spacing';
import { ScreenBannerContext } from './ScreenBannerContext';

/** Renders the value of ScreenBannerContext, and has no height while there is no banner. */
export default function ScreenBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const banners = use(ScreenBannerContext);
  return (
    <View style={[styles.stack, style]}>
      {banners}
      {/* Makes `gap` apply after the last banner. A margin would also apply with no banner. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
