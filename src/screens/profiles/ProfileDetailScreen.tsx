import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileDetail from '@/components/profiles/ProfileDetail';
import DetailPageSkeleton from '@/components/skeletons/DetailPageSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useProfile } from '@/hooks/profiles/profileQueries';
import { useErrorMessage } from '@/i18n/errorMessages';

export default function ProfileDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: profile, isLoading, error, retry } = useProfile(id);
  const mapAction = { label: t('profiles.openMap'), onPress: () => router.dismissTo('/map') };

  if (profile) return <ProfileDetail profile={profile} />;
  if (profile === null) {
    return (
      <ScrollScreen>
        <EmptyView
          icon="personOff"
          title={t('errors.PROFILE_NOT_FOUND')}
          message={t('profiles.notFoundMessage')}
          action={mapAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      {isLoading ? (
        <DetailPageSkeleton leadingShape="avatar" />
      ) : (
        <ErrorView message={getErrorMessage(error)} onRetry={retry} />
      )}
    </ScrollScreen>
  );
}
