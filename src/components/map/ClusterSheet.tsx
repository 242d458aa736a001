import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import Sheet from '@/components/ui/Sheet';
import { useOpenProfile } from '@/hooks/profiles/useOpenProfile';
import ProfileResultRow from './ProfileResultRow';

type Props = { isVisible: boolean; profiles: Profile[]; onClose: () => void };

/** The members of a cluster that no zoom can split. */
export default function ClusterSheet({ isVisible, profiles, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();

  function handleRowPress(profile: Profile): void {
    onClose();
    openProfile(profile);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('map.cluster.title', { total: profiles.length })}
      onClose={onClose}
    >
      {profiles.map((profile) => (
        <ProfileResultRow key={profile.id} profile={profile} onPress={handleRowPress} />
      ))}
    </Sheet>
  );
}
