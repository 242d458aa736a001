import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { convertProfileToFormValues } from '@domain/profileFormValues';
import ProfileEditor from '@/components/profileForm/ProfileEditor';
import ProfileFormSkeleton from '@/components/skeletons/ProfileFormSkeleton';
import ErrorView from '@/components/ui/ErrorView';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useOwnWhatsAppNumber } from '@/hooks/profiles/useOwnWhatsAppNumber';
import { useErrorMessage } from '@/i18n/errorMessages';

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // Opening a notification can switch the active profile while this form is still in the stack.
  const [profile] = useState(useActiveProfile());
  const { data: whatsapp, isLoading, error, retry } = useOwnWhatsAppNumber(profile.id);
  const header: ScreenHeaderProps = {
    title: t('profileForm.editTitle'),
    navigationButton: 'close',
  };

  if (whatsapp === undefined) {
    return (
      <ScrollScreen {...header} headerVariant="compact">
        {isLoading ? (
          <ProfileFormSkeleton />
        ) : (
          <ErrorView message={getErrorMessage(error)} onRetry={retry} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ProfileEditor
      isNewProfile={false}
      profileId={profile.id}
      defaultValues={convertProfileToFormValues(profile, whatsapp)}
      header={header}
    />
  );
}
