import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { WEEKDAYS } from '@domain/catalog';
import type { Coordinates } from '@domain/geo/coordinates';
import type { Profile } from '@domain/profile';
import AppIcon from '@/components/ui/AppIcon';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import { useOpenLink } from '@/hooks/useOpenLink';

function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** When a musician or band is free, or how to visit a business. */
export default function ProfileInfoSections({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { availableDays, isSubstitute, openingHours, address } = profile;
  const isExact = profile.locationPrecision === 'exact';
  const freeDays = WEEKDAYS.filter((day) => availableDays.includes(day))
    .map((day) => t(`catalog.weekday.${day}`))
    .join(', ');

  return (
    <>
      {(!!freeDays || isSubstitute) && (
        <ListSection title={t('profiles.availability')}>
          {!!freeDays && (
            <ListRow icon="calendar" title={t('profiles.freeDays')} value={freeDays} />
          )}
          {isSubstitute && <ListRow icon="switchProfile" title={t('profiles.substitute')} />}
        </ListSection>
      )}
      {(!!openingHours || isExact) && (
        <ListSection title={t('profiles.visit')}>
          {!!openingHours && (
            <ListRow icon="clock" title={t('profiles.openingHours')} subtitle={openingHours} />
          )}
          {isExact && (
            <ListRow
              icon="pin"
              title={t('profiles.directions')}
              subtitle={address}
              trailing={<AppIcon name="externalLink" size={20} color="outline" />}
              onPress={() => openLink(buildDirectionsUrl(profile))}
            />
          )}
        </ListSection>
      )}
    </>
  );
}
