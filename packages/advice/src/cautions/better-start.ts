import {
  HOUR_MS,
  MINUTE_MS,
  startTimeProblem,
  type Avoided,
  type Effort,
  type Hazard,
} from '@cwg/contracts';
import type { PointForecast } from '../hourly-weather';
import { needsRainJacket } from '../plan/2-needs/rain-shells';
import { darkMinutes } from '../readings/darkness';
import { highest } from '../readings/extremes';
import { glimpseOf } from '../readings/glimpse';
import { WeatherGap } from '../readings/interpolate';
import { readLeg, readRoad, type LegReadings, type RoadReadings } from '../readings/leg-readings';
import { isLikely, isWet, wetness } from '../readings/rain';
import { delayed, type Ride } from '../ride';
import { advisesAgainstRiding } from './cautions';
import { hasHazard, weatherHazards, type WeatherHazard } from './weather-hazards';

export const BETTER_START_REACH_MS = 3 * HOUR_MS;
const STEP_MS = 15 * MINUTE_MS;

export interface OtherStart {
  startAt: number;
  avoids: Avoided;
}

/** What is wrong with a leg at one start time. */
export interface Drawbacks {
  /** The most dangerous first. */
  avoidable: (WeatherHazard | 'rain-gear')[];
  againstRiding: boolean;
  /** Light rain is not worth moving a ride for, but must not be brought on by moving it. */
  rains: boolean;
  /** With not even a chance of rain, as the card will then say. */
  dry: boolean;
  darkMin: number;
}

export function drawbacksOf(leg: LegReadings, hazards: readonly Hazard[]): Drawbacks {
  const avoidable: Drawbacks['avoidable'] = hazards.map(({ kind }) => kind as WeatherHazard);
  if (needsRainJacket(leg)) avoidable.push('rain-gear');
  const wettest = highest([...leg.readings, ...leg.samples], (one) => one.precipProbPct);
  return {
    avoidable,
    againstRiding: hazards.some(advisesAgainstRiding),
    rains: isLikely(wettest),
    dry: wetness(wettest) === 'dry',
    darkMin: darkMinutes(leg.dark, leg.leg),
  };
}

/** Part of a leg is enough to tell: more readings never take a drawback away. */
function avoidsNothing(
  planned: Drawbacks,
  { readings, stretches }: RoadReadings,
  effort: Effort,
): boolean {
  return planned.avoidable.every((one) =>
    one === 'rain-gear'
      ? readings.some(isWet)
      : hasHazard(one, { readings, stretches, waiting: [] }, effort),
  );
}

function gainOf(planned: Drawbacks, other: Drawbacks): Avoided | undefined {
  const bringsOn =
    other.avoidable.some((one) => !planned.avoidable.includes(one)) ||
    (other.rains && !planned.rains) ||
    other.darkMin > planned.darkMin;
  // An offer reads as leave to ride, so it never points at a gale or at black ice.
  if (bringsOn || other.againstRiding) return undefined;
  const avoided = planned.avoidable.filter((one) => !other.avoidable.includes(one));
  const staysDry = avoided.includes('rain-gear') && other.dry;
  return staysDry ? 'rain' : avoided[0];
}

/**
 * The nearest start that avoids a drawback and brings on none. The weather is hourly, so whole
 * hours are tried first, and then the quarters before the first that helps, for one that helps as
 * much. `forecasts` answers `weatherRequests(out, BETTER_START_REACH_MS)`.
 */
export function betterStart(
  ride: Ride,
  planned: Drawbacks,
  forecasts: readonly PointForecast[],
  now: number,
): OtherStart | undefined {
  const [out, home] = ride.legs;
  const attempt = (delay: number): OtherStart | undefined => {
    const startAt = out.startAt + delay;
    if (startAt < now || startTimeProblem(startAt, now)) return undefined;
    if (home && out.finishAt + delay > home.startAt) return undefined;
    const leg = delayed(out, delay);
    try {
      // Most other starts are no better, which far less than the whole leg shows.
      for (const read of [glimpseOf, readRoad]) {
        if (avoidsNothing(planned, read(leg, ride, forecasts), ride.effort)) return undefined;
      }
      const whole = readLeg(leg, ride, forecasts);
      const other = drawbacksOf(whole, weatherHazards(whole, ride.effort));
      const avoids = gainOf(planned, other);
      return avoids && { startAt, avoids };
    } catch (error) {
      if (error instanceof WeatherGap) return undefined;
      throw error;
    }
  };

  // The earliest start that is still to come, on a quarter of an hour from the planned one.
  const earliest = -Math.floor((out.startAt - now) / STEP_MS) * STEP_MS;
  for (let reach = HOUR_MS; reach <= BETTER_START_REACH_MS; reach += HOUR_MS) {
    const edges = [reach, Math.max(-reach, earliest)].filter(
      (delay, side) => side === 0 || -delay > reach - HOUR_MS,
    );
    const helpful = edges.flatMap((delay) => attempt(delay) ?? []);
    for (let away = reach - HOUR_MS + STEP_MS; away <= reach; away += STEP_MS) {
      for (const edge of helpful) {
        const delay = Math.sign(edge.startAt - out.startAt) * away;
        const found = out.startAt + delay === edge.startAt ? edge : attempt(delay);
        if (found?.avoids === edge.avoids) return found;
      }
    }
  }
  return undefined;
}
