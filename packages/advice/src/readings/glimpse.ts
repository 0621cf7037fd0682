import type { PointForecast } from '../hourly-weather';
import type { Leg, Rider } from '../ride';
import { highest } from './extremes';
import { motionOn, readRoad, type RoadReadings } from './leg-readings';
import { likelyMmH } from './rain';
import { takeReading } from './reading';

const EVERY = 8;

/**
 * A small part of a leg's readings, from where its hazards most likely are: one in eight, the top of
 * its highest descent, and the stretches round the wettest. A restart's chill is left out.
 */
export function glimpseOf(
  leg: Leg,
  rider: Rider,
  forecasts: readonly PointForecast[],
): RoadReadings {
  const readings = leg.clock
    .filter((_, index) => index % EVERY === 0)
    .map((one) => takeReading(forecasts, one.to, one.toTime, motionOn(one, rider, false)));

  const wettest = highest(readings, likelyMmH);
  const from = Math.max(0, (readings.indexOf(wettest) - 0.5) * EVERY - 1);
  const clock = likelyMmH(wettest) > 0 ? leg.clock.slice(from, from + EVERY + 2) : [];
  // The first stretch only leads in: its first reading depends on the road before it.
  const rainy = readRoad({ ...leg, clock }, rider, forecasts);
  const stretches = rainy.stretches.slice(1);
  readings.push(...rainy.readings.slice(1));

  const descents = leg.clock.filter(({ road }) => road.terrain === 'descent');
  const top = highest(descents, (one) => one.from.eleM ?? 0);
  if (top)
    readings.push(takeReading(forecasts, top.from, top.fromTime, motionOn(top, rider, false)));
  return { stretches, readings };
}
