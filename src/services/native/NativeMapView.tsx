import Constants from 'expo-constants';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';
import type { MapRegion } from '@domain/geo/mapRegion';
import { useIsReduceMotionEnabled } from '@/components/ui/useIsReduceMotionEnabled';
import { MAP_COLORS } from '@/theme/mapColors';
import { useThemeName } from '@/theme/useThemeColors';
import type { MapViewProps } from '../mapView';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { convertFromNativeRegion, convertToLatLng, convertToNativeRegion } from './mapCoordinates';
import NativeMapMarker from './NativeMapMarker';

const CAMERA_ANIMATION_MS = 350;

/** An iOS build without a key does not contain the Google Maps SDK, and shows Apple Maps. */
const hasGoogleMaps =
  Platform.OS === 'android' || Constants.expoConfig?.extra?.hasIosGoogleMapsKey === true;

export default function NativeMapView({
  ref,
  region,
  markers,
  selectedMarkerId,
  radiusCircle,
  insets,
  isCameraFixed = false,
  onRegionChange,
  onMarkerPress,
  onBackgroundPress,
  onMarkerDragEnd,
  style,
}: MapViewProps): ReactElement {
  const themeName = useThemeName();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  function showRegion(targetRegion: MapRegion): void {
    const durationMs = isReduceMotionEnabled ? 0 : CAMERA_ANIMATION_MS;
    mapRef.current?.animateToRegion(convertToNativeRegion(targetRegion), durationMs);
  }
  useImperativeHandle(ref, () => ({ showRegion }));

  // Android drops a camera command before the map is ready, and throws on a map without a size.
  const canMoveCamera = isMapReady && hasLayout;
  const showCurrentRegion = useEffectEvent(() => showRegion(region));
  const regionKey = JSON.stringify(region);
  useEffect(() => {
    if (canMoveCamera) showCurrentRegion();
  }, [canMoveCamera, regionKey]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onBackgroundPress?.();
  }

  return (
    <MapView
      ref={mapRef}
      provider={hasGoogleMaps ? PROVIDER_GOOGLE : undefined}
      initialRegion={convertToNativeRegion(region)}
      customMapStyle={GOOGLE_MAP_STYLES[themeName]}
      mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...insets }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={!isCameraFixed}
      zoomEnabled={!isCameraFixed}
      // The zoom is computed from the longitude span, which needs a flat map with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={(visibleRegion) =>
        onRegionChange?.(convertFromNativeRegion(visibleRegion))
      }
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onPress={handlePress}
      style={style}
    >
      {radiusCircle && (
        <Circle
          center={convertToLatLng(radiusCircle.center)}
          radius={radiusCircle.radiusKm * 1000}
          strokeWidth={1.5}
          strokeColor={MAP_COLORS[themeName].circleStroke}
          fillColor={MAP_COLORS[themeName].circleFill}
        />
      )}
      {markers.map((marker) => (
        <NativeMapMarker
          key={marker.id}
          marker={marker}
          isSelected={marker.id === selectedMarkerId}
          onDragEnd={onMarkerDragEnd}
        />
      ))}
    </MapView>
  );
}
