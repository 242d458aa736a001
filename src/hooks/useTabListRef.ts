import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, type RefObject } from 'react';
import { useIsReduceMotionEnabled } from '@/components/ui/useIsReduceMotionEnabled';

/** The ref of a tab's list, which returns to its top when the selected tab is pressed. */
export function useTabListRef(): RefObject<LegendListRef | null> {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const listRef = useRef<LegendListRef>(null);
  // Given the list itself, useScrollToTop would always animate.
  const scrollerRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(scrollerRef, () => ({
    scrollToTop: () =>
      void listRef.current?.scrollToOffset({ offset: 0, animated: !isReduceMotionEnabled }),
  }));
  useScrollToTop(scrollerRef);
  return listRef;
}
