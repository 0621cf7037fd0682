import { HOUR_MS, MINUTE_MS, startTimeProblem, type Avoided, type Effort } from '@cwg/contracts';
import type { PointForecast } from '../hourly-weather';
import { needsRainJacket } from '../plan/2-needs/rain-shells';
import { darkMinutes, darkSpells } from '../readings/darkness';
import { highest } from '../readings/extremes';
import { WeatherGap } from '../readings/interpolate';
import { readLeg, type LegReadings } from '../readings/leg-readings';
import { isLikely, wetness } from '../readings/rain';
import { delayed, type Ride } from '../ride';
import { advisesAgainstRiding } from './cautions';
import { weatherHazards } from './weather-hazards';

export const BETTER_START_REACH_MS = 3 * HOUR_MS;
const STEP_MS = 15 * MINUTE_MS;

export interface OtherStart {
  startAt: number;
  avoids: Avoided;
}

/** What is wrong with a leg at one start time. */
export interface Drawbacks {
  /** The most dangerous first. */
  avoidable: Avoided[];
  againstRiding: boolean;
  /** Light rain is not worth moving a ride for, but must not be brought on by moving it. */
  rains: boolean;
  /** With not even a chance of rain, as the card will then say. */
  dry: boolean;
  darkMin: number;
}

export function drawbacksOf(leg: LegReadings, effort: Effort): Drawbacks {
  const hazards = weatherHazards(leg, effort);
  const avoidable = hazards.map(({ kind }) => kind as Avoided);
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

function gainOf(planned: Drawbacks, other: Drawbacks): Avoided | undefined {
  const bringsOn =
    other.avoidable.some((one) => !planned.avoidable.includes(one)) ||
    (other.rains && !planned.rains);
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
    // On a long ride this rules out half of the starts, before their weather is read.
    if (darkMinutes(darkSpells(leg), leg) > planned.darkMin) return undefined;
    try {
      const other = drawbacksOf(readLeg(leg, ride, forecasts), ride.effort);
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
