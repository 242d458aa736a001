import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './accessibility';
import EmptyView from './EmptyView';

type Props = { title?: string; message?: string; hasIcon?: boolean; onRetry: () => void };

export default function ErrorView({
  title,
  message,
  hasIcon = true,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const heading = title ?? t('common.loadFailedTitle');
  const action = { label: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  useAnnouncement(heading);
  return (
    <EmptyView
      icon={hasIcon ? 'error' : undefined}
      title={heading}
      message={message ?? t('common.loadFailedMessage')}
      action={action}
    />
  );
}
