import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import AppIcon from './AppIcon';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import IconButton from './IconButton';

type Props = Omit<AppTextInputProps, 'style'> & {
  /** The accessibility label and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export default function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppIcon name="search" color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="clear"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  input: { paddingHorizontal: spacing.sm },
}));
