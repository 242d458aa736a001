import { getApproximatePoint, getCityPoint } from '@domain/geo/approximateLocation';
import { getGeohashPrefixes } from '@domain/geo/cellCover';
import type { Coordinates } from '@domain/geo/coordinates';
import { encodeGeohash, GEOHASH_PRECISION } from '@domain/geo/geohash';
import type { Post } from '@domain/post';
import type { Profile } from '@domain/profile';
import type { LocationPrecision } from '@domain/profileLocation';
import type { Stored } from '../core/stored';

type PostLocation = Pick<Post, 'lat' | 'lng' | 'geohash' | 'geohashPrefixes' | 'locationPrecision'>;

export function buildPostLocation(
  point: Coordinates,
  locationPrecision: LocationPrecision,
): PostLocation {
  return {
    lat: point.lat,
    lng: point.lng,
    geohash: encodeGeohash(point, GEOHASH_PRECISION),
    geohashPrefixes: getGeohashPrefixes(point),
    locationPrecision,
  };
}

/** A post stays where it was published, but loses precision when its author asks for less. */
export function reducePostLocation(post: Stored<Post>, author: Stored<Profile>): PostLocation {
  if (author.locationPrecision === 'city') {
    return buildPostLocation(getCityPoint(post.cityCenter, author.id), 'city');
  }
  if (post.locationPrecision === 'exact' && author.locationPrecision !== 'exact') {
    return buildPostLocation(getApproximatePoint(post, author.id), 'approximate');
  }
  return buildPostLocation(post, post.locationPrecision);
}
