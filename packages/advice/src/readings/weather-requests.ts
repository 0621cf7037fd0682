import { HOUR_MS } from '@cwg/contracts';
import type { LatLon } from '../geometry/sphere';
import { timeAt, type Ride } from '../ride';

export interface WeatherRequest extends LatLon {
  from: number;
  to: number;
}

/** One request a station, for the whole hours round the times at which the ride passes it. */
export function weatherRequests(ride: Ride): WeatherRequest[] {
  const { stations, waypoints, descents } = ride.layout;
  const requests = stations.map(({ lat, lon }) => ({ lat, lon, from: Infinity, to: -Infinity }));
  for (const waypoint of [...waypoints, ...descents]) {
    const request = requests[waypoint.station]!;
    const hour = timeAt(ride, waypoint) / HOUR_MS;
    request.from = Math.min(request.from, Math.floor(hour) * HOUR_MS);
    request.to = Math.max(request.to, Math.ceil(hour) * HOUR_MS);
  }
  return requests;
}
