import { DEFAULT_PREFERENCES, HOUR_MS } from '@cwg/contracts';
import {
  advise,
  defaultDurationMin,
  facing,
  Figures,
  layOutRide,
  startsInPocket,
  surveyTrack,
  Track,
  weatherRequests,
  wordAdvice,
} from '../src';

export const KM_PER_DEGREE = 111.19508;
/** A Saturday morning in daylight, at 47° N, 8° E. */
export const START = '2027-06-12T09:00:00.000Z';

export const CALM = {
  tempC: 20,
  windKmh: 0,
  windFromDeg: 0,
  precipProbPct: 0,
  precipMmH: 0,
  humidityPct: 70,
  uvIndex: 1,
};

export function trackOf(...pieces) {
  const track = new Track();
  for (const piece of pieces) {
    track.leaveGap();
    for (const [lat, lon, eleM = NaN] of piece) track.add(lat, lon, eleM);
  }
  return track;
}

/** Points due north, 25 m apart. */
export function northbound(km, heightAt = (_km) => 400) {
  const count = Math.ceil(km * 40);
  return Array.from({ length: count + 1 }, (_, index) => {
    const along = (km * index) / count;
    return [47 + along / KM_PER_DEGREE, 8, heightAt(along)];
  });
}

/** A value that runs straight from one [x, value] corner to the next. */
export const through =
  (...corners) =>
  (x) => {
    const next = corners.findIndex(([at]) => at >= x);
    if (next <= 0) return corners.at(next)[1];
    const [[x0, y0], [x1, y1]] = [corners[next - 1], corners[next]];
    return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
  };

export const courseOf = (...pieces) => surveyTrack(trackOf(...pieces)).course;

/**
 * The advice for a ride. Each weather value is a number, or a function of the hours since the
 * start and the km north of 47°.
 */
export function rideAdvice({
  km = 50,
  course = courseOf(northbound(km)),
  direction = 'forward',
  layout = layOutRide(facing(course, direction)),
  effort = 'moderate',
  start = START,
  durationMin = undefined,
  rider = {},
  elevationM = undefined,
  ...weather
} = {}) {
  const preferences = { ...DEFAULT_PREFERENCES, ...rider };
  const startAt = Date.parse(start);
  durationMin ??= defaultDurationMin(layout.distanceKm, effort, preferences);
  const ride = { layout, startAt, durationMin, effort, preferences };

  const forecasts = weatherRequests(ride).map(({ lat, from, to }) => ({
    elevationM,
    hours: Array.from({ length: (to - from) / HOUR_MS + 1 }, (_, index) => {
      const time = from + index * HOUR_MS;
      const where = [(time - startAt) / HOUR_MS, (lat - 47) * KM_PER_DEGREE];
      const values = Object.entries({ ...CALM, ...weather }).map(([name, value]) => [
        name,
        typeof value === 'function' ? value(...where) : value,
      ]);
      return { time, ...Object.fromEntries(values) };
    }),
  }));

  const advice = advise(ride, forecasts);
  const { units } = preferences;
  const style = { units, clock24: units === 'metric', startAt: start, utcOffsetMin: () => 0 };
  const worded = wordAdvice(advice, new Figures(style));
  const names = (items) => items.map(({ item }) => item).sort();
  return {
    ...advice,
    ...worded,
    ride,
    forecasts,
    all: names(worded.items),
    core: names(worded.items.filter(({ basis }) => basis === 'core')),
    extras: names(worded.items.filter(({ basis }) => basis === 'extra')),
    pocketed: names(worded.items.filter(({ item }) => startsInPocket(item, worded.changes))),
    item: (name) => worded.items.find(({ item }) => item === name),
    caution: (kind) => worded.cautions.find((caution) => caution.kind === kind),
    changesOf: (name) =>
      worded.changes
        .filter(({ item }) => item === name)
        .map(({ action, at }) => `${action} ${at.slice(11, 16)}`),
  };
}
