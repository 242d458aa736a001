import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostState } from '@domain/post';
import Banner from '@/components/ui/Banner';

const APPEARANCES = {
  expired: { tone: 'warning', icon: 'clock' },
  filled: { tone: 'info', icon: 'checkCircle' },
  hidden: { tone: 'error', icon: 'hide' },
} as const;

type Props = { state: PostState; isOwnAccount: boolean };

export default function PostStateBanner({ state, isOwnAccount }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'active' || state === 'deleted') return null;
  // Only its own account can read a hidden post.
  const message =
    isOwnAccount || state === 'hidden'
      ? t(`posts.authorNotice.${state}`)
      : t(`posts.visitorNotice.${state}`);
  return <Banner {...APPEARANCES[state]} title={t(`posts.state.${state}`)} message={message} />;
}
