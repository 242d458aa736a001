import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS, type MapColors } from '@/theme/mapColors';

function buildMapStyle({ land, road, park, water, label }: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    // Google's own place icons would look like markers.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

/** Light has a style too: Android ignores the removal of one, and would stay dark. */
export const GOOGLE_MAP_STYLES = {
  light: buildMapStyle(MAP_COLORS.light),
  dark: buildMapStyle(MAP_COLORS.dark),
};
