import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function AcceptTermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTabScreen title={t('common.continue')}>
      {null}
    </ScrollScreen>
  );
}
