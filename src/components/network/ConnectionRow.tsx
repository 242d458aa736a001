import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useConfirmRemoveConnection } from '@/hooks/network/useConfirmRemoveConnection';
import type { NetworkMember } from '@/hooks/network/useNetworkMembers';
import MemberRow from './MemberRow';

export default function ConnectionRow({ id, profile }: NetworkMember): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = profile?.name ?? t('common.deletedProfile');
  const confirmRemoval = useConfirmRemoveConnection(id, name);
  return (
    <MemberRow profile={profile}>
      {profile && (
        <IconButton
          icon="chat"
          variant="tonal"
          label={t('network.messageLabel', { name })}
          onPress={() => router.navigate(`/chat/${id}`)}
        />
      )}
      <IconButton
        icon="disconnect"
        variant="plain"
        label={t('network.removeLabel', { name })}
        isDisabled={!isOnline}
        onPress={confirmRemoval}
      />
    </MemberRow>
  );
}
