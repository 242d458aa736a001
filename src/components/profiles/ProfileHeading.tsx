import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@domain/profile';
import AppText from '@/components/ui/AppText';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { spacing } from '@/theme/spacing';
import { joinDetails } from '@/utils/joinDetails';
import ActivityLine from './ActivityLine';

export default function ProfileHeading({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const getDistanceLabel = useDistanceLabel();
  const hasDistance = useActiveProfile().id !== profile.id && profile.locationPrecision !== 'city';
  const summary = joinDetails(
    `@${profile.handle}`,
    t(`catalog.profileType.${profile.type}`),
    profile.city,
    hasDistance && getDistanceLabel(profile),
  );
  return (
    <View style={styles.heading}>
      <View>
        <AppText role="heading" variant="title">
          {profile.name}
        </AppText>
        <AppText variant="subhead" color="onSurfaceVariant">
          {summary}
        </AppText>
      </View>
      <ActivityLine profile={profile} hasLevel />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
