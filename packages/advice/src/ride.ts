import { MINUTE_MS, type Effort, type Pause, type Preferences } from '@cwg/contracts';
import { defaultDurationMin, ridingMinutes } from './clock/duration';
import { rideClock, timetable, type RideClock } from './clock/ride-clock';
import type { RideLayout } from './geometry/layout';

export const OFF_TIMETABLE_MS = 15 * MINUTE_MS;

export interface Rider {
  effort: Effort;
  preferences: Preferences;
}

export interface LegPlan {
  layout: RideLayout;
  /** Epoch milliseconds, like every time in this package. */
  startAt: number;
  durationMin?: number;
  pauses?: readonly Pause[];
}

/** The ride out, or the ride home. */
export interface Leg {
  layout: RideLayout;
  startAt: number;
  finishAt: number;
  /** As the specification has it. */
  durationMin: number;
  durationIsDefault: boolean;
  /** On the clock, without the stops. */
  ridingMin: number;
  clock: RideClock;
  /** One for each of the layout's waypoints. */
  etas: number[];
}

export interface Ride extends Rider {
  legs: readonly [out: Leg, ...home: Leg[]];
}

function timeLeg(plan: LegPlan, { effort, preferences }: Rider): Leg {
  const { layout, startAt } = plan;
  const flatMin = defaultDurationMin(layout.distanceKm, effort, preferences);
  const durationMin = plan.durationMin ?? flatMin;
  const ridingMin = ridingMinutes(durationMin, flatMin, layout.hillFactor);
  const pauses = [...(plan.pauses ?? [])].sort((a, b) => a.km - b.km);
  const clock = rideClock(layout, startAt, ridingMin, pauses);
  return {
    layout,
    startAt,
    finishAt: clock.at(-1)!.toTime,
    durationMin,
    durationIsDefault: durationMin === flatMin,
    ridingMin,
    clock,
    etas: timetable(layout, startAt, durationMin, pauses),
  };
}

export function timeRide(
  rider: Rider,
  out: LegPlan,
  home?: Pick<LegPlan, 'layout' | 'startAt'>,
): Ride {
  const { effort, preferences } = rider;
  const first = timeLeg(out, rider);
  if (!home) return { effort, preferences, legs: [first] };
  // A chosen duration tells us the rider's pace, which the hills of the way back then stretch.
  const stretched = (first.durationMin * home.layout.hillFactor) / out.layout.hillFactor;
  const durationMin = first.durationIsDefault ? undefined : Math.max(1, Math.round(stretched));
  return { effort, preferences, legs: [first, timeLeg({ ...home, durationMin }, rider)] };
}

/** The same leg, started later by this much. */
export function delayed(leg: Leg, byMs: number): Leg {
  return {
    ...leg,
    startAt: leg.startAt + byMs,
    finishAt: leg.finishAt + byMs,
    clock: leg.clock.map(({ road, from, to, fromTime, toTime, pauseMin }) => {
      return { road, from, to, fromTime: fromTime + byMs, toTime: toTime + byMs, pauseMin };
    }),
    etas: leg.etas.map((eta) => eta + byMs),
  };
}

export function isOffTimetable({ layout, clock, etas }: Leg): boolean {
  let waypoint = 1;
  return clock.some(
    ({ to, toTime }) =>
      to.km === layout.waypoints[waypoint]?.km &&
      Math.abs(toTime - etas[waypoint++]!) > OFF_TIMETABLE_MS,
  );
}
