import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '@/theme/spacing';
import ScreenFooter, { useFooterKeyboardOverlap } from './ScreenFooter';
import ScreenFrame from './ScreenFrame';
import { useScrollingScreen, type ScrollingScreenOptions } from './useScrollingScreen';

// Space below the caret for the rest of the field and its error message.
const CARET_CLEARANCE = spacing.section;

type Props = ScrollingScreenOptions & {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** Keeps the focused field and `footer` above the keyboard. */
export default function FormScreen({ scrollRef, children, ...options }: Props): ReactElement {
  const { frameProps, scrollProps, scrollingHeader } = useScrollingScreen(options);
  const { footer, ...headerProps } = frameProps;
  const keyboardOverlap = useFooterKeyboardOverlap();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerHeightAboveKeyboard = footer ? Math.max(0, footerHeight - keyboardOverlap) : 0;

  return (
    <ScreenFrame {...headerProps} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeightAboveKeyboard + CARET_CLEARANCE}
        {...scrollProps}
      >
        {scrollingHeader}
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fields: { flexGrow: 1, gap: spacing.lg } });
