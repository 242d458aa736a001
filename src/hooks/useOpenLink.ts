import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';

/** Opens `url` in the app that handles it, and shows `failureMessage` when there is none. */
export function useOpenLink(): (url: string, failureMessage?: string) => void {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  return (url, failureMessage) => {
    openUrl(url).catch(() => showToast(failureMessage ?? t('posts.linkFailed')));
  };
}
