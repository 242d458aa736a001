import { useState, type ReactElement, type ReactNode } from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import ScreenBanners from './ScreenBanners';
import type { ScreenFrameOptions } from './ScreenFrame';
import ScreenTitle from './ScreenTitle';
import { useTabBarInset } from './tabBarLayout';

/** The scroll offset, in points, above which each header variant shows its title and divider. */
const COLLAPSE_OFFSETS = { large: 36, compact: 4, floating: 96 };

export type ScrollingScreenOptions = ScreenFrameOptions & {
  /** Removes the back button and pads the content to clear the tab capsule. */
  isTabScreen?: boolean;
  /** Edge-to-edge content at the top, under the status bar. It makes the header float. */
  hero?: ReactNode;
};

type ScrollingScreen = {
  frameProps: ScreenFrameOptions & { isScrolled: boolean };
  scrollProps: {
    contentContainerStyle: ViewStyle;
    keyboardShouldPersistTaps: 'handled';
    scrollEventThrottle: number;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  };
  /** The part of the header that scrolls: the hero or the large title, then the banners. */
  scrollingHeader: ReactElement;
};

/** The header collapse and content insets that ScrollScreen, FormScreen and ListScreen share. */
export function useScrollingScreen({
  isTabScreen = false,
  hero,
  ...frameOptions
}: ScrollingScreenOptions): ScrollingScreen {
  const insets = useSafeAreaInsets();
  const gutter = useScreenGutter();
  const tabBarInset = useTabBarInset();
  const [isScrolled, setIsScrolled] = useState(false);

  const { title, subtitle, footer, hasBanners = true } = frameOptions;
  const headerVariant = hero ? 'floating' : (frameOptions.headerVariant ?? 'large');
  const navigationButton = isTabScreen ? 'none' : frameOptions.navigationButton;
  const bottomInset = isTabScreen ? tabBarInset : insets.bottom;

  return {
    frameProps: { ...frameOptions, headerVariant, navigationButton, isScrolled },
    scrollProps: {
      contentContainerStyle: {
        flexGrow: 1,
        paddingLeft: gutter,
        paddingRight: gutter,
        paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
      },
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSETS[headerVariant]),
    },
    scrollingHeader: (
      <View style={{ paddingBottom: spacing.xs }}>
        {!!hero && (
          <View style={{ marginHorizontal: -gutter, marginBottom: spacing.md }}>{hero}</View>
        )}
        {headerVariant === 'large' && <ScreenTitle title={title} subtitle={subtitle} />}
        {headerVariant !== 'compact' && hasBanners && <ScreenBanners />}
      </View>
    ),
  };
}
