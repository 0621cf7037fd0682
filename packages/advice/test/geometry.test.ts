import { HOUR_MS } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import {
  advise,
  decodeOutline,
  distanceKm,
  hillFactorOf,
  hillyDurationMin,
  isLoop,
  joinedCourse,
  layOutRide,
  nearestOnCourse,
  surveyTrack,
  WeatherGap,
} from '../src';
import { longDescents } from '../src/geometry/descents';
import { weatherAt } from '../src/readings/interpolate';
import {
  CALM,
  courseOf,
  hill,
  KM_PER_DEGREE,
  northbound,
  rideAdvice,
  through,
  trackOf,
} from './support';

const north = (km) => 47 + km / KM_PER_DEGREE;
const endsOf = (km) => rideAdvice({ km }).segments.map(({ endKm }) => endKm);
const outAndBack = (km) => [...northbound(km), ...northbound(km).reverse()];
const SQUARE = [
  [47, 8],
  [47.1, 8],
  [47.1, 8.15],
  [47, 8.15],
  [47, 8],
];

describe('segments', () => {
  test('are 5 km, and a remainder under 0.5 km joins the last', () => {
    expect(endsOf(3)).toEqual([3]);
    expect(endsOf(10)).toEqual([5, 10]);
    expect(endsOf(10.49)).toEqual([5, 10.49]);
    expect(endsOf(10.5)).toEqual([5, 10, 10.5]);
  });

  test('number at most 60, equal past 300 km', () => {
    expect(endsOf(299).slice(-2)).toEqual([295, 299]);
    expect(endsOf(300.6)).toHaveLength(60);
    expect(endsOf(300.6)[0]).toBe(5.01);
    expect(endsOf(990)[0]).toBe(16.5);
  });

  test('carry the place and ETA of their end, scaled to the duration', () => {
    const { segments } = rideAdvice({ km: 12, durationMin: 60 });
    expect(segments.map(({ etaAt }) => etaAt.slice(11, 19))).toEqual([
      '09:25:00',
      '09:50:00',
      '10:00:00',
    ]);
    expect(segments[0]).toMatchObject({ index: 0, startKm: 0, endKm: 5, lon: 8, bearingDeg: 0 });
    expect(segments[0].lat).toBeCloseTo(north(5), 5);
  });

  test('in reverse start from the far end and turn a headwind into a tailwind', () => {
    const { segments, samples } = rideAdvice({ km: 12, direction: 'reverse', windKmh: 20 });
    expect(segments[0].lat).toBeCloseTo(north(7), 5);
    expect(segments[0].bearingDeg).toBe(180);
    expect(samples[0].headwindKmh).toBe(-20);
  });

  test('that turn round point at their farthest place', () => {
    const course = courseOf([
      [47, 8],
      [north(2), 8],
      [north(-0.5), 8],
    ]);
    expect(rideAdvice({ course }).segments[0].bearingDeg).toBe(0);
  });

  test('that loop point at their farthest place, and others at their end', () => {
    const bearingVia = (...corners) =>
      layOutRide(courseOf(corners.map(([x, y]) => [y / KM_PER_DEGREE, 8 + x / KM_PER_DEGREE])))
        .waypoints[1].bearingDeg;
    expect(bearingVia([0, 0], [1, 0], [1, 1], [0, 1])).toBe(45);
    expect(bearingVia([0, 0], [3, 0], [2, 0.35])).toBeCloseTo(80, 0);
  });

  test('cross the date line the short way', () => {
    const { segments } = rideAdvice({
      course: courseOf([
        [0, 179.95],
        [0, -179.95],
      ]),
    });
    expect(segments.map(({ bearingDeg }) => bearingDeg)).toEqual([90, 90, 90]);
    expect(segments[2].endKm).toBeCloseTo(11.12, 2);
    const further = rideAdvice({
      course: courseOf([
        [0, 179.99],
        [0, -179.9],
      ]),
    }).segments[0];
    expect(further.lon).toBeCloseTo(-179.965, 3);
  });

  test('take no distance, bearing, height or drawn road from a gap', () => {
    const layout = layOutRide(
      courseOf(
        [
          [47, 8, 900],
          [north(2), 8, 900],
        ],
        [
          [north(2), 9, 100],
          [north(4), 9, 100],
        ],
      ),
    );
    expect(layout).toMatchObject({ distanceKm: 4, hillFactor: 1 });
    expect(layout.waypoints[1]).toMatchObject({ bearingDeg: 0 });
    const pieces = decodeOutline(layout.outline)[0];
    expect(pieces.map((piece) => piece.map(({ lon }) => lon))).toEqual([
      [8, 8],
      [9, 9],
    ]);
  });
});

