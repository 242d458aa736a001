import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';

type ResultScrollProps = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/** For results below a focused search field: the first tap opens one, and a drag hides the keyboard. */
export function useResultScrollProps(): ResultScrollProps {
  const gutter = useScreenGutter();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return {
    style: { flex: 1 },
    contentContainerStyle: { paddingLeft: gutter, paddingRight: gutter, paddingBottom },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
