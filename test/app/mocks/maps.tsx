import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Called with a marker's identifier each time that it renders. */
export const recordMarkerRender = jest.fn();

/** The camera moves at once, and reports exactly the region that it was given. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region),
  }));
  const reportReady = useEffectEvent(() => {
    props.onLayout();
    props.onMapReady();
  });
  useEffect(() => reportReady(), []);
  return <View testID="map" {...props} />;
}

export function Marker(props) {
  'use no memo';
  recordMarkerRender(props.identifier);
  return <View testID="map-marker" {...props} />;
}

export function Circle(props) {
  return <View testID="map-circle" {...props} />;
}
