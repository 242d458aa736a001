import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signUpFormSchema } from '@domain/credentialSchemas';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import EmailAndPasswordFields from '@/components/auth/EmailAndPasswordFields';
import Button from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { useLanguage } from '@/hooks/useLanguage';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, reportError } = useServices();
  const language = useLanguage();
  const form = useCredentialForm(signUpFormSchema, { email: '', password: '' }, async (values) => {
    await auth.signUp(values.email, values.password);
    // Verification does not block use, and Settings can send the e-mail again.
    auth.sendVerificationEmail(language).catch(reportError);
  });

  function openSignInLink(): void {
    router.navigate({ pathname: '/sign-in-link', params: { email: form.getValues('email') } });
  }

  return (
    <CredentialFormScreen
      form={form}
      title={t('auth.signUpTitle')}
      subtitle={t('auth.signUpSubtitle')}
      submitLabel={t('auth.createAccount')}
    >
      <EmailAndPasswordFields form={form} isNewPassword />
      <Button variant="secondary" icon="mail" label={t('auth.useLink')} onPress={openSignInLink} />
      <Button
        variant="text"
        label={t('auth.haveAccount')}
        onPress={() => router.replace('/sign-in')}
      />
    </CredentialFormScreen>
  );
}