describe('weather', () => {
  test('is fetched once for places within 2 km', () => {
    expect(layOutRide(courseOf(northbound(6.99))).stations).toHaveLength(2);
    expect(layOutRide(courseOf(northbound(7.01))).stations).toHaveLength(3);
    expect(layOutRide(courseOf(outAndBack(20))).stations).toHaveLength(5);
  });

  test('is interpolated in time, with the wind turning the short way', () => {
    const hours = [
      { ...CALM, time: 0, tempC: 4, windKmh: 10, windFromDeg: 350 },
      { ...CALM, time: HOUR_MS, tempC: 8, windFromDeg: 30, humidityPct: null, gustKmh: 40 },
    ];
    expect(weatherAt({ hours }, HOUR_MS / 2)).toMatchObject({
      tempC: 6,
      windFromDeg: 10,
      gustKmh: 25,
      humidityPct: null,
    });
  });

  test('has rain at the instant, or at half past where it is an amount', () => {
    const hours = [4, 1, 3].map((precipMmH, hour) => ({
      ...CALM,
      time: hour * HOUR_MS,
      precipMmH,
    }));
    const rainAt = (forecast) =>
      [0, 0.5, 1, 1.5, 2].map((hour) => weatherAt(forecast, hour * HOUR_MS).precipMmH);
    expect(rainAt({ hours })).toEqual([4, 2.5, 1, 2, 3]);
    expect(rainAt({ hours, rainIsAtHalfPast: true })).toEqual([4, 4, 2.5, 1, 2]);
  });

  test('is not needed before the start or after the finish', () => {
    const { ride, forecasts, all } = rideAdvice({ durationMin: 120 });
    const [{ startAt, finishAt }] = ride.legs;
    const clipped = forecasts[0].map((forecast) => ({
      ...forecast,
      hours: forecast.hours.filter(({ time }) => time >= startAt && time <= finishAt),
    }));
    expect(advise(ride, [clipped]).items).toHaveLength(all.length);
  });

  test('that stops before the ride does is an error', () => {
    const { ride, forecasts } = rideAdvice({ durationMin: 125 });
    forecasts[0].at(-1).hours.splice(-2);
    expect(() => advise(ride, forecasts)).toThrow(WeatherGap);
  });

  test('has gusts and humidity only where the source does', () => {
    const { gustKmh, humidityPct } = rideAdvice({ windKmh: 20, humidityPct: null }).start;
    expect([gustKmh, humidityPct]).toEqual([undefined, null]);
  });

  test('is read at the height between two far-apart points', () => {
    const piece = [0, 10].map((km) => ({ km, lat: north(km), lon: 8, eleM: 400 + 20 * km }));
    expect(layOutRide({ pieces: [piece] }).waypoints[1].eleM).toBe(500);
  });

  test('is corrected to the route’s height only when both heights are known', () => {
    const high = courseOf(northbound(10, () => 1400));
    expect(rideAdvice({ course: high, elevationM: 400 }).start.tempC).toBe(13.5);
    expect(rideAdvice({ course: high, elevationM: null }).start.tempC).toBe(20);
    const unknown = courseOf(northbound(10, () => NaN));
    expect(rideAdvice({ course: unknown, elevationM: 400 }).start.tempC).toBe(20);
  });
});

