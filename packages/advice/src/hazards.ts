import { HOUR_MS, instantOf, type Hazard, type WeatherOrigin } from '@cwg/contracts';
import { RAIN } from './clothing/thresholds';
import { crosswindKmh, lowest, type Reading, type Readings } from './readings/readings';

const ICE_UP_TO_C = 3;
const FROSTBITE_UP_TO_C = -27;
const HEAT_FROM_C = 32;
const CROSSWIND_FROM_KMH = 30;
const OLD_RUN_HOURS = 24;

function ice(readings: readonly Reading[]): Hazard[] {
  const icy = ({ tempC }: Reading): boolean => tempC <= ICE_UP_TO_C;
  const first = readings.find(icy);
  if (!first) return [];
  const last = readings.findLastIndex(icy);
  const thaw = readings[last + 1];
  // Rain earlier in the ride still lies on the road when the air turns cold.
  const wet = readings
    .slice(0, last + 1)
    .some(({ precipProbPct, precipMmH }) => precipProbPct >= RAIN.possiblePct && precipMmH > 0);
  const until = thaw ? instantOf(thaw.time) : null;
  return [{ kind: 'ice', from: instantOf(first.time), until, wet }];
}

export function weatherHazards({ along, descents }: Readings): Hazard[] {
  const readings = [...along, ...descents].sort((a, b) => a.time - b.time);
  const hazards = ice(readings);

  const rawest = lowest(readings, ({ feelsLikeC }) => feelsLikeC);
  if (rawest.feelsLikeC <= FROSTBITE_UP_TO_C) {
    hazards.unshift({
      kind: 'frostbite',
      at: instantOf(rawest.time),
      feelsLikeC: rawest.feelsLikeC,
    });
  }
  const hottest = lowest(readings, ({ tempC }) => -tempC);
  if (hottest.tempC >= HEAT_FROM_C) {
    hazards.push({ kind: 'heat', at: instantOf(hottest.time), tempC: hottest.tempC });
  }
  const across = (reading: Reading): number => crosswindKmh(reading, reading.place.bearingDeg);
  const gustiest = lowest(readings, (reading) => -across(reading));
  const windKmh = across(gustiest);
  if (windKmh >= CROSSWIND_FROM_KMH) {
    hazards.push({ kind: 'crosswind', at: instantOf(gustiest.time), km: gustiest.km, windKmh });
  }
  return hazards;
}

export function originHazards({ issuedAt }: WeatherOrigin, now: number): Hazard[] {
  const ageHours = issuedAt === undefined ? 0 : (now - Date.parse(issuedAt)) / HOUR_MS;
  return ageHours > OLD_RUN_HOURS ? [{ kind: 'old-forecast', ageHours: Math.floor(ageHours) }] : [];
}
