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
  /** Called after the form has the new value, to update a field that depends on it. */
  onValueChange?: (value: string, previousValue: string) => void;
};

/**
 * A TextField bound to react-hook-form. Focus it with the form's `setFocus(name)`. A validation
 * error takes precedence over `errorMessage`. An error of type 'server' is already translated.
 */
export default function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  errorMessage,
  onValueChange,
  ...fieldProps
}: Props<TValues, TOutput>): ReactElement {
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const fieldErrorMessage =
    error?.type === 'server' ? error.message : getValidationMessage(error?.message);

  function changeValue(text: string): void {
    onChange(text);
    onValueChange?.(text, value);
  }

  return (
    <TextField
      ref={ref}
      testID={`${name}-field`}
      value={value ?? ''}
      onChangeText={changeValue}
      onBlur={onBlur}
      errorMessage={fieldErrorMessage ?? errorMessage}
      {...fieldProps}
    />
  );
}
