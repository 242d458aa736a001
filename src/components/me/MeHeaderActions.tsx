import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotificationBell from '@/components/notifications/NotificationBell';
import ActionMenuButton from '@/components/ui/ActionMenuButton';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import IconButton from '@/components/ui/IconButton';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useDeleteProfile } from '@/hooks/profiles/useDeleteProfile';
import { useShareLink } from '@/hooks/useShareLink';

export default function MeHeaderActions(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const { isDeleting, confirmDeletion } = useDeleteProfile();
  const actions: MenuAction[] = [
    {
      label: t('profiles.me.view'),
      icon: 'person',
      onPress: () => router.navigate(`/profile/${profile.id}`),
    },
    {
      label: t('profiles.share'),
      icon: 'share',
      isDisabled: profile.hidden,
      onPress: () => shareLink('profile', profile.id, profile.name),
    },
    {
      label: t('profiles.deletion.action'),
      icon: 'delete',
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => confirmDeletion(profile),
    },
  ];
  return (
    <>
      <NotificationBell />
      <IconButton
        icon="settings"
        label={t('profiles.me.settings')}
        onPress={() => router.navigate('/settings')}
      />
      <ActionMenuButton title={profile.name} actions={actions} isLoading={isDeleting} />
    </>
  );
}
