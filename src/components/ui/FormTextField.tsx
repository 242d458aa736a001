import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useValidationMessage } from '@/i18n/useValidationMessage';
import TextField, { type TextFieldProps } from './TextField';

type Props<TValues extends FieldValues, TOutput> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
};

/**
 * A TextField bound to react-hook-form. Focus it with the form's `setFocus(name)`. A validation
 * error takes precedence over `errorMessage`.
 */
export default function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: Props<TValues, TOutput>): ReactElement {
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={getValidationMessage(error?.message) ?? errorMessage}
      {...fieldProps}
    />
  );
}
