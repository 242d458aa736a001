import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTabScreen title={t('common.appName')}>
      {null}
    </ScrollScreen>
  );
}
