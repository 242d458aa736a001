import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '@/components/ui/EmptyView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { navigateBack } from '@/utils/navigation';

export default function UnknownLinkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen headerVariant="compact">
      <EmptyView
        icon="link"
        title={t('shell.unknownLinkTitle')}
        message={t('shell.unknownLinkMessage')}
        action={{ label: t('shell.goHome'), onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
