import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import ScreenBanners from './ScreenBanners';
import ScreenFooter, { useFooterKeyboardOverlap } from './ScreenFooter';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

export type ScreenFrameOptions = ScreenHeaderProps & {
  /** false hides the banners of ScreenBannerContext. */
  hasBanners?: boolean;
  /** Stays at the bottom and above the keyboard: a button or a ComposerBar. */
  footer?: ReactNode;
};

type Props = ScreenFrameOptions & {
  isScrolled?: boolean;
  /** false when `children` handle the keyboard themselves. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
};

/**
 * Header, banners, unpadded body and footer. ScrollScreen, FormScreen and ListScreen build on it.
 * Use it directly for a body that does its own scrolling, such as a conversation.
 */
export default function ScreenFrame({
  hasBanners = true,
  footer,
  avoidsKeyboard = true,
  headerVariant = 'compact',
  children,
  ...headerProps
}: Props): ReactElement {
  const styles = useStyles();
  const gutter = useScreenGutter();
  const keyboardOverlap = useFooterKeyboardOverlap();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.screen}
    >
      <ScreenHeader headerVariant={headerVariant} {...headerProps} />
      {hasBanners && headerVariant === 'compact' && (
        <ScreenBanners style={{ paddingHorizontal: gutter }} />
      )}
      <View style={styles.body}>{children}</View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
