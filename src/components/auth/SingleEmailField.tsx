import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '@/components/ui/FormTextField';
import type { CredentialForm } from '@/hooks/auth/useCredentialForm';
import { EMAIL_FIELD_PROPS } from './credentialFieldProps';

type Props = { form: CredentialForm<{ email: string }> };

export default function SingleEmailField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...EMAIL_FIELD_PROPS}
      control={form.control}
      name="email"
      label={t('auth.email')}
      autoFocus
      returnKeyType="send"
      onSubmitEditing={form.submit}
    />
  );
}
