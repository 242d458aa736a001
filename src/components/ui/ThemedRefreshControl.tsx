import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '@/theme/useThemeColors';

/** Forwards every prop, because on Android ScrollView passes itself as this element's child. */
export default function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  const colors = useThemeColors();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceFloating}
      {...props}
    />
  );
}
