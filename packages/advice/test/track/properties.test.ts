import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { surveyTrack, TrackRefusal } from '../../src';
import { cleaned, fileOf, HOUR_MS, later, loop, moved, onFrom, ride, untimed } from './rides';

const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((n) => min + ((max - min) * n) / 1000);
const share = between(0.1, 0.9);
const heading = between(0, 360);
const holds = (...given) => fc.assert(fc.property(...given), { seed: 13, numRuns: 40 });

const places = fc
  .record({ lat: between(-60, 68), lon: between(-180, 180) })
  .filter(({ lat, lon }) => Math.hypot(lat, lon) > 8);

/** A winding, rolling ride anywhere, recorded densely or sparsely. */
const shapes = fc
  .record({
    from: places,
    km: fc.integer({ min: 12, max: 40 }),
    stepKm: fc.constantFrom(0.01, 0.025, 0.1, 0.25),
    course: heading,
    bend: between(0, 50),
    baseM: between(300, 2000),
    hillM: between(0, 60),
    pace: between(14, 36),
  })
  .map(({ course, bend, baseM, hillM, pace, ...rest }) => ({
    ...rest,
    heading: (km) => course + bend * Math.sin(km),
    eleM: (km) => baseM + hillM * Math.sin(km / 2),
    kmh: (km) => pace * (1 + 0.3 * Math.sin(km * 3)),
  }));
const indexAt = (points, part) => Math.floor(points.length * part);

/** The clean ride's own course, and only these notices. */
function expectRide(outcome, clean, ...kinds) {
  const { course, gainM } = surveyTrack(fileOf(clean));
  expect(outcome.kinds).toEqual(kinds);
  expect(JSON.stringify([outcome.course, outcome.gainM]) === JSON.stringify([course, gainM])).toBe(
    true,
  );
}

function expectNear(outcome, clean, kind, { heightM }) {
  const { course, gainM } = surveyTrack(fileOf(clean));
  const heights = course.pieces.flat().map(({ eleM }) => eleM);
  const errors = outcome.course.pieces.flat().map(({ eleM }, at) => Math.abs(eleM - heights[at]));
  expect(outcome.kinds).toEqual([kind]);
  expect(errors).toHaveLength(heights.length);
  expect(Math.max(...errors, Math.abs(outcome.gainM - gainM))).toBeLessThan(heightM);
}

