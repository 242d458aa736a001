import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InactiveReason } from '@domain/feed/postFeed';
import Banner from '@/components/ui/Banner';

const APPEARANCES = {
  expired: { tone: 'warning', icon: 'clock' },
  filled: { tone: 'info', icon: 'checkCircle' },
  hidden: { tone: 'error', icon: 'hide' },
  past: { tone: 'info', icon: 'calendar' },
} as const;

type Props = { reason: InactiveReason; isOwnAccount: boolean };

export default function PostStateBanner({ reason, isOwnAccount }: Props): ReactElement {
  const { t } = useTranslation();
  // Only its own account can read a hidden post.
  const message =
    isOwnAccount || reason === 'hidden'
      ? t(`posts.authorNotice.${reason}`)
      : t(`posts.visitorNotice.${reason}`);
  return <Banner {...APPEARANCES[reason]} title={t(`posts.state.${reason}`)} message={message} />;
}
