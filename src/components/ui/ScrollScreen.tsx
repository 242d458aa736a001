import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import ScreenFrame from './ScreenFrame';
import { useScrollingScreen, type ScrollingScreenOptions } from './useScrollingScreen';

type Props = ScrollingScreenOptions & {
  /** The space between `children`. */
  gap?: number;
  children: ReactNode;
};

export default function ScrollScreen({
  gap = spacing.lg,
  children,
  ...options
}: Props): ReactElement {
  const { frameProps, scrollProps, scrollingHeader } = useScrollingScreen(options);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        {scrollingHeader}
        <View style={{ flexGrow: 1, gap }}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
