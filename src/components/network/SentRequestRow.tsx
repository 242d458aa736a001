import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useChangeConnection } from '@/hooks/network/networkQueries';
import type { NetworkMember } from '@/hooks/network/useNetworkMembers';
import MemberRow from './MemberRow';

export default function SentRequestRow({ id, profile }: NetworkMember): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const changeConnection = useChangeConnection(id);
  const name = profile?.name ?? t('common.deletedProfile');
  return (
    <MemberRow profile={profile}>
      <Button
        isCompact
        variant="secondary"
        label={t('network.withdrawal.action')}
        accessibilityLabel={t('network.withdrawLabel', { name })}
        isDisabled={!isOnline}
        onPress={() => changeConnection('removeConnection')}
      />
    </MemberRow>
  );
}
