import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileType } from '@domain/catalog';
import { MAX_PROFILES_PER_ACCOUNT } from '@domain/limits';
import { NEW_PROFILE_VALUES } from '@domain/profileFormValues';
import AccountMenuButton from '@/components/profileForm/AccountMenuButton';
import ProfileEditor from '@/components/profileForm/ProfileEditor';
import ProfileTypePicker from '@/components/profileForm/ProfileTypePicker';
import EmptyView from '@/components/ui/EmptyView';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { generateDocumentId } from '@/database/firestoreReads';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { navigateBack } from '@/utils/navigation';

export default function CreateProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const { profiles } = useAccountData();
  const isSuspended = useIsSuspended();
  // One id for every attempt, so that a retry after a lost response creates no second profile.
  const [profileId] = useState(() => generateDocumentId(firestore));
  const [type, setType] = useState<ProfileType | null>(null);
  const isFirstProfile = profiles.length === 0;
  const header: ScreenHeaderProps = isFirstProfile
    ? { navigationButton: 'none', headerActions: <AccountMenuButton /> }
    : { navigationButton: 'close' };

  if (type) {
    return (
      <ProfileEditor
        isNewProfile
        profileId={profileId}
        defaultValues={{ ...NEW_PROFILE_VALUES, type }}
        header={{ ...header, title: t('profileForm.newTitle') }}
      />
    );
  }
  if (isSuspended) {
    return (
      <ScrollScreen {...header}>
        <EmptyView
          icon="personOff"
          title={t('profileForm.suspendedTitle')}
          message={t('errors.ACCOUNT_SUSPENDED')}
        />
      </ScrollScreen>
    );
  }
  if (profiles.length >= MAX_PROFILES_PER_ACCOUNT) {
    return (
      <ScrollScreen {...header}>
        <EmptyView
          icon="network"
          title={t('profileForm.limitTitle')}
          message={t('errors.PROFILE_LIMIT_REACHED')}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      {...header}
      title={isFirstProfile ? t('profileForm.createTitle') : t('profileForm.addTitle')}
      subtitle={t('profileForm.type.question', { maxCount: MAX_PROFILES_PER_ACCOUNT })}
    >
      <ProfileTypePicker onSelect={setType} />
    </ScrollScreen>
  );
}
