import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@domain/profile';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import AvatarRow from '@/components/ui/AvatarRow';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { describeMusic, joinDetails } from './describeProfile';

type Props = {
  profile: Profile;
  /** Shows the handle in place of the instruments or genres. */
  hasHandle?: boolean;
  onPress: (profile: Profile) => void;
};

export default function ProfileResultRow({ profile, hasHandle, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel()(profile);
  const typeLabel = t(`catalog.profileType.${profile.type}`);
  const subtitle = hasHandle
    ? joinDetails(`@${profile.handle}`, typeLabel)
    : joinDetails(typeLabel, describeMusic(profile, t));
  return (
    <AvatarRow
      profile={profile}
      subtitle={subtitle}
      accessibilityLabel={joinAccessibilityLabel(profile.name, subtitle, distanceLabel)}
      onPress={() => onPress(profile)}
      trailing={
        <AppText variant="footnote" color="onSurfaceVariant" align="right" style={styles.distance}>
          {distanceLabel}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ distance: { maxWidth: '28%' } });
