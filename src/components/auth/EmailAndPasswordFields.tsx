import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '@/components/ui/FormTextField';
import type { CredentialForm } from '@/hooks/auth/useCredentialForm';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from './credentialFieldProps';

type Props = { form: CredentialForm<{ email: string; password: string }>; isNewPassword?: boolean };

export default function EmailAndPasswordFields({ form, isNewPassword }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...(isNewPassword ? NEW_PASSWORD_FIELD_PROPS : CURRENT_PASSWORD_FIELD_PROPS)}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isNewPassword ? t('auth.passwordHint') : undefined}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
