import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emailFormSchema } from '@domain/credentialSchemas';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import SingleEmailField from '@/components/auth/SingleEmailField';
import { useAnnouncement } from '@/components/ui/accessibility';
import EmptyView from '@/components/ui/EmptyView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { useLanguage } from '@/hooks/useLanguage';
import { navigateBack } from '@/utils/navigation';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useCredentialForm(emailFormSchema, { email }, (values) =>
    auth.sendPasswordReset(values.email, language),
  );
  useAnnouncement(form.submittedValues ? t('auth.checkEmail') : undefined);

  if (form.submittedValues) {
    return (
      <ScrollScreen headerVariant="compact">
        <EmptyView
          icon="mail"
          title={t('auth.checkEmail')}
          message={t('auth.reset.sent', { email: form.submittedValues.email })}
          action={{ label: t('auth.reset.backToSignIn'), onPress: navigateBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <CredentialFormScreen
      form={form}
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      submitLabel={t('auth.sendLink')}
    >
      <SingleEmailField form={form} />
    </CredentialFormScreen>
  );
}
