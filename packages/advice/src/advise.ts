import { instantOf, type ForecastLeg } from '@cwg/contracts';
import { drawbacksOf, type Drawbacks } from './cautions/better-start';
import { cautionsFor, type PlannedCaution } from './cautions/cautions';
import { weatherHazards } from './cautions/weather-hazards';
import type { PointForecast } from './hourly-weather';
import { planFor, type Plan } from './plan/plan';
import { readLeg, type LegReadings } from './readings/leg-readings';
import { outlookOf } from './readings/outlook';
import { conditionsOf } from './readings/reading';
import type { Ride } from './ride';

export interface Advice extends Omit<Plan, 'missing'> {
  legs: ForecastLeg[];
  cautions: PlannedCaution[];
  /** Of the ride out, for finding a better start. */
  drawbacks: Drawbacks;
}

function asForecast(readings: LegReadings): ForecastLeg {
  const { leg, samples } = readings;
  const { waypoints, outline } = leg.layout;
  return {
    startAt: instantOf(leg.startAt),
    finishAt: instantOf(leg.finishAt),
    start: conditionsOf(samples[0]!),
    segments: waypoints.slice(1).map(({ km, lat, lon, bearingDeg }, index) => ({
      index,
      startKm: waypoints[index]!.km,
      endKm: km,
      lat,
      lon,
      etaAt: instantOf(leg.etas[index + 1]!),
      bearingDeg,
    })),
    samples: samples
      .slice(1)
      .map((reading, segmentIndex) => Object.assign(conditionsOf(reading), { segmentIndex })),
    outline,
    outlook: outlookOf(readings),
  };
}

/** For each leg, `forecasts` answers its `weatherRequests`, in the same order. */
export function advise(ride: Ride, forecasts: readonly (readonly PointForecast[])[]): Advice {
  const legs = ride.legs.map((leg, index) => readLeg(leg, ride, forecasts[index]!));
  const { items, changes, takeBag, missing } = planFor(legs, ride.preferences.ownedItems);
  const hazards = legs.map((leg) => weatherHazards(leg, ride.effort));
  return {
    items,
    changes,
    takeBag,
    legs: legs.map(asForecast),
    cautions: cautionsFor(legs, hazards, missing),
    drawbacks: drawbacksOf(legs[0]!, hazards[0]!),
  };
}
