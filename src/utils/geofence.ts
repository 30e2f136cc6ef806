import type { Position } from '@/types/services';
import type { EventPosition } from '@/types/sync';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

type Point = { latitude: number; longitude: number };
type Site = { latitude: number | null; longitude: number | null; radiusM: number | null };

/** The great-circle distance, by the haversine formula. */
function measureDistanceM(from: Point, to: Point): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** Evaluates `position` as the server does, so that a pending event shows its flag offline. */
export function checkGeofence(position: Position, site: Site | undefined): EventPosition {
  if (!site || site.latitude === null || site.longitude === null || site.radiusM === null) {
    return { ...position, distanceM: null, isOutsideLocation: false };
  }
  const { latitude, longitude, radiusM } = site;
  const distanceM = measureDistanceM(position, { latitude, longitude });
  return { ...position, distanceM, isOutsideLocation: distanceM > radiusM };
}
