import type { Course, CoursePoint } from '@cwg/contracts';
import { round } from '../round';
import { bearingOf } from './bearing';
import { cutCourse, firstPoint, lastPoint } from './course';
import { longDescents } from './descents';
import { encodeOutline } from './outline';
import { flatEquivalentKm } from './pace';
import { distanceKm, type LatLon } from './sphere';

/** Raise it with any change to what `layOutRide` gives, and stored layouts are rebuilt. */
export const LAYOUT_VERSION = 1;

const SEGMENT_KM = 5;
const MAX_SEGMENTS = 60;
const SHORTEST_REMAINDER_KM = 0.5;
const SHARED_FETCH_KM = 2;
const CLEAR_SLOPE_M_PER_KM = 30;
const CLEAR_HEIGHT_M = 50;

/** A place where the weather is read. */
export interface Waypoint extends CoursePoint {
  bearingDeg: number;
  /** The index, in `stations`, of the place whose weather it uses. */
  station: number;
  terrain: 'plain' | 'climb' | 'descent';
  /** How much of the ride's duration has passed here, from 0 to 1. */
  timeShare: number;
}

export interface DescentTop extends Waypoint {
  bottom: { km: number; timeShare: number };
}

/** All that a forecast needs of a route, whatever its point count. */
export interface RideLayout {
  distanceKm: number;
  /** Riding time as a multiple of the same distance on the flat. */
  hillFactor: number;
  /** The start, then the end of each segment. */
  waypoints: Waypoint[];
  descents: DescentTop[];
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

function terrainOf(stretch: Course): Waypoint['terrain'] {
  const riseM = stretch.pieces.reduce((sum, piece) => {
    const [from, to] = [piece[0]!.eleM, piece.at(-1)!.eleM];
    return from === null || to === null ? sum : sum + to - from;
  }, 0);
  const lengthKm = lastPoint(stretch).km - firstPoint(stretch).km;
  if (Math.abs(riseM) < Math.max(CLEAR_HEIGHT_M, CLEAR_SLOPE_M_PER_KM * lengthKm)) return 'plain';
  return riseM > 0 ? 'climb' : 'descent';
}

export function hillFactorOf(course: Course): number {
  return round(flatEquivalentKm(course) / lastPoint(course).km, 3);
}

export function layOutRide(course: Course): RideLayout {
  const totalKm = lastPoint(course).km;
  const stations: LatLon[] = [];
  const waypoint = (point: CoursePoint, road: Course, timeShare: number): Waypoint => {
    const { lat, lon, eleM } = point;
    let station = stations.findIndex((other) => distanceKm(other, point) <= SHARED_FETCH_KM);
    if (station < 0) station = stations.push({ lat, lon }) - 1;
    const [bearingDeg, terrain] = [bearingOf(road), terrainOf(road)];
    return { km: round(point.km, 3), lat, lon, eleM, bearingDeg, station, terrain, timeShare };
  };

  const segments = cutCourse(course, segmentCuts(totalKm));
  const waypoints = [
    waypoint(firstPoint(course), segments[0]!, 0),
    ...segments.map((road) => waypoint(lastPoint(road), road, lastPoint(road).km / totalKm)),
  ];

  const drops = longDescents(course);
  const edges = drops.flatMap(({ topKm, bottomKm }) => [topKm, bottomKm]);
  const parts = drops.length > 0 ? cutCourse(course, edges) : [];
  let soFar = 0;
  const partEnds = parts.map((part) => (soFar += flatEquivalentKm(part)));
  const shareAfter = (part: number): number => partEnds[part]! / soFar;
  const descents = drops.map(({ bottomKm }, index): DescentTop => {
    const road = parts[2 * index + 1]!;
    return {
      ...waypoint(firstPoint(road), road, shareAfter(2 * index)),
      terrain: 'descent',
      bottom: { km: round(bottomKm, 3), timeShare: shareAfter(2 * index + 1) },
    };
  });

  return {
    distanceKm: round(totalKm, 3),
    hillFactor: hillFactorOf(course),
    waypoints,
    descents,
    stations,
    outline: encodeOutline(segments),
  };
}
