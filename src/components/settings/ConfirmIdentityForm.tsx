import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordFormSchema } from '@domain/credentialSchemas';
import { CURRENT_PASSWORD_FIELD_PROPS } from '@/components/auth/credentialFieldProps';
import CredentialFormScreen from '@/components/auth/CredentialFormScreen';
import Button from '@/components/ui/Button';
import FormTextField from '@/components/ui/FormTextField';
import { useServices } from '@/contexts/ServicesContext';
import { useCredentialForm } from '@/hooks/auth/useCredentialForm';
import { removePushRegistration } from '@/hooks/notifications/pushRegistration';

type Props = { onConfirmed: () => Promise<void> };

/** The last step of deleting an account whose sign-in is not recent. */
export default function ConfirmIdentityForm({ onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const form = useCredentialForm(passwordFormSchema, { password: '' }, async ({ password }) => {
    await services.auth.confirmPassword(password);
    await onConfirmed();
  });

  /** Unlike `useSignOut`, keeps the drafts: the user may sign in and decide against deleting. */
  async function endSession(): Promise<void> {
    await removePushRegistration(services);
    await services.auth.signOut();
  }

  return (
    <CredentialFormScreen
      form={form}
      title={t('settings.deletion.identityTitle')}
      subtitle={t('settings.deletion.identitySubtitle')}
      submitLabel={t('settings.deletion.action')}
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.noPasswordHint')}
        autoFocus
        returnKeyType="done"
      />
      <Button
        variant="text"
        label={t('settings.deletion.signInAgain')}
        onPress={() => void endSession()}
      />
    </CredentialFormScreen>
  );
}
