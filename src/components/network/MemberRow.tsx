import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import AvatarRow from '@/components/ui/AvatarRow';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { joinDetails } from '@/utils/joinDetails';

type Props = {
  profile: Profile | null;
  /** Buttons at the end of the row. */
  children?: ReactNode;
};

export default function MemberRow({ profile, children }: Props): ReactElement {
  const { t } = useTranslation();
  const getDistanceLabel = useDistanceLabel();
  if (!profile) return <AvatarRow profile={null} actions={children} />;

  const [instrument] = profile.type === 'musician' ? profile.instruments : [];
  const role = instrument
    ? t(`catalog.instrument.${instrument}`)
    : t(`catalog.profileType.${profile.type}`);
  return (
    <AvatarRow
      profile={profile}
      subtitle={joinDetails(role, getDistanceLabel(profile))}
      onPress={() => router.navigate(`/profile/${profile.id}`)}
      actions={children}
    />
  );
}
