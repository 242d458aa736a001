import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '@domain/geo/coordinates';
import { wrapLongitude } from '@domain/geo/distance';
import type { MapRegion } from '@domain/geo/mapRegion';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  // Across the antimeridian, iOS reports a longitude above 180.
  return { lat: latitude, lng: longitude > 180 ? wrapLongitude(longitude) : longitude };
}

export function convertToNativeRegion({ center, latitudeSpan, longitudeSpan }: MapRegion): Region {
  return { ...convertToLatLng(center), latitudeDelta: latitudeSpan, longitudeDelta: longitudeSpan };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    center: convertFromLatLng(region),
    latitudeSpan: latitudeDelta,
    // Across the antimeridian, Android reports east minus west, which is negative.
    longitudeSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