describe('a planted fault gives the clean ride back', () => {
  const count = fc.integer({ min: 1, max: 6 });

  test('no-fix markers, anywhere', () => {
    const marker = fc.constantFrom({ lat: 0, lon: 0 }, { lat: 90, lon: -80 }, { lat: -90, lon: 0 });
    const runs = fc.array(fc.tuple(between(0, 1), marker, fc.integer({ min: 1, max: 400 })), {
      minLength: 1,
      maxLength: 4,
    });
    holds(shapes, runs, fc.boolean(), (shape, planted, timed) => {
      const clean = timed ? ride(shape) : untimed(ride(shape));
      const points = planted.reduce(
        (file, [at, place, size]) =>
          file.toSpliced(indexAt(file, at), 0, ...Array(size).fill({ ...clean[0], ...place })),
        clean,
      );
      expectRide(cleaned(points), clean, 'no-fix');
    });
  });

  const withStrays = (clean, runs) =>
    runs.reduceRight((file, [km, way, size], nth) => {
      const at = indexAt(clean, (nth + 1) / (runs.length + 1));
      const strays = Array.from({ length: size }, (_, n) => ({
        ...moved(moved(clean[at], km, way), 0.01 * n, 90),
        time: clean[at].time + ((n + 1) * (clean[at + 1].time - clean[at].time)) / (size + 1),
      }));
      return file.toSpliced(at + 1, 0, ...strays);
    }, clean);
  const strayRuns = (nearestKm) =>
    fc.array(fc.tuple(fc.oneof(between(nearestKm, 10), between(10, 900)), heading, count), {
      minLength: 1,
      maxLength: 4,
    });

  test('stray fixes in a recording', () =>
    holds(shapes, strayRuns(2), (shape, runs) => {
      expectRide(cleaned(withStrays(ride(shape), runs)), ride(shape), 'stray-points');
    }));

  test('stray fixes where there are no times', () =>
    holds(shapes, strayRuns(6), (shape, runs) => {
      const points = untimed(withStrays(ride(shape), runs));
      expectRide(cleaned(points), ride(shape), 'stray-points');
    }));

  test('stale fixes at either end, with the time of day or an old one', () => {
    const size = fc.integer({ min: 1, max: 200 });
    const age = fc.constantFrom(1000, 400 * HOUR_MS);
    holds(
      shapes,
      between(6, 900),
      heading,
      size,
      age,
      fc.boolean(),
      (shape, km, way, n, ms, first) => {
        const clean = ride(shape);
        const [end, sign] = first ? [clean[0], -1] : [clean.at(-1), 1];
        const stale = Array.from({ length: n }, (_, at) => ({
          ...moved(end, km, way),
          time: end.time + sign * (ms + 1000 * at),
        }));
        const points = first ? [...stale.reverse(), ...clean] : [...clean, ...stale];
        expectRide(cleaned(points), clean, 'stray-points');
      },
    );
  });

  test('a transfer, recorded or not', () =>
    holds(
      shapes,
      between(8, 300),
      between(80, 250),
      heading,
      fc.boolean(),
      (shape, km, kmh, way, recorded) => {
        const before = ride(shape);
        const stepKm = recorded ? km / 200 : km;
        const { eleM } = before.at(-1);
        const arrived = onFrom(before, { km, stepKm, kmh, heading: way, eleM });
        const points = onFrom(arrived, { km: 10, eleM });
        const outcome = cleaned(points);
        expect(outcome.kinds).toEqual(['transfer']);
        expect(outcome.course).toEqual(
          cleaned({ segments: [before, points.slice(arrived.length - 1)] }).course,
        );
      },
    ));

  test('repeats: copies, restarts and overlaps, as tracks, segments or one run', () =>
    holds(shapes, share, share, fc.nat(2), fc.nat(2), (shape, a, b, kind, form) => {
      const clean = ride(shape);
      const [early, late] = [indexAt(clean, Math.min(a, b) - 0.05), indexAt(clean, Math.max(a, b))];
      const parts = [
        [clean, clean],
        [clean.slice(0, early + 2), clean.slice(0, late + 2), clean],
        [clean.slice(0, late + 2), clean.slice(early)],
      ][kind];
      const outcome = cleaned(...[parts, [{ segments: parts }], [parts.flat()]][form]);
      expect([outcome.kinds, outcome.course.pieces.length]).toEqual([['repeats'], 1]);
      expect([outcome.km, Math.round(outcome.gainM)]).toEqual([
        cleaned(clean).km,
        Math.round(cleaned(clean).gainM),
      ]);
    }));

  test('stages in any order', () => {
    const orders = fc
      .shuffledSubarray([0, 1, 2, 3], { minLength: 4 })
      .filter((order) => order.join() !== '0,1,2,3');
    holds(shapes, orders, fc.boolean(), (shape, order, timed) => {
      const clean = timed ? ride(shape) : untimed(ride(shape));
      const cut = (n) => Math.round(((clean.length - 1) * n) / 4);
      const outcome = cleaned(...order.map((n) => clean.slice(cut(n), cut(n + 1) + 1)));
      const [road] = outcome.course.pieces;
      const [cleanRoad] = cleaned(clean).course.pieces;
      expect([outcome.kinds, road[0], road.at(-1)]).toEqual([
        ['stage-order'],
        cleanRoad[0],
        cleanRoad.at(-1),
      ]);
    });
  });

  test('other rides from the same start', () =>
    holds(shapes, fc.array(between(45, 200), { minLength: 1, maxLength: 4 }), (shape, lengths) => {
      const clean = untimed(ride(shape));
      const others = lengths.map((km, n) =>
        untimed(ride({ from: shape.from, km, stepKm: 0.5, heading: 70 * n })),
      );
      const outcome = cleaned(clean, ...others);
      expectRide(outcome, clean, 'other-tracks');
      expect(outcome.choice.options).toHaveLength(lengths.length + 1);
    }));

  test('heights that fall to zero', () =>
    holds(shapes, fc.array(between(0, 1), { minLength: 1, maxLength: 4 }), (shape, starts) => {
      const clean = ride(shape);
      const lost = (at) =>
        starts.some((start) => Math.abs(at - start * (clean.length - 1)) * shape.stepKm <= 0.2);
      const points = clean.map((point, at) => (lost(at) ? { ...point, eleM: 0 } : point));
      expectNear(cleaned(points), clean, 'height-dropouts', { heightM: 25 });
    }));

  test('the ground over a tunnel or under a bridge', () => {
    const slopes = fc.record({ rise: between(450, 900), fall: between(450, 900) });
    const depth = fc.oneof(between(150, 700), between(-250, -150));
    holds(shapes, between(0.25, 0.75), depth, slopes, (shape, at, peakM, { rise, fall }) => {
      const peakKm = Math.round(at * shape.km);
      const ground = (km) =>
        Math.sign(peakM) *
        Math.max(0, Math.abs(peakM) - (km < peakKm ? rise : fall) * Math.abs(km - peakKm));
      const points = ride({ ...shape, eleM: (km) => shape.eleM(km) + ground(km) });
      expectNear(cleaned(points), ride(shape), 'false-slopes', { heightM: 40 });
    });
  });
});

