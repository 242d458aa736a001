import { useTranslation } from 'react-i18next';
import { useOpenLink } from './useOpenLink';

/**
 * Opens a WhatsApp chat with `phoneNumber` (E.164), with `text` ready to send. It uses the app's
 * scheme, because a wa.me link opens the browser instead of failing when WhatsApp is missing.
 */
export function useOpenWhatsApp(): (phoneNumber: string, text?: string) => void {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (phoneNumber, text) => {
    const textParameter = text ? `&text=${encodeURIComponent(text)}` : '';
    const url = `whatsapp://send?phone=${phoneNumber.replace('+', '')}${textParameter}`;
    openLink(url, t('posts.whatsApp.notInstalled'));
  };
}
