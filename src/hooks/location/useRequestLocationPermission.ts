import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';

/** Resolves to whether it is granted. Offers the settings when the system will not prompt again. */
export function useRequestLocationPermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { location, dialogs } = useServices();
  return async () => {
    if ((await location.getPermission()) !== 'blocked') {
      return (await location.requestPermission()) === 'granted';
    }
    dialogs.showAlert(t('shell.location.blockedTitle'), t('shell.location.blockedMessage'), [
      { text: t('common.cancel'), style: 'cancel' },
      { text: t('common.openSettings'), onPress: () => void dialogs.openAppSettings() },
    ]);
    return false;
  };
}
