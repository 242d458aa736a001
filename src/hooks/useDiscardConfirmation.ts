import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  prompt: { title: string; message: string },
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmAction({
      ...prompt,
      actionLabel: t('common.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
