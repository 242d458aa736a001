import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModerationNoticeBanner from '@/components/safety/ModerationNoticeBanner';
import Banner from '@/components/ui/Banner';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';

type Props = {
  /** Says what being offline means on this screen. */
  offlineMessage?: string;
};

export default function StatusBanners({ offlineMessage }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const isSuspended = 'account' in session && session.account.status === 'suspended';
  const helpAction = { label: t('shell.getHelp'), onPress: () => router.navigate('/support') };
  return (
    <>
      {!isOnline && (
        <Banner
          icon="offline"
          title={t('common.offline')}
          message={offlineMessage ?? t('shell.offlineMessage')}
        />
      )}
      {isSuspended && (
        <Banner
          tone="warning"
          title={t('shell.suspendedTitle')}
          message={t('shell.suspendedMessage')}
          action={helpAction}
        />
      )}
      {session.status === 'ready' && <ModerationNoticeBanner />}
    </>
  );
}
