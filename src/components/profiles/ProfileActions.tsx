import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import ConnectButton from '@/components/network/ConnectButton';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import { showToast } from '@/components/ui/toast';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import EditProfileButton from './EditProfileButton';

/** The server refuses a connection or a chat within one account, so own profiles offer neither. */
export default function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOwnProfile = useIsOwnProfile(profile.id);
  const isSuspended = useIsSuspended();
  const activeProfileId = useActiveProfile().id;
  const switchProfile = useSwitchProfile();

  function activateProfile(): void {
    switchProfile(profile.id);
    showToast(t('profiles.switcher.switched', { name: profile.name }));
  }

  if (profile.id === activeProfileId) return <EditProfileButton />;
  if (isOwnProfile) {
    return (
      <Button
        variant="secondary"
        icon="switchProfile"
        label={t('profiles.switchTo')}
        onPress={activateProfile}
      />
    );
  }
  return (
    <ButtonRow>
      <ConnectButton profileId={profile.id} />
      <Button
        variant="secondary"
        icon="chat"
        label={t('profiles.message')}
        isDisabled={isSuspended}
        onPress={() => router.navigate(`/chat/${profile.id}`)}
      />
    </ButtonRow>
  );
}
