import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';

type Confirmation = { title: string; message?: string; actionLabel: string; onConfirm: () => void };

/** Confirms a destructive action in the system alert. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return ({ title, message, actionLabel, onConfirm }) =>
    dialogs.showAlert(title, message, [
      { text: t('common.cancel'), style: 'cancel' },
      { text: actionLabel, style: 'destructive', onPress: () => onConfirm() },
    ]);
}
