import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useChangeConnection } from './networkQueries';

export function useConfirmRemoveConnection(profileId: string, name: string): () => void {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const changeConnection = useChangeConnection(profileId);
  return () =>
    confirmAction({
      title: t('network.removal.title', { name }),
      message: t('network.removal.message'),
      actionLabel: t('common.remove'),
      onConfirm: () => changeConnection('removeConnection'),
    });
}
