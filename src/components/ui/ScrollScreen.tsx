import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import ScreenFrame from './ScreenFrame';
import ThemedRefreshControl from './ThemedRefreshControl';
import { useScrollingScreen, type ScrollingScreenOptions } from './useScrollingScreen';

type Props = ScrollingScreenOptions & {
  /** The space between `children`. */
  gap?: number;
  isRefreshing?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export default function ScrollScreen({
  gap = spacing.lg,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  children,
  ...options
}: Props): ReactElement {
  const { frameProps, scrollProps, scrollingHeader } = useScrollingScreen(options);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        refreshControl={
          onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        {...scrollProps}
      >
        {scrollingHeader}
        <View style={{ flexGrow: 1, gap }}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
