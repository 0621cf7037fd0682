import { HOUR_MS } from '@cwg/contracts';
import type { Place } from '../geometry/layout';
import type { LatLon } from '../geometry/sphere';
import type { Leg } from '../ride';
import { HOURS_AFTER, HOURS_BEFORE } from './surroundings';

export interface Hours {
  from: number;
  to: number;
}

export interface WeatherRequest extends LatLon, Hours {}

function wholeHours(from: number, to: number): Hours {
  return { from: Math.floor(from / HOUR_MS) * HOUR_MS, to: Math.ceil(to / HOUR_MS) * HOUR_MS };
}

/** The hours without which there is no forecast. */
export function hoursRidden(legs: readonly Leg[]): Hours {
  const ends = legs.map(({ finishAt, etas }) => Math.max(finishAt, etas.at(-1)!));
  return wholeHours(legs[0]!.startAt, Math.max(...ends));
}

/**
 * One request a station, for the hours round the times at which the leg passes it, had it started
 * up to `leewayMs` earlier or later.
 */
export function weatherRequests(leg: Leg, leewayMs = 0): WeatherRequest[] {
  const { stations, waypoints } = leg.layout;
  const first = stations.map(() => Infinity);
  const last = stations.map(() => -Infinity);
  const include = ({ station }: Place, time: number): void => {
    first[station] = Math.min(first[station]!, time);
    last[station] = Math.max(last[station]!, time);
  };
  waypoints.forEach((waypoint, index) => include(waypoint, leg.etas[index]!));
  for (const { from, fromTime, to, toTime } of leg.clock) {
    include(from, fromTime);
    include(to, toTime);
  }
  include(waypoints[0]!, leg.startAt - HOURS_BEFORE * HOUR_MS);
  include(waypoints.at(-1)!, leg.finishAt + HOURS_AFTER * HOUR_MS);

  return stations.map(({ lat, lon }, station) => {
    // Rain that holds for half past is read from half an hour further back.
    const earliest = first[station]! - leewayMs - HOUR_MS / 2;
    const { from, to } = wholeHours(earliest, last[station]! + leewayMs);
    return { lat, lon, from, to };
  });
}
