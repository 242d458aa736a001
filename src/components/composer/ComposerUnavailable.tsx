import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '@/components/ui/EmptyView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { navigateBack } from '@/utils/navigation';

type Props = { title: string; message?: string };

export default function ComposerUnavailable({ title, message }: Props): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('composer.goBack'), onPress: navigateBack };
  return (
    <ScrollScreen headerVariant="compact" navigationButton="close">
      <EmptyView icon="draft" title={title} message={message} action={action} />
    </ScrollScreen>
  );
}
