import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import Banner from '@/components/ui/Banner';

type Props = { profile: Profile };

/** Tells the owner of `profile` why others cannot find it. */
export default function ProfileVisibilityBanner({ profile }: Props): ReactElement | null {
  const { t } = useTranslation();
  const helpAction = { label: t('shell.getHelp'), onPress: () => router.navigate('/support') };
  if (profile.hidden) {
    return (
      <Banner
        tone="warning"
        title={t('profiles.visibility.moderatedTitle')}
        message={t('profiles.visibility.moderatedMessage')}
        action={helpAction}
      />
    );
  }
  if (profile.isMapVisible) return null;
  return (
    <Banner
      icon="locationOff"
      title={t('profiles.visibility.offMapTitle')}
      message={t('profiles.visibility.offMapMessage')}
    />
  );
}
