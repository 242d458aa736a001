import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMPTY_NETWORK } from '@domain/connection';
import { getConnectionState, type ConnectionState } from '@domain/connectionState';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useChangeConnection, useNetwork } from '@/hooks/network/networkQueries';
import { useConfirmRemoveConnection } from '@/hooks/network/useConfirmRemoveConnection';
import { useProfile } from '@/hooks/profiles/profileQueries';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useConfirmation } from '@/hooks/useConfirmation';
import { spacing } from '@/theme/spacing';

const ICONS_BY_STATE = {
  none: 'connect',
  sent: 'clock',
  received: 'check',
  connected: 'connected',
} as const;

/** Shows and changes the active profile's connection to `profileId`. Absent for an own profile. */
export default function ConnectButton({ profileId }: { profileId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOwnProfile = useIsOwnProfile(profileId);
  const isOnline = useIsOnline();
  const canWrite = useCanWrite();
  const network = useNetwork().data;
  const name = useProfile(profileId).data?.name ?? t('common.deletedProfile');
  const changeConnection = useChangeConnection(profileId);
  const confirmRemoval = useConfirmRemoveConnection(profileId, name);
  const confirmAction = useConfirmation();
  if (isOwnProfile) return null;

  const pressHandlers: Record<ConnectionState, () => void> = {
    none: () => changeConnection('requestConnection'),
    received: () => changeConnection('acceptConnection'),
    connected: confirmRemoval,
    sent: () =>
      confirmAction({
        title: t('network.withdrawal.title', { name }),
        actionLabel: t('network.withdrawal.action'),
        onConfirm: () => changeConnection('removeConnection'),
      }),
  };
  const state = getConnectionState(network ?? EMPTY_NETWORK, profileId);
  const createsConnection = state === 'none' || state === 'received';
  // A suspended account may still decline, cancel and remove.
  const isAllowed = createsConnection ? canWrite : isOnline;

  return (
    <View style={styles.row}>
      <Button
        label={t(`network.button.${state}`)}
        accessibilityHint={t(`network.buttonHint.${state}`)}
        icon={ICONS_BY_STATE[state]}
        variant={createsConnection ? 'primary' : 'secondary'}
        isDisabled={!network || !isAllowed}
        onPress={pressHandlers[state]}
        style={styles.button}
      />
      {state === 'received' && (
        <IconButton
          icon="close"
          variant="tonal"
          label={t('network.decline')}
          isDisabled={!isOnline}
          onPress={() => changeConnection('declineConnection')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
