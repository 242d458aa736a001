import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useErrorMessage } from '@/i18n/errorMessages';

export type CredentialForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values, unknown, Values>,
  'control' | 'getValues' | 'setFocus'
> & {
  submit: () => void;
  isSubmitting: boolean;
  /** The values of the last submission, once it has succeeded. */
  submittedValues: Values | undefined;
  errorMessage: string | undefined;
};

/** A validated form with one request, whose failure shows in the form. */
export function useCredentialForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendRequest: (values: Values) => Promise<void>,
): CredentialForm<Values> {
  const getErrorMessage = useErrorMessage();
  const { control, getValues, setFocus, handleSubmit } = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { mutate, isPending, isSuccess, variables, error } = useMutation({
    mutationFn: sendRequest,
    meta: { isErrorShownInline: true },
    // The variables can hold a password.
    gcTime: 0,
  });

  return {
    control,
    getValues,
    setFocus,
    submit() {
      if (!isPending) void handleSubmit((values) => mutate(values))();
    },
    isSubmitting: isPending,
    submittedValues: isSuccess ? variables : undefined,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
