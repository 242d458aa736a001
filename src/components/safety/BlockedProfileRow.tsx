import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import AvatarRow from '@/components/ui/AvatarRow';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useUnfilteredProfile } from '@/hooks/profiles/useUnfilteredProfile';
import { useChangeBlock } from '@/hooks/safety/blockMutations';
import { useConfirmation } from '@/hooks/useConfirmation';

export default function BlockedProfileRow({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const ownName = useActiveProfile().name;
  const isOnline = useIsOnline();
  const { data: profile, isPending, refetch } = useUnfilteredProfile(profileId);
  const confirmAction = useConfirmation();
  const changeBlock = useChangeBlock();
  const name = profile?.name ?? t('common.deletedProfile');

  function confirmUnblock(): void {
    confirmAction({
      title: t('safety.unblock.confirmTitle', { name }),
      message: t('safety.unblock.confirmMessage', { ownName }),
      actionLabel: t('safety.unblock.action'),
      onConfirm: () => changeBlock({ target: { id: profileId, name }, action: 'unblock' }),
    });
  }

  if (isPending) return <ProfileRowsSkeleton rowCount={1} />;
  if (profile === undefined) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Banner icon="error" title={t('common.loadFailedTitle')} action={retryAction} />;
  }
  return (
    <AvatarRow
      profile={profile}
      subtitle={profile ? `@${profile.handle}` : undefined}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('safety.unblock.action')}
          accessibilityLabel={t('safety.unblock.label', { name })}
          isDisabled={!isOnline}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
