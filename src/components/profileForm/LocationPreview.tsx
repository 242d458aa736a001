import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '@domain/geo/coordinates';
import { getRegionAroundCircle } from '@domain/geo/mapRegion';
import { findNearestCity } from '@domain/nearestCity';
import {
  resolvePublicLocation,
  type LocationChoice,
  type LocationPrecision,
} from '@domain/profileLocation';
import type { ProfileFormValues } from '@domain/profileSchema';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { useCityIndex } from '@/hooks/location/cityIndexQueries';
import type { MapMarker } from '@/services/mapView';
import { spacing } from '@/theme/spacing';

const VISIBLE_RADIUS_KM: Record<LocationPrecision, number> = {
  city: 4,
  approximate: 1,
  exact: 0.25,
};

type Props = {
  profileId: string;
  location: LocationChoice;
  onChange: (location: LocationChoice) => void;
};

/** The pin as others will see it. An exact pin can be dragged. */
export default function LocationPreview({ profileId, location, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { control } = useFormContext<ProfileFormValues>();
  const type = useWatch({ control, name: 'type' });
  const isMapVisible = useWatch({ control, name: 'isMapVisible' });
  const { point, precision } = resolvePublicLocation(profileId, { type, isMapVisible, location });
  const { name, region, countryCode } = location.city;
  const isExact = precision === 'exact';
  const cityIndex = useCityIndex(isExact);
  const marker: MapMarker = {
    id: profileId,
    point,
    accessibilityLabel: t('profileForm.location.preview'),
    appearance: { kind: 'profile', type },
  };

  function movePin(newPoint: Coordinates): void {
    const city = cityIndex && findNearestCity(cityIndex, newPoint);
    onChange({ precision: 'exact', point: newPoint, city: city ?? location.city });
  }

  return (
    <Card hasPadding={false}>
      {isMapVisible && (
        <MapView
          region={getRegionAroundCircle({ center: point, radiusKm: VISIBLE_RADIUS_KM[precision] })}
          markers={[marker]}
          selectedMarkerId={profileId}
          isCameraFixed={!isExact}
          onMarkerDragEnd={isExact ? movePin : undefined}
          style={isExact ? styles.exactMap : styles.map}
        />
      )}
      <View accessible style={styles.caption}>
        <AppText variant="headline">{`${name}, ${region && region !== name ? region : countryCode}`}</AppText>
        <AppText variant="subhead" color="onSurfaceVariant">
          {isMapVisible
            ? t(`profileForm.location.precision.${precision}`)
            : t('profileForm.location.offMap')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  exactMap: { height: 220 },
  caption: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
