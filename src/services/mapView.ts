import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ProfileGroup, ProfileType } from '@domain/catalog';
import type { Coordinates } from '@domain/geo/coordinates';
import type { Circle } from '@domain/geo/distance';
import type { MapRegion } from '@domain/geo/mapRegion';

export type GroupCount = { group: ProfileGroup; count: number };

export type MarkerAppearance =
  | { kind: 'profile'; type: ProfileType }
  | { kind: 'own'; type: ProfileType; caption: string }
  | { kind: 'cluster'; groupCounts: GroupCount[] };

export type MapMarker = {
  id: string;
  point: Coordinates;
  accessibilityLabel: string;
  appearance: MarkerAppearance;
};

export type MapViewHandle = { showRegion: (region: MapRegion) => void };

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** The camera fits it at first, and again whenever its values change. */
  region: MapRegion;
  /** Markers that stay must keep their relative order: iOS can lose a marker that is reordered. */
  markers: readonly MapMarker[];
  selectedMarkerId?: string;
  radiusCircle?: Circle;
  /** The edges that controls cover. Regions and the provider's logo stay clear of them. */
  insets?: { top: number; bottom: number };
  /** Turns off panning and zooming, for a map inside a scrolling screen. */
  isCameraFixed?: boolean;
  /** Called with the visible region when the camera stops. */
  onRegionChange?: (region: MapRegion) => void;
  onMarkerPress?: (markerId: string) => void;
  onBackgroundPress?: () => void;
  /** Makes the markers draggable. A drag starts with a long press. */
  onMarkerDragEnd?: (point: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
};
