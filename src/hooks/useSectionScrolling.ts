import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useIsReduceMotionEnabled } from '@/components/ui/useIsReduceMotionEnabled';

type SectionScrolling<Section> = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds the sections, at the top of the scrolling content. */
  contentRef: RefObject<View | null>;
  registerSection: (section: Section, view: View | null) => void;
  scrollToSection: (section: Section) => void;
};

export function useSectionScrolling<Section>(): SectionScrolling<Section> {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionViewsRef = useRef(new Map<Section, View | null>());

  function registerSection(section: Section, view: View | null): void {
    sectionViewsRef.current.set(section, view);
  }

  function scrollToSection(section: Section): void {
    if (!contentRef.current) return;
    sectionViewsRef.current.get(section)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
    });
  }

  return { scrollRef, contentRef, registerSection, scrollToSection };
}
