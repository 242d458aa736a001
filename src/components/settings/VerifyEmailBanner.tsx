import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { useLanguage } from '@/hooks/useLanguage';

export default function VerifyEmailBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { id, email } = useAccountData().account;
  const language = useLanguage();
  const { data: isVerified } = useQuery({
    queryKey: ['isEmailVerified', id],
    queryFn: () => auth.fetchIsEmailVerified(),
    // The user verifies in a browser, and then returns to the app.
    staleTime: 0,
  });
  const { mutate: resendEmail } = useMutation({
    mutationFn: () => auth.sendVerificationEmail(language),
    onSuccess: () => showToast(t('settings.linkSent', { email })),
  });

  if (isVerified !== false) return null;
  return (
    <Banner
      icon="mail"
      message={t('settings.verifyEmail')}
      action={{ label: t('settings.resend'), onPress: () => resendEmail() }}
    />
  );
}
