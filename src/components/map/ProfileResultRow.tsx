import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@domain/profile';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import AvatarRow from '@/components/ui/AvatarRow';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { joinDetails } from '@/utils/joinDetails';
import { describeMusic } from './describeProfile';

type Props = {
  profile: Profile;
  /** Shows the handle and city, which distinguish equal names, instead of the music and distance. */
  isNameSearch?: boolean;
  onPress: (profile: Profile) => void;
};

export default function ProfileResultRow({ profile, isNameSearch, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const getDistanceLabel = useDistanceLabel();
  const locationLabel = isNameSearch ? profile.city : getDistanceLabel(profile);
  const typeLabel = t(`catalog.profileType.${profile.type}`);
  const subtitle = isNameSearch
    ? joinDetails(`@${profile.handle}`, typeLabel)
    : joinDetails(typeLabel, describeMusic(profile, t));
  return (
    <AvatarRow
      profile={profile}
      subtitle={subtitle}
      accessibilityLabel={joinAccessibilityLabel(profile.name, subtitle, locationLabel)}
      onPress={() => onPress(profile)}
      trailing={
        <AppText variant="footnote" color="onSurfaceVariant" align="right" style={styles.location}>
          {locationLabel}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ location: { maxWidth: '28%' } });
