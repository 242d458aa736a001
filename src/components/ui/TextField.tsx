import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import { buildFieldBoxStyle } from './fieldBoxStyle';
import FieldMessage from './FieldMessage';
import IconButton from './IconButton';
import SectionLabel from './SectionLabel';

export type TextFieldProps = Omit<AppTextInputProps, 'maxLength' | 'secureTextEntry' | 'style'> & {
  label: string;
  value: string;
  /** Shows a counter that turns red above this length. Pasted text is never truncated. */
  characterLimit?: number;
  hint?: string;
  errorMessage?: string;
  /** Fixed text before the value, such as "@". */
  prefix?: string;
  /** Content after the value, such as a spinner or a unit. */
  trailing?: ReactNode;
  /** Masks the value and adds a button that reveals it. */
  isSecure?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function TextField({
  label,
  value,
  characterLimit,
  hint,
  errorMessage,
  prefix,
  trailing,
  isSecure = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit ? `${value.length} / ${characterLimit}` : undefined;
  const isOverLimit = value.length > (characterLimit ?? Infinity);
  const isInvalid = isOverLimit || !!errorMessage;

  return (
    <View style={[styles.field, style]}>
      <SectionLabel
        label={label}
        isHeading={false}
        detail={counter}
        detailColor={isOverLimit ? 'error' : undefined}
      />
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {!!prefix && (
          <AppText color="onSurfaceVariant" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={errorMessage ?? hint}
          value={value}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !!prefix && styles.prefixedInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        {isSecure && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'hide' : 'show'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: buildFieldBoxStyle(colors),
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidBox: { borderColor: colors.error, outlineColor: colors.error },
  prefix: { paddingLeft: spacing.md },
  input: { minHeight: 46, padding: spacing.md },
  prefixedInput: { paddingLeft: spacing.xs },
  // iOS gives a multiline input a default `paddingTop`, which overrides `padding`.
  multilineInput: {
    minHeight: 112,
    maxHeight: 240,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: { paddingRight: spacing.md },
}));