describe('hills', () => {
  const descentsOf = (...corners) =>
    longDescents(hill(...corners)).map(({ topKm, bottomKm }) => [topKm, bottomKm].map(Math.round));
  const noisy = (km) => 3 * Math.sin(km * 977) + 2 * Math.sin(km * 311);

  test('a descent drops 200 m or more at 4 % or steeper', () => {
    expect(descentsOf([0, 900], [2, 900], [6, 700], [9, 700])).toEqual([[2, 6]]);
    expect(descentsOf([0, 900], [2, 900], [6, 701], [9, 701])).toEqual([]);
    expect(descentsOf([0, 900], [10, 500])).toEqual([[0, 10]]);
    expect(descentsOf([0, 900], [10, 505])).toEqual([]);
  });

  test('a steep drop is found inside a long gentle one, and a bump does not split it', () => {
    expect(descentsOf([0, 1200], [20, 1000], [23, 750], [43, 550])).toEqual([[20, 23]]);
    expect(descentsOf([0, 900], [2, 750], [2.3, 765], [4, 620])).toEqual([[0, 4]]);
  });

  test('a climb of over 30 m parts two descents, and so does a long level', () => {
    expect(descentsOf([0, 1000], [3, 750], [4, 790], [7, 540])).toEqual([
      [0, 3],
      [4, 7],
    ]);
    expect(descentsOf([0, 1500], [3, 1250], [23, 1240], [27, 840], [47, 830], [50, 580])).toEqual([
      [0, 3],
      [23, 27],
      [47, 50],
    ]);
  });

  test('of hundreds of descents, the 100 deepest are read', () => {
    const pieces = Array.from({ length: 300 }, (_, n) =>
      northbound(1, (km) => 2000 - km * (300 + n)),
    );
    const descents = longDescents(courseOf(...pieces));
    expect(descents.map(({ topKm }) => Math.round(topKm))).toEqual(
      Array.from({ length: 100 }, (_, n) => 200 + n),
    );
  });

  test('noise makes no gain and no hills, and a pass keeps its gain', () => {
    const flat = surveyTrack(trackOf(northbound(40, (km) => 50 + noisy(km))));
    expect(flat.gainM).toBeLessThan(20);
    expect(longDescents(flat.course)).toEqual([]);
    expect(hillFactorOf(flat.course)).toBeLessThan(1.05);
    const pass = through([0, 500], [12, 1500], [24, 500]);
    const { gainM } = surveyTrack(trackOf(northbound(24, (km) => pass(km) + noisy(km))));
    expect(Math.abs(gainM - 1000)).toBeLessThan(50);
  });

  test('a longer duration is offered when climbing adds over 15 %', () => {
    expect(hillFactorOf(hill([0, 100], [30, 100]))).toBe(1);
    expect(hillFactorOf(hill([0, 100], [10, 900]))).toBeGreaterThan(2.5);
    expect(hillyDurationMin(100, 1.15)).toBeNull();
    expect(hillyDurationMin(100, 1.16)).toBe(116);
  });
});

describe('start from here', () => {
  test('a loop is ridden all the way round from its nearest point, either way', () => {
    const loop = courseOf(SQUARE);
    const nearest = nearestOnCourse(loop, { lat: 47.109, lon: 8.05 });
    expect(nearest.awayKm).toBeCloseTo(1, 1);
    for (const [direction, bearing] of [
      ['forward', 90],
      ['reverse', 270],
    ]) {
      const { distanceKm: km, waypoints } = layOutRide(joinedCourse(loop, direction, nearest.km));
      expect(km).toBeCloseTo(layOutRide(loop).distanceKm, 2);
      for (const end of [waypoints[0], waypoints.at(-1)]) {
        expect(distanceKm(end, { lat: 47.1, lon: 8.05 })).toBeLessThan(0.02);
      }
      expect(Math.abs(waypoints[0].bearingDeg - bearing)).toBeLessThan(20);
    }
  });

  test('a loop’s ends are within 500 m, and a tenth of its length', () => {
    const loops = (km, gapKm) => isLoop(courseOf([0, km, gapKm].map((along) => [north(along), 8])));
    expect([loops(10, 0.49), loops(10, 0.51)]).toEqual([true, false]);
    expect([loops(1, 0.17), loops(1, 0.19)]).toEqual([true, false]);
  });

  test('a descent through a loop’s own start stays whole', () => {
    const heights = [800, 650, 650, 950, 800];
    const small = SQUARE.map(([lat, lon], index) => [
      47 + (lat - 47) / 5,
      8 + (lon - 8) / 5,
      heights[index],
    ]);
    expect(longDescents(courseOf(small))).toEqual([]);
    expect(longDescents(joinedCourse(courseOf(small), 'forward', 3))).toHaveLength(1);
  });

  test('the nearest point of a slanting road is square to it', () => {
    const road = courseOf([
      [0, 8],
      [0.1, 8.1],
    ]);
    const { km, awayKm } = nearestOnCourse(road, { lat: 0.02, lon: 8.08 });
    expect(km).toBeCloseTo(0.05 * Math.SQRT2 * KM_PER_DEGREE, 2);
    expect(awayKm).toBeCloseTo(0.03 * Math.SQRT2 * KM_PER_DEGREE, 2);
  });

  test('another route is ridden from its nearest point to its end', () => {
    const line = courseOf(northbound(30));
    const { km } = nearestOnCourse(line, { lat: north(12), lon: 8.01 });
    expect(layOutRide(joinedCourse(line, 'forward', km)).distanceKm).toBeCloseTo(18, 2);
    expect(layOutRide(joinedCourse(line, 'reverse', km)).distanceKm).toBeCloseTo(12, 2);
    expect(joinedCourse(line, 'forward', 30)).toBeNull();
    expect(joinedCourse(line, 'reverse', 31)).toBeNull();
  });

  test('on an out-and-back the way out wins', () => {
    expect(nearestOnCourse(courseOf(outAndBack(10)), { lat: north(3), lon: 8 }).km).toBeCloseTo(
      3,
      2,
    );
  });
});
