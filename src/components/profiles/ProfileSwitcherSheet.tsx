import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PROFILES_PER_ACCOUNT } from '@domain/limits';
import type { Profile } from '@domain/profile';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useUnreadCounts } from '@/hooks/chat/useUnreadCounts';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import { playSelectionHaptic } from '@/utils/haptics';
import ProfileSwitcherRow from './ProfileSwitcherRow';

type Props = { isVisible: boolean; onClose: () => void };

export default function ProfileSwitcherSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { profiles } = useAccountData();
  const isSuspended = useIsSuspended();
  const activeProfileId = useActiveProfile().id;
  const unreadCounts = useUnreadCounts();
  const switchProfile = useSwitchProfile();
  const [isLimitMessageVisible, setIsLimitMessageVisible] = useState(false);
  // A switch renders every screen again, which would stall the closing animation.
  const { closeWithAction, runPendingAction } = useDeferredSheetAction(onClose);

  function handleHidden(): void {
    setIsLimitMessageVisible(false);
    runPendingAction();
  }

  function selectProfile({ id, name }: Profile): void {
    if (id === activeProfileId) return onClose();
    playSelectionHaptic();
    closeWithAction(() => {
      switchProfile(id);
      showToast(t('profiles.switcher.switched', { name }));
    });
  }

  function addProfile(): void {
    if (profiles.length >= MAX_PROFILES_PER_ACCOUNT) setIsLimitMessageVisible(true);
    else closeWithAction(() => router.navigate('/profile/new'));
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={handleHidden}
      title={t('profiles.switcher.title')}
      detail={t('profiles.switcher.usage', {
        profileCount: profiles.length,
        maxCount: MAX_PROFILES_PER_ACCOUNT,
      })}
      footer={
        <>
          {isLimitMessageVisible && (
            <Banner tone="error" message={t('errors.PROFILE_LIMIT_REACHED')} />
          )}
          <Button
            variant="secondary"
            icon="add"
            label={t('profiles.switcher.add')}
            isDisabled={isSuspended}
            onPress={addProfile}
          />
        </>
      }
    >
      {profiles.map((profile) => (
        <ProfileSwitcherRow
          key={profile.id}
          profile={profile}
          isActive={profile.id === activeProfileId}
          unreadCount={unreadCounts[profile.id] ?? 0}
          onPress={() => selectProfile(profile)}
        />
      ))}
    </Sheet>
  );
}
