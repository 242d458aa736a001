import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LegalSections from '@/components/settings/LegalSections';
import Button from '@/components/ui/Button';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useLegalDocument } from '@/hooks/settings/useLegalDocument';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { config, openUrl } = useServices();
  const { supportEmail } = config;
  const { title, sections } = useLegalDocument('support');

  // openUrl rejects on a phone without a mail app.
  function composeEmail(): void {
    openUrl(`mailto:${supportEmail}`).catch(async () => {
      await setStringAsync(supportEmail);
      showToast(t('settings.supportAddressCopied'));
    });
  }

  return (
    <ScrollScreen
      title={title}
      subtitle={supportEmail}
      hasBanners={false}
      footer={<Button icon="mail" label={t('settings.writeToSupport')} onPress={composeEmail} />}
    >
      <LegalSections sections={sections} />
    </ScrollScreen>
  );
}
