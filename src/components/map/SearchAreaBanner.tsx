import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Banner from '@/components/ui/Banner';
import { useSearchArea } from '@/contexts/SearchAreaContext';

type Props = { style?: StyleProp<ViewStyle> };

/** Says why the search is not centred on the device, and offers to centre it there. */
export default function SearchAreaBanner({ style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { centerSource, cityName, locationPermission, selectCity, locateDevice } = useSearchArea();

  if (centerSource === 'selectedCity') {
    return (
      <Banner
        icon="city"
        title={t('map.area.exploringCity', { city: cityName })}
        action={{ label: t('map.area.leaveCity'), onPress: () => selectCity(null) }}
        style={style}
      />
    );
  }
  if (locationPermission === undefined || locationPermission === 'granted') return null;
  return (
    <Banner
      icon="locationOff"
      title={t('map.area.locationOff')}
      message={t('map.area.showingCity', { city: cityName })}
      action={{ label: t('map.area.enableLocation'), onPress: locateDevice }}
      style={style}
    />
  );
}
