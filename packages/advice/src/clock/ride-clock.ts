import { MINUTE_MS, type Pause } from '@cwg/contracts';
import type { Place, RideLayout, Road } from '../geometry/layout';
import { DESCENT_KMH } from '../geometry/pace';

/** A piece of road and when it is ridden, in epoch milliseconds. */
export interface Passage {
  road: Road;
  from: Place;
  to: Place;
  fromTime: number;
  toTime: number;
  /** The planned stop at its start, or 0. */
  pauseMin: number;
}

/** From km to time: the passages of a leg, end to end. Every rule takes its times from here. */
export type RideClock = readonly Passage[];

/** Shares the riding time out by the effort that each road takes, at no more than 50 km/h. */
function minutesPerKm({ roads, distanceKm }: RideLayout, ridingMin: number): number[] {
  const quickest = Math.min(60 / DESCENT_KMH, ridingMin / distanceKm);
  let flatPace = Infinity;
  for (;;) {
    let [spareMin, flatKm, fromKm] = [ridingMin, 0, 0];
    for (const { km, slowness } of roads) {
      if (flatPace * slowness < quickest) spareMin -= (km - fromKm) * quickest;
      else flatKm += (km - fromKm) * slowness;
      fromKm = km;
    }
    if (flatKm === 0 || spareMin / flatKm >= flatPace) break;
    flatPace = spareMin / flatKm;
  }
  return roads.map(({ slowness }) => Math.max(quickest, flatPace * slowness));
}

function placeBetween(from: Place, to: Place, km: number): Place {
  const share = (km - from.km) / (to.km - from.km);
  const eleM =
    from.eleM === null || to.eleM === null ? null : from.eleM + share * (to.eleM - from.eleM);
  return { km, eleM, station: (share < 0.5 ? from : to).station };
}

function pausedMin(pauses: readonly Pause[], counts: (km: number) => boolean): number {
  return pauses.reduce((sum, { km, minutes }) => (counts(km) ? sum + minutes : sum), 0);
}

/** `pauses` are in ride order. */
export function rideClock(
  layout: RideLayout,
  startAt: number,
  ridingMin: number,
  pauses: readonly Pause[],
): RideClock {
  const paces = minutesPerKm(layout, ridingMin);
  const passages: Passage[] = [];
  let from: Place = layout.waypoints[0]!;
  let minutes = 0;
  const rideTo = (to: Place, index: number): void => {
    const pauseMin = pausedMin(pauses, (km) => km === from.km);
    const fromTime = startAt + Math.round((minutes + pauseMin) * MINUTE_MS);
    minutes += pauseMin + (to.km - from.km) * paces[index]!;
    const toTime = startAt + Math.round(minutes * MINUTE_MS);
    passages.push({ road: layout.roads[index]!, from, to, fromTime, toTime, pauseMin });
    from = to;
  };
  layout.roads.forEach((road, index) => {
    for (const { km } of pauses) {
      if (from.km < km && km < road.km) rideTo(placeBetween(from, road, km), index);
    }
    rideTo(road, index);
  });
  return passages;
}

/** The specification's ETA at each waypoint: in proportion to distance, and later by each stop. */
export function timetable(
  { waypoints, distanceKm }: RideLayout,
  startAt: number,
  durationMin: number,
  pauses: readonly Pause[],
): number[] {
  return waypoints.map(({ km }) => {
    const minutes = (km / distanceKm) * durationMin + pausedMin(pauses, (at) => at < km);
    return startAt + Math.round(minutes * MINUTE_MS);
  });
}
