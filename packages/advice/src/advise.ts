import { instantOf, type Forecast, type Hazard, type Recommendation } from '@cwg/contracts';
import { accessoryNeeds } from './clothing/accessories';
import { descentLayers } from './clothing/descending';
import { listKit, type Kit } from './clothing/kit';
import { rainLayers } from './clothing/rain';
import { schedule } from './clothing/schedule';
import { Timeline } from './clothing/timeline';
import { dress } from './clothing/wardrobe';
import { warmthLayers } from './clothing/warmth';
import { weatherHazards } from './hazards';
import type { PointForecast } from './hourly-weather';
import { coldest, conditionsOf, takeReadings } from './readings/readings';
import type { Ride } from './ride';
import { cautionFor } from './wording/cautions';
import type { Figures } from './wording/figures';
import { noteFor } from './wording/notes';
import { reasonFor } from './wording/reasons';

export interface Advice extends Kit, Pick<Forecast, 'start' | 'segments' | 'samples'> {
  hazards: Hazard[];
}

/** `forecasts` answers `weatherRequests(ride)`, in the same order. */
export function advise(ride: Ride, forecasts: readonly PointForecast[]): Advice {
  const readings = takeReadings(ride, forecasts);
  const { along, descents } = readings;
  const owned = new Set(ride.preferences.ownedItems);
  const timeline = new Timeline(readings);

  const warmth = warmthLayers(along, timeline, owned);
  const shell = warmth
    .map(({ needs }) => needs.at(-1)!.garment)
    .find((garment) => (garment === 'jacket' || garment === 'vest') && owned.has(garment));
  const layers = [
    ...warmth,
    ...descentLayers(descents, timeline, warmth),
    ...rainLayers(along, timeline, shell),
    ...accessoryNeeds(along).map((need) => ({ needs: [need], levels: timeline.steady(1) })),
  ];
  const outfit = dress(schedule(timeline, layers), owned);

  const hazards = weatherHazards(readings);
  if (outfit.missing.length > 0) hazards.push({ kind: 'missing-item', items: outfit.missing });
  const lowestEffectiveC = coldest([...along, ...descents]).effectiveC;

  const ends = along.slice(1);
  return {
    ...listKit(outfit, { timeline, owned, lowestEffectiveC }),
    hazards,
    start: conditionsOf(along[0]!),
    segments: ends.map(({ km, time, place }, index) => ({
      index,
      startKm: along[index]!.km,
      endKm: km,
      lat: place.lat,
      lon: place.lon,
      etaAt: instantOf(time),
      bearingDeg: place.bearingDeg,
    })),
    samples: ends.map((reading, segmentIndex) => ({ segmentIndex, ...conditionsOf(reading) })),
  };
}

export function wordAdvice(
  { items, changes, hazards }: Pick<Advice, 'items' | 'changes' | 'hazards'>,
  figures: Figures,
): Recommendation {
  return {
    items: items.map((item) => ({
      ...item,
      reason: reasonFor(item, figures),
      note: noteFor(item, figures),
    })),
    changes,
    cautions: hazards.map((cause) => ({
      kind: cause.kind,
      message: cautionFor(cause, figures),
      cause,
    })),
  };
}
