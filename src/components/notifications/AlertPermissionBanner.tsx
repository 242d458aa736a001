import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useAlertPermission } from '@/hooks/notifications/useAlertPermission';

export default function AlertPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { status, requestPermission } = useAlertPermission();
  const requestAction = {
    label: t('notifications.permission.requestAction'),
    onPress: requestPermission,
  };
  const settingsAction = { label: t('common.openSettings'), onPress: dialogs.openAppSettings };

  if (status === 'requestable') {
    return (
      <Banner
        icon="bell"
        title={t('notifications.permission.requestTitle')}
        message={t('notifications.permission.requestMessage')}
        action={requestAction}
      />
    );
  }
  if (status === 'refused') {
    return (
      <Banner
        icon="bellOff"
        title={t('notifications.permission.refusedTitle')}
        message={t('notifications.permission.refusedMessage')}
        action={settingsAction}
      />
    );
  }
  return null;
}
