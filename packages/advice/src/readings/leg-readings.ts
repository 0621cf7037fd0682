import { MINUTE_MS } from '@cwg/contracts';
import { SPEED_FIELD } from '../clock/duration';
import type { Passage } from '../clock/ride-clock';
import { DESCENT_KMH } from '../geometry/pace';
import type { PointForecast } from '../hourly-weather';
import { isOffTimetable, type Leg, type Rider } from '../ride';
import { round } from '../round';
import { darkSpells, type DarkSpell } from './darkness';
import { takeReading, type Motion, type Reading } from './reading';
import { EFFORT_BONUS_C } from './real-feel';
import { surroundingsOf, type Surroundings } from './surroundings';

/** After a stop this long, the rider sets off cold. */
export const LONG_PAUSE_MIN = 20;
const WARM_UP_MS = 10 * MINUTE_MS;

/** A passage of the ride clock, with the plan's reading at each of its ends. */
export interface Stretch {
  first: Reading;
  last: Reading;
  minutes: number;
  pauseMin: number;
  isDescent: boolean;
}

export interface RoadReadings {
  stretches: Stretch[];
  /** The plan's readings, in ride order. */
  readings: Reading[];
}

/** All that the rules know of a leg. */
export interface LegReadings extends RoadReadings, Surroundings {
  leg: Leg;
  /** The specification's readings, for the core list: the start, then each segment's end. */
  samples: Reading[];
  offTimetable: boolean;
  dark: DarkSpell[];
  weatherHasHeights: boolean;
}

function readSamples(leg: Leg, rider: Rider, forecasts: readonly PointForecast[]): Reading[] {
  const { effort, preferences } = rider;
  return leg.layout.waypoints.map((waypoint, index) =>
    takeReading(forecasts, waypoint, leg.etas[index]!, {
      ground: 'flat-pace',
      ridingKmh: preferences[SPEED_FIELD[effort]],
      bearings: [waypoint.bearingDeg],
      effortBonusC: EFFORT_BONUS_C[effort],
      comfortOffsetC: preferences.comfortOffsetC,
    }),
  );
}

export function motionOn(
  { road }: Passage,
  { effort, preferences }: Rider,
  settingOff: boolean,
): Motion {
  const flatKmh = preferences[SPEED_FIELD[effort]];
  const coasting = road.terrain === 'descent';
  const pedallingKmh = Math.min(flatKmh / road.slowness, Math.max(flatKmh, DESCENT_KMH));
  return {
    ground: settingOff && !coasting ? 'setting-off' : road.terrain,
    ridingKmh: coasting ? DESCENT_KMH : pedallingKmh,
    bearings: road.bearings,
    effortBonusC: coasting || settingOff ? 0 : EFFORT_BONUS_C[effort],
    comfortOffsetC: preferences.comfortOffsetC,
  };
}

function readStretches(leg: Leg, rider: Rider, forecasts: readonly PointForecast[]): Stretch[] {
  let warmAt = -Infinity;
  let previous: Stretch | undefined;
  return leg.clock.map((passage) => {
    const { road, from, to, fromTime, toTime, pauseMin } = passage;
    if (pauseMin >= LONG_PAUSE_MIN) warmAt = fromTime + WARM_UP_MS;
    const isDescent = road.terrain === 'descent';
    // A stop, a summit or a valley is read twice, as it is reached and as it is left.
    const first =
      previous && pauseMin === 0 && previous.isDescent === isDescent
        ? previous.last
        : takeReading(forecasts, from, fromTime, motionOn(passage, rider, fromTime < warmAt));
    const last = takeReading(forecasts, to, toTime, motionOn(passage, rider, toTime < warmAt));
    previous = { first, last, minutes: (toTime - fromTime) / MINUTE_MS, pauseMin, isDescent };
    return previous;
  });
}

export function readRoad(
  leg: Leg,
  rider: Rider,
  forecasts: readonly PointForecast[],
): RoadReadings {
  const stretches = readStretches(leg, rider, forecasts);
  const readings: Reading[] = [];
  for (const { first, last } of stretches) {
    if (first !== readings.at(-1)) readings.push(first);
    readings.push(last);
  }
  return { stretches, readings };
}

/** `forecasts` has one entry for each of the layout's stations. */
export function readLeg(leg: Leg, rider: Rider, forecasts: readonly PointForecast[]): LegReadings {
  const { stretches, readings } = readRoad(leg, rider, forecasts);
  return {
    leg,
    samples: readSamples(leg, rider, forecasts),
    stretches,
    readings,
    offTimetable: isOffTimetable(leg),
    dark: darkSpells(leg),
    weatherHasHeights: forecasts.every(({ elevationM }) => elevationM !== undefined),
    ...surroundingsOf(leg, forecasts),
  };
}

/** For how long something holds, taking each end of a stretch to speak for its half. */
export function minutesWhere(
  stretches: readonly Stretch[],
  holds: (reading: Reading) => boolean,
): number {
  return totalOver(stretches, (reading) => Number(holds(reading)));
}

/** A value per minute, added up along the ride. */
export function totalOver(
  stretches: readonly Stretch[],
  perMinute: (reading: Reading) => number,
): number {
  let total = 0;
  for (const { first, last, minutes } of stretches) {
    total += (minutes * (perMinute(first) + perMinute(last))) / 2;
  }
  return round(total, 3);
}

export function isAtWork({ motion }: Reading): boolean {
  return motion.ground !== 'descent' && motion.ground !== 'setting-off';
}

/** The readings with the rider at work. A ride that is all descent has only the samples. */
export function pedalling({ readings, samples }: LegReadings): Reading[] {
  const working = readings.filter(isAtWork);
  return working.length > 0 ? working : samples;
}
