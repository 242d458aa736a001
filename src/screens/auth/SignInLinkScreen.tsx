import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emailFormSchema } from '@domain/credentialSchemas';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import SingleEmailField from '@/components/auth/SingleEmailField';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { useLanguage } from '@/hooks/useLanguage';

export default function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const language = useLanguage();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useCredentialForm(emailFormSchema, { email }, async (values) => {
    await api.requestSignInLink({ email: values.email, language });
    router.navigate({ pathname: '/sign-in-code', params: { email: values.email } });
  });

  return (
    <CredentialFormScreen
      form={form}
      title={t('auth.link.title')}
      subtitle={t('auth.link.subtitle')}
      submitLabel={t('auth.sendLink')}
    >
      <SingleEmailField form={form} />
    </CredentialFormScreen>
  );
}
