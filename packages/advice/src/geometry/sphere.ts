export interface LatLon {
  lat: number;
  lon: number;
}

export const RADIANS = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** The short way from one angle to another, from −180 to 180. */
export function turn(fromDeg: number, toDeg: number): number {
  const difference = toDeg - fromDeg;
  return difference - 360 * Math.round(difference / 360);
}

export function compassDegrees(angle: number): number {
  return angle - 360 * Math.floor(angle / 360);
}

export function haversineKm(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const north = Math.sin(((lat2 - lat1) * RADIANS) / 2);
  const east = Math.sin(((lon2 - lon1) * RADIANS) / 2);
  const chord = north * north + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function distanceKm(from: LatLon, to: LatLon): number {
  return haversineKm(from.lat, from.lon, to.lat, to.lon);
}

/** Kilometres east (x) and north (y) from one place to another, on a plane between them. */
export function offsetKm(from: LatLon, to: LatLon): { x: number; y: number } {
  return {
    x: turn(from.lon, to.lon) * KM_PER_DEGREE * Math.cos(((from.lat + to.lat) / 2) * RADIANS),
    y: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}
