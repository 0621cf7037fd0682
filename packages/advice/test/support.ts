import { DEFAULT_PREFERENCES, GARMENTS, HOUR_MS } from '@cwg/contracts';
import {
  advise,
  BETTER_START_REACH_MS,
  betterStart,
  facing,
  Figures,
  layOutRide,
  startsInPocket,
  surveyTrack,
  timeRide,
  Track,
  weatherRequests,
  wordAdvice,
} from '../src';
import { readLeg } from '../src/readings/leg-readings';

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

/** A road due north through each [km, height]. */
export const hill = (...corners) => courseOf(northbound(corners.at(-1)[0], through(...corners)));

export const PASS = hill([0, 400], [12, 1300], [24, 400], [40, 400]);
export const TWO_PASSES = hill(
  [0, 400],
  [10, 1100],
  [20, 400],
  [35, 400],
  [50, 1700],
  [65, 400],
  [80, 400],
);
export const DOWNHILL_START = hill([0, 1200], [1, 1200], [11, 400], [40, 400]);

/** A rider who owns everything else. */
export const without = (...gone) => ({
  ownedItems: GARMENTS.filter((item) => !gone.includes(item)),
});

export const isRoadside = ({ ifRain, forRain, forDescent, landmark, rideHome, km }) =>
  !ifRain && !forRain && !forDescent && landmark !== 'pause' && !(rideHome && km === 0);

/**
 * The advice for a ride. Each weather value is a number, or a function of the hours since the
 * start and the km north of 47°. With `elevationM` null, the weather has no heights.
 */
export function rideAdvice({
  km = 50,
  course = courseOf(northbound(km)),
  direction = 'forward',
  layout = layOutRide(facing(course, direction)),
  effort = 'moderate',
  start = START,
  durationMin = undefined,
  pauses = [],
  backAt = undefined,
  now = undefined,
  rider = {},
  elevationM = 400,
  ...weather
} = {}) {
  const preferences = { ...DEFAULT_PREFERENCES, ...rider };
  const startAt = Date.parse(start);
  const ride = timeRide(
    { effort, preferences },
    { layout, startAt, durationMin, pauses },
    backAt && { layout: layOutRide(facing(course, 'reverse')), startAt: Date.parse(backAt) },
  );

  const entries = Object.entries({ ...CALM, ...weather });
  const weatherAlong = (leg, leewayMs = 0) =>
    weatherRequests(leg, leewayMs).map(({ lat, from, to }) => ({
      elevationM: elevationM ?? undefined,
      hours: Array.from({ length: (to - from) / HOUR_MS + 1 }, (_, index) => {
        const hour = { time: from + index * HOUR_MS };
        const where = [(hour.time - startAt) / HOUR_MS, (lat - 47) * KM_PER_DEGREE];
        for (const [name, value] of entries) {
          hour[name] = typeof value === 'function' ? value(...where) : value;
        }
        return hour;
      }),
    }));

  const forecasts = ride.legs.map((leg) => weatherAlong(leg));
  const advice = advise(ride, forecasts);
  const { units } = preferences;
  const style = { units, clock24: units === 'metric', startAt: start, utcOffsetMin: () => 0 };
  const worded = wordAdvice(advice, new Figures(style));
  const names = (items) => items.map(({ item }) => item).sort();
  return {
    ...advice,
    ...advice.legs[0],
    ...worded,
    ride,
    forecasts,
    /** Each leg's plan readings. */
    read: () => ride.legs.map((leg, index) => readLeg(leg, ride, forecasts[index])),
    better: () => {
      const wide = weatherAlong(ride.legs[0], BETTER_START_REACH_MS);
      const found = betterStart(
        ride,
        advice.drawbacks,
        wide,
        now ? Date.parse(now) : startAt - 12 * HOUR_MS,
      );
      return found && `${new Date(found.startAt).toISOString().slice(11, 16)} ${found.avoids}`;
    },
    taken: names(worded.items.filter(({ coveredBy }) => !coveredBy)),
    covered: names(worded.items.filter(({ coveredBy }) => coveredBy)),
    kinds: worded.cautions.map(({ kind }) => kind),
    /** The km of each place where the rider pulls over only to change. */
    stopsKm: [...new Set(worded.changes.filter(isRoadside).map(({ km }) => km))],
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