describe('a clean ride is left as it is', () => {
  test('recorded, with a receiver’s noise and a stop', () =>
    holds(shapes, share, fc.nat(4 * HOUR_MS), (shape, at, stopMs) => {
      const noisy = ride(shape).map((point, n) => ({
        ...moved(point, 0.003 * Math.sin(n * n), n * 77),
        eleM: point.eleM + 3 * Math.sin(n * n * 7),
      }));
      const stop = indexAt(noisy, at);
      const points = [...noisy.slice(0, stop), ...later(noisy.slice(stop), stopMs)];
      expectRide(cleaned(points), points);
    }));

  test('laps, recorded or planned, in one run, in segments or in tracks', () =>
    holds(
      places,
      fc.integer({ min: 2, max: 9 }),
      fc.integer({ min: 3, max: 8 }),
      fc.boolean(),
      fc.nat(2),
      (from, km, count, timed, form) => {
        const lap = loop({ from, km });
        const lapMs = lap.at(-1).time - lap[0].time;
        const laps = Array.from({ length: count }, (_, n) =>
          timed ? later(lap, n * lapMs) : untimed(lap),
        );
        const outcome = cleaned(...[laps, [{ segments: laps }], [laps.flat()]][form]);
        expect(outcome.kinds).toEqual([]);
        expect(outcome.km).toBeCloseTo(count * km, 0);
      },
    ));

  test('a plan with long straights, and no times or made-up ones', () => {
    const legs = fc.array(
      fc.tuple(fc.oneof(between(0.02, 0.3), between(0.3, 40)), between(-100, 100)),
      {
        minLength: 1,
        maxLength: 40,
      },
    );
    holds(places, legs, fc.constantFrom(NaN, 0, 1000), (from, steps, tickMs) => {
      const points = [{ ...from, eleM: 200, time: tickMs }];
      let way = 0;
      for (const [km, turn] of steps) {
        points.push({
          ...moved(points.at(-1), km, (way += turn)),
          time: points.at(-1).time + tickMs,
        });
      }
      expectRide(cleaned(points), points);
    });
  });

  test('a wall of up to 30 %, up and down again', () =>
    holds(shapes, between(150, 300), between(0.2, 2), (shape, mPerKm, lengthKm) => {
      const eleM = (km) =>
        500 + mPerKm * Math.max(0, lengthKm - Math.abs(km - 6)) + 2 * Math.sin(km * 900);
      expectRide(cleaned(ride({ ...shape, eleM })), ride({ ...shape, eleM }));
    }));

  test('a road that comes down to the sea and stays there', () =>
    holds(shapes, between(2, 150), between(1, 5), (shape, mPerKm, shoreKm) => {
      const eleM = (km) => Math.round(Math.max(0, mPerKm * (Math.abs(km - 6) - shoreKm)));
      expectRide(cleaned(ride({ ...shape, eleM })), ride({ ...shape, eleM }));
    }));
});

test('any points at all give finite figures or a refusal', () => {
  const orNone = (values) => fc.oneof(values, fc.constantFrom(NaN, 0));
  const point = fc.record({
    lat: fc.oneof(fc.constantFrom(0, 46, 46.01, 90), between(46, 46.3)),
    lon: fc.oneof(fc.constantFrom(0, 8), between(8, 8.1)),
    eleM: orNone(between(-100, 3000)),
    time: orNone(between(0, HOUR_MS)),
  });
  const line = fc.record({
    segments: fc.array(fc.array(point, { maxLength: 12 }), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 4 }), (lines) => {
      try {
        const { course, km, gainM } = cleaned(...lines);
        const figures = [km, gainM, ...course.pieces.flat().flatMap(Object.values)];
        expect(figures.filter((figure) => figure !== null && !Number.isFinite(figure))).toEqual([]);
        expect(course.pieces.at(-1)?.at(-1).km ?? 0).toBeCloseTo(km, 1);
      } catch (error) {
        if (!(error instanceof TrackRefusal)) throw error;
      }
    }),
    { seed: 13, numRuns: 500 },
  );
});
