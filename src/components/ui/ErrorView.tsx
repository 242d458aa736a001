import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './accessibility';
import EmptyView from './EmptyView';

type Props = { title?: string; message?: string; onRetry: () => void };

export default function ErrorView({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const heading = title ?? t('common.loadFailedTitle');
  const action = { label: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  useAnnouncement(heading);
  return (
    <EmptyView
      icon="error"
      title={heading}
      message={message ?? t('common.loadFailedMessage')}
      action={action}
    />
  );
}
