import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '@domain/account';
import { signInCodeFormSchema } from '@domain/credentialSchemas';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/signInCode';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import Button from '@/components/ui/Button';
import FormTextField from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { useLanguage } from '@/hooks/useLanguage';

function SignInCodeForm({ email, linkCode }: { email: string; linkCode: string }): ReactElement {
  const { t } = useTranslation();
  const { api, auth, dialogs } = useServices();
  const language = useLanguage();
  const form = useCredentialForm(signInCodeFormSchema, { code: linkCode }, async ({ code }) => {
    const { customToken, wasPasswordReplaced } = await api.redeemSignInCode({ email, code });
    await auth.signInWithToken(customToken);
    if (wasPasswordReplaced) {
      dialogs.showAlert(t('auth.link.passwordRemovedTitle'), t('auth.link.passwordRemovedMessage'));
    }
  });
  const resend = useMutation({
    mutationFn: () => api.requestSignInLink({ email, language }),
    onSuccess: () => showToast(t('auth.link.resent')),
  });

  return (
    <CredentialFormScreen
      form={form}
      title={linkCode ? t('auth.link.confirmTitle') : t('auth.checkEmail')}
      subtitle={t(linkCode ? 'auth.link.confirmSubtitle' : 'auth.link.sent', { email })}
      submitLabel={t('auth.signIn')}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.link.code')}
        hint={t('auth.link.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        label={t('auth.link.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </CredentialFormScreen>
  );
}

/** A link only fills in the code, so that it cannot sign anyone into a stranger's account unseen. */
export default function SignInCodeScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string; code?: string }>();
  // Expo Router decodes the query of an app link twice, which turns a plus sign into a space.
  const email = emailSchema.safeParse(String(params.email).replaceAll(' ', '+')).data;
  if (!email) return <Redirect href="/sign-in-link" />;
  return <SignInCodeForm key={params.code} email={email} linkCode={String(params.code ?? '')} />;
}
