import { memo, useEffect, useState, type ReactElement } from 'react';
import { Platform, type ImageRequireSource } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { ProfileType } from '@domain/catalog';
import MarkerGraphic from '@/components/map/MarkerGraphic';
import { getMarkerLayout } from '@/components/map/markerLayout';
import type { MapMarker, MapViewProps } from '../mapView';
import { convertFromLatLng, convertToLatLng } from './mapCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Covers layout and the first draw. The fonts are loaded before any screen renders. */
const VIEW_TRACKING_MS = 500;

const MARKER_IMAGES: Record<ProfileType, Record<'regular' | 'selected', ImageRequireSource>> = {
  musician: {
    regular: require('../../../assets/markers/musician.png'),
    selected: require('../../../assets/markers/musician-selected.png'),
  },
  band: {
    regular: require('../../../assets/markers/band.png'),
    selected: require('../../../assets/markers/band-selected.png'),
  },
  studio: {
    regular: require('../../../assets/markers/studio.png'),
    selected: require('../../../assets/markers/studio-selected.png'),
  },
  school: {
    regular: require('../../../assets/markers/school.png'),
    selected: require('../../../assets/markers/school-selected.png'),
  },
  luthier: {
    regular: require('../../../assets/markers/luthier.png'),
    selected: require('../../../assets/markers/luthier-selected.png'),
  },
  shop: {
    regular: require('../../../assets/markers/shop.png'),
    selected: require('../../../assets/markers/shop-selected.png'),
  },
  venue: {
    regular: require('../../../assets/markers/venue.png'),
    selected: require('../../../assets/markers/venue-selected.png'),
  },
};

/** The map redraws a tracked view continuously, so tracking stops after the first draw. */
function ViewMarker(markerProps: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Marker {...markerProps} tracksViewChanges={isTracking} />;
}

type Props = { marker: MapMarker; isSelected: boolean; onDragEnd: MapViewProps['onMarkerDragEnd'] };

function NativeMapMarker({ marker, isSelected, onDragEnd }: Props): ReactElement {
  const { appearance } = marker;
  // A new appearance mounts a new marker, so none changes its bitmap, size or zIndex.
  const key = JSON.stringify([appearance, isSelected]);
  const markerProps: MapMarkerProps = {
    identifier: marker.id,
    accessibilityLabel: marker.accessibilityLabel,
    coordinate: convertToLatLng(marker.point),
    anchor: CENTER_ANCHOR,
    zIndex: getMarkerLayout(appearance, isSelected).zIndex,
    draggable: onDragEnd !== undefined,
    onDragEnd: ({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate)),
  };

  // Android shares one bitmap among the markers of an image. On iOS, `image` never loads.
  if (Platform.OS === 'android' && appearance.kind === 'profile') {
    const image = MARKER_IMAGES[appearance.type][isSelected ? 'selected' : 'regular'];
    return <Marker key={key} {...markerProps} image={image} tracksViewChanges={false} />;
  }
  return (
    <ViewMarker key={key} {...markerProps}>
      <MarkerGraphic appearance={appearance} isSelected={isSelected} />
    </ViewMarker>
  );
}

// React Compiler memoises a list as a whole, so a selection would render every marker again.
export default memo(NativeMapMarker);
