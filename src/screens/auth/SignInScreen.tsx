import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signInFormSchema } from '@domain/credentialSchemas';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import EmailAndPasswordFields from '@/components/auth/EmailAndPasswordFields';
import Button from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useCredentialForm(signInFormSchema, { email: '', password: '' }, (values) =>
    auth.signIn(values.email, values.password),
  );

  function openWithEmail(pathname: string): void {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <CredentialFormScreen
      form={form}
      title={t('auth.signInTitle')}
      subtitle={t('auth.signInSubtitle')}
      submitLabel={t('auth.signIn')}
    >
      <EmailAndPasswordFields form={form} />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => openWithEmail('/forgot-password')}
      />
      <Button
        variant="secondary"
        icon="mail"
        label={t('auth.useLink')}
        onPress={() => openWithEmail('/sign-in-link')}
      />
    </CredentialFormScreen>
  );
}
