import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { inputTypography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

// Android draws `selectionColor` behind the selected text at the given opacity.
const SELECTION_ALPHA_HEX = '99';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed, borderless input that fills a row. Its container draws the border and focus state. */
export default function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionColor={colors.primary + SELECTION_ALPHA_HEX}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
  },
}));
