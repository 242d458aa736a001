import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function NetworkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTabScreen title={t('shell.tabs.network')}>
      {null}
    </ScrollScreen>
  );
}
