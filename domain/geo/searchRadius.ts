import { RADIUS_KM } from '../limits';

/** The radius that the Map and the Feed offer when `radiusKm` has no results. */
export function getWiderRadiusKm(radiusKm: number): number {
  return Math.min(2 * radiusKm, RADIUS_KM.max);
}
