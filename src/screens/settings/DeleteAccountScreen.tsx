import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@domain/errors';
import ConfirmIdentityForm from '@/components/settings/ConfirmIdentityForm';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorMessage } from '@/i18n/errorMessages';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const confirmAction = useConfirmation();
  const getErrorMessage = useErrorMessage();

  async function deleteAccount(): Promise<void> {
    await api.deleteAccount({});
    await signOut();
    showToast(t('settings.deletion.done'));
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    meta: { isErrorShownInline: true },
  });

  function confirmDeletion(): void {
    confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      actionLabel: t('common.delete'),
      onConfirm: mutate,
    });
  }

  if (getErrorCode(error) === 'RECENT_SIGN_IN_REQUIRED') {
    return <ConfirmIdentityForm onConfirmed={deleteAccount} />;
  }
  return (
    <ScrollScreen
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.subtitle')}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.action')}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
      }
    >
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <ListSection title={t('settings.deletion.erasedSection')}>
        <ListRow icon="person" title={t('settings.deletion.erasedProfiles')} />
        <ListRow icon="feed" title={t('settings.deletion.erasedPosts')} />
        <ListRow icon="network" title={t('settings.deletion.erasedNetwork')} />
      </ListSection>
      <ListSection title={t('settings.deletion.keptSection')}>
        <ListRow icon="chat" title={t('settings.deletion.keptMessages')} />
        <ListRow icon="report" title={t('settings.deletion.keptReports')} />
      </ListSection>
    </ScrollScreen>
  );
}
