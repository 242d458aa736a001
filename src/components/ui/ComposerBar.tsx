import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import IconButton from './IconButton';

const COUNTER_THRESHOLD_RATIO = 0.9;

type Props = Omit<AppTextInputProps, 'maxLength' | 'multiline' | 'placeholder' | 'style'> & {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  onSend: () => void;
  /** A counter appears near this length, and sending is disabled above it. */
  characterLimit: number;
  /** Disables the send button only, so a draft can be typed offline. */
  isSendDisabled?: boolean;
};

/** The text input and send button of comments and chat. Pass it as a screen's `footer`. */
export default function ComposerBar({
  label,
  value,
  onSend,
  characterLimit,
  isSendDisabled = false,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isOverLimit = value.length > characterLimit;
  const canSend = !isSendDisabled && !isOverLimit && value.trim() !== '';
  // A fixed height while empty returns the input to one line after a long message is sent.
  const emptyStyle = value === '' && { height: MIN_TOUCH_SIZE * fontScale };

  return (
    <View style={styles.bar}>
      {value.length >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <AppText variant="caption" color={isOverLimit ? 'error' : 'onSurfaceVariant'} align="right">
          {`${value.length} / ${characterLimit}`}
        </AppText>
      )}
      <View style={styles.row}>
        <AppTextInput
          multiline
          accessibilityLabel={label}
          value={value}
          style={[styles.input, emptyStyle]}
          {...inputProps}
        />
        {/* The placeholder of a multiline input wraps, and a long name would be cut in half. */}
        {value === '' && (
          <View aria-hidden style={styles.placeholder}>
            <AppText color="onSurfaceVariant" numberOfLines={1}>
              {label}
            </AppText>
          </View>
        )}
        <IconButton
          variant="filled"
          icon="send"
          label={t('common.send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  placeholder: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg + 1,
    right: MIN_TOUCH_SIZE + spacing.sm + spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  input: {
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
  },
}));
