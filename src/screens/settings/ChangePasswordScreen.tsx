import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChangeFormSchema } from '@domain/credentialSchemas';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/auth/credentialFieldProps';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import Button from '@/components/ui/Button';
import FormTextField from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { useLanguage } from '@/hooks/useLanguage';
import { navigateBack } from '@/utils/navigation';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { email } = useAccountData().account;
  const navigation = useNavigation();
  const language = useLanguage();
  const form = useCredentialForm(
    passwordChangeFormSchema,
    { password: '', newPassword: '' },
    async ({ password, newPassword }) => {
      await auth.confirmPassword(password);
      await auth.changePassword(newPassword);
      showToast(t('settings.password.changed'));
      if (navigation.isFocused()) navigateBack();
    },
  );
  const passwordReset = useMutation({
    mutationFn: () => auth.sendPasswordReset(email, language),
    onSuccess: () => showToast(t('settings.linkSent', { email })),
  });

  return (
    <CredentialFormScreen
      form={form}
      title={t('settings.password.title')}
      subtitle={email}
      submitLabel={t('common.save')}
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('settings.password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        label={t('settings.password.sendReset')}
        isLoading={passwordReset.isPending}
        onPress={() => passwordReset.mutate()}
      />
    </CredentialFormScreen>
  );
}
