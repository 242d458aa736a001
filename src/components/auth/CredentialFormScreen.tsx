import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import FormScreen from '@/components/ui/FormScreen';
import type { CredentialForm } from '@/hooks/auth/useCredentialForm';

type Props<Values extends FieldValues> = {
  form: CredentialForm<Values>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
};

export default function CredentialFormScreen<Values extends FieldValues>({
  form,
  title,
  subtitle,
  submitLabel,
  children,
}: Props<Values>): ReactElement {
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      {!!form.errorMessage && <Banner tone="error" message={form.errorMessage} />}
      {children}
    </FormScreen>
  );
}
