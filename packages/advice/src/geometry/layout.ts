import type { Course, CoursePoint } from '@cwg/contracts';
import { round } from '../round';
import { bearingOf } from './bearing';
import { cutCourse, firstPoint, lastPoint } from './course';
import { longDescents } from './descents';
import { groundOf, type Ground } from './ground';
import { encodeOutline } from './outline';
import { flatEquivalentKm } from './pace';
import { distanceKm, type LatLon } from './sphere';

/** Raise it with any change to what `layOutRide` gives, and stored layouts are rebuilt. */
export const LAYOUT_VERSION = 2;

const SEGMENT_KM = 5;
const MAX_SEGMENTS = 60;
const SHORTEST_REMAINDER_KM = 0.5;
const SHARED_FETCH_KM = 2;

/** Somewhere that the weather is read. */
export interface Place {
  km: number;
  eleM: number | null;
  /** The index, in `stations`, of the place whose weather it uses. */
  station: number;
}

export interface Waypoint extends Place, LatLon {
  bearingDeg: number;
}

/** The ground up to a place, from the road before it. */
export interface Road extends Place, Ground {}

/** All that a forecast needs of a route, whatever its point count. */
export interface RideLayout {
  distanceKm: number;
  /** Riding time as a multiple of the same distance on the flat. */
  hillFactor: number;
  /** Null when the route has no heights. */
  highestM: number | null;
  /** The start, then the end of each segment. */
  waypoints: Waypoint[];
  /** The segments, cut again at the top and the bottom of each long descent. */
  roads: Road[];
  stations: LatLon[];
  outline: string[][];
}

function segmentCuts(totalKm: number): number[] {
  const whole = Math.floor(totalKm / SEGMENT_KM);
  const remainderStands = round(totalKm - whole * SEGMENT_KM, 3) >= SHORTEST_REMAINDER_KM;
  const long = totalKm > SEGMENT_KM * MAX_SEGMENTS;
  const count = long ? MAX_SEGMENTS : Math.max(1, whole + Number(remainderStands));
  const lengthKm = long ? totalKm / MAX_SEGMENTS : SEGMENT_KM;
  return Array.from({ length: count - 1 }, (_, index) => round((index + 1) * lengthKm, 3));
}

export function hillFactorOf(course: Course): number {
  return round(flatEquivalentKm(course) / lastPoint(course).km, 3);
}

function highestOf({ pieces }: Course): number | null {
  const highest = pieces.flat().reduce((most, { eleM }) => Math.max(most, eleM ?? most), -Infinity);
  return highest === -Infinity ? null : round(highest);
}

export function layOutRide(course: Course): RideLayout {
  const totalKm = round(lastPoint(course).km, 3);
  const stations: LatLon[] = [];
  const placeAt = (point: CoursePoint): Place => {
    let station = stations.findIndex((other) => distanceKm(other, point) <= SHARED_FETCH_KM);
    if (station < 0) station = stations.push({ lat: point.lat, lon: point.lon }) - 1;
    return { km: round(point.km, 3), eleM: point.eleM, station };
  };
  const waypoint = (point: CoursePoint, segment: Course): Waypoint => ({
    ...placeAt(point),
    lat: point.lat,
    lon: point.lon,
    bearingDeg: bearingOf(segment),
  });

  const cuts = segmentCuts(lastPoint(course).km);
  const segments = cutCourse(course, cuts);
  const waypoints = [
    waypoint(firstPoint(course), segments[0]!),
    ...segments.map((segment) => waypoint(lastPoint(segment), segment)),
  ];

  const drops = longDescents(course).map(({ topKm, bottomKm }) => ({
    topKm: round(topKm, 3),
    bottomKm: round(bottomKm, 3),
  }));
  const edges = [...new Set([...cuts, ...drops.flatMap((drop) => [drop.topKm, drop.bottomKm])])]
    .filter((km) => km > 0 && km < totalKm)
    .sort((a, b) => a - b);
  const roads = (edges.length === cuts.length ? segments : cutCourse(course, edges)).map((road) => {
    const end = placeAt(lastPoint(road));
    const isDescent = drops.some(({ topKm, bottomKm }) => topKm < end.km && end.km <= bottomKm);
    return { ...end, ...groundOf(road, isDescent) };
  });

  return {
    distanceKm: totalKm,
    hillFactor: hillFactorOf(course),
    highestM: highestOf(course),
    waypoints,
    roads,
    stations,
    outline: encodeOutline(segments),
  };
}
