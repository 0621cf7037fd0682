import { describe, expect, test } from 'vitest';
import { cleaned, HOME, HOUR_MS, later, moved, onFrom, ride, untimed } from './rides';

const kmAndKinds = (...lines) => {
  const { km, kinds } = cleaned(...lines);
  return [km, ...kinds];
};

describe('no-fix markers', () => {
  test('are counted in the notice', () => {
    const marker = { lat: 0, lon: 0, eleM: 0, time: NaN };
    expect(cleaned([marker, marker, ...ride()]).notices).toEqual([
      { kind: 'no-fix', message: 'Left out 2 points recorded without a GPS position.' },
    ]);
    expect(() => cleaned([marker, marker])).toThrow('no GPS positions');
  });

  test('are not a route that really starts at 0° N 0° E', () => {
    expect(kmAndKinds(ride({ from: { lat: 0, lon: 0 } }))).toEqual([20]);
  });
});

describe('stray fixes', () => {
  const dense = ride({ km: 5, stepKm: 0.005, kmh: 18 });
  const displaced = (points, first, count, km, way = 90) =>
    points.map((point, at) => (at >= first && at < first + count ? moved(point, km, way) : point));

  test('count from 100 m off', () => {
    expect(cleaned(displaced(dense, 300, 1, 0.09)).kinds).toEqual([]);
    expect(kmAndKinds(displaced(dense, 300, 1, 0.11))).toEqual([5, 'stray-points']);
  });

  test('go in runs of up to five minutes, and a longer run is ridden between two gaps', () => {
    expect(kmAndKinds(displaced(dense, 300, 290, 3))).toEqual([5, 'stray-points']);
    expect(kmAndKinds(displaced(dense, 300, 320, 3))).toEqual([4.99, 'transfer']);
  });

  test('go when scattered, and when their own time is wrong', () => {
    const scattered = displaced(displaced(dense, 300, 1, 40), 301, 1, 90, 200);
    expect(kmAndKinds(scattered)).toEqual([5, 'stray-points']);
    const points = displaced(dense, 300, 1, 40);
    expect(kmAndKinds(points.with(300, { ...points[300], time: 0 }))).toEqual([5, 'stray-points']);
  });

  test('go in a segment of their own, which would else be the start', () => {
    const stale = ride({ from: moved(HOME, 130), km: 0.01, stepKm: 0.005 });
    const { course, kinds } = cleaned({ segments: [later(stale, -HOUR_MS), ride()] });
    expect([course.pieces[0][0].lat, kinds]).toEqual([HOME.lat, ['stray-points']]);
  });

  test('are not a receiver that freezes in tunnels and catches up', () => {
    const frozen = (points, first, count) =>
      points.map((point, at) =>
        at > first && at < first + count ? { ...points[first], time: point.time } : point,
      );
    expect(kmAndKinds(frozen(frozen(dense, 100, 40), 200, 300))).toEqual([5]);
  });

  test('with no times are far out, and not a spur that comes back the way it went', () => {
    const plan = untimed(ride({ stepKm: 0.1 }));
    const withPoint = (km, ...back) => plan.toSpliced(101, 0, moved(plan[100], km, 90), ...back);
    expect(cleaned(withPoint(4.9)).kinds).toEqual([]);
    expect(kmAndKinds(withPoint(5.1))).toEqual([20, 'stray-points']);
    expect(kmAndKinds(withPoint(12, plan[100]))).toEqual([44]);
  });

  test('with no times count from 1 km among close points, and never among a few', () => {
    const plan = untimed(dense);
    const withPoint = (points, km) => points.toSpliced(9, 0, moved(points[8], km, 90));
    expect(cleaned(withPoint(plan, 0.95)).kinds).toEqual([]);
    expect(kmAndKinds(withPoint(plan, 1.05))).toEqual([5, 'stray-points']);
    expect(cleaned(withPoint(plan.slice(0, 18), 8)).kinds).toEqual([]);
  });

  test('are not a short ride before a fast train', () => {
    const arrived = onFrom(ride({ km: 2, stepKm: 0.25 }), { km: 50, stepKm: 50, kmh: 200 });
    expect(kmAndKinds(onFrom(arrived, { km: 20 }))).toEqual([22, 'transfer']);
  });

  test('are not the few fixes that a train gives as it rounds a bay', () => {
    const out = onFrom(ride(), { km: 20, stepKm: 20, kmh: 300 });
    const arrived = onFrom(out, { km: 20, stepKm: 20, kmh: 300, heading: 125 });
    expect(kmAndKinds(onFrom(arrived, { km: 10 }))).toEqual([30, 'transfer']);
  });

  test('with no times come first from 50 km away, or last from 150', () => {
    const plan = untimed(ride());
    const startingFrom = (km) => kmAndKinds([moved(plan[0], km, 180), ...plan]);
    const endingAt = (km) => kmAndKinds([...plan, moved(plan.at(-1), km)]);
    expect([startingFrom(49), startingFrom(51)]).toEqual([[69], [20, 'stray-points']]);
    expect([endingAt(149), endingAt(151)]).toEqual([[169], [20, 'stray-points']]);
  });
});

describe('transfers', () => {
  const between = (middle, eleM = 400) =>
    onFrom(onFrom(ride({ km: 15 }), middle), { km: 15, eleM });

  test.each([
    [2, 100],
    [10, 60],
    [60, 50],
  ])('a step of %d km is a gap over %d km/h', (km, kmh) => {
    expect(kmAndKinds(between({ km, stepKm: km, kmh: kmh - 1 }))).toEqual([30 + km]);
    expect(kmAndKinds(between({ km, stepKm: km, kmh: kmh + 1 }))).toEqual([30, 'transfer']);
  });

  test('the notice gives the distance in both units', () => {
    expect(cleaned(between({ km: 60, stepKm: 60, kmh: 72 })).notices[0].message).toContain(
      'Left out 60 km (37 mi)',
    );
  });

  test('a recorded stretch is a drive over 70 km/h for 5 km', () => {
    expect(kmAndKinds(between({ km: 10, kmh: 69 }))).toEqual([40]);
    expect(kmAndKinds(between({ km: 10, kmh: 72 }))).toEqual([30, 'transfer']);
    expect(kmAndKinds(between({ km: 3, kmh: 85 }))).toEqual([33]);
  });

  test('a train’s stations are part of it', () => {
    const kmh = (km) => (km % 10 > 4.5 && km % 10 < 5.5 ? 20 : 130);
    expect(kmAndKinds(between({ km: 40, kmh }))).toEqual([30, 'transfer']);
  });

  test('a fast descent is ridden, recorded or in one step, and with no heights too', () => {
    const descent = { km: 6, kmh: 85, eleM: (km) => 400 - 60 * km };
    expect(kmAndKinds(between(descent, 40))).toEqual([36]);
    expect(kmAndKinds(between({ ...descent, stepKm: 6 }, 40))).toEqual([36]);
    expect(kmAndKinds(between(descent).map((point) => ({ ...point, eleM: NaN })))).toEqual([36]);
  });

  test('a fast descent is ridden in a recording that has been reversed', () => {
    const points = between({ km: 6, kmh: 85, eleM: (km) => 400 - 60 * km }, 40);
    expect(kmAndKinds(points.toReversed())).toEqual([36]);
  });

  test('a walk across a platform between two trains goes with them', () => {
    const train = { km: 40, stepKm: 40, kmh: 90 };
    const changed = onFrom(onFrom(ride(), train), { km: 0.1, kmh: 4 });
    const { km, course } = cleaned(onFrom(onFrom(changed, train), { km: 10 }));
    expect([km, course.pieces.length]).toEqual([30, 2]);
  });

  test('a drive home with the recording left on is left out', () => {
    expect(kmAndKinds(onFrom(ride({ km: 8 }), { km: 200, kmh: 110 }))).toEqual([8, 'transfer']);
  });

  test('a route traced by motorbike is kept whole', () => {
    const kmh = (km) => 65 + 35 * Math.sin(km / 4);
    expect(kmAndKinds(ride({ km: 150, kmh }))).toEqual([150]);
    const oneFastRoad = (km) => (km < 20 ? 45 : km < 30 ? 62 : km < 40 ? 45 : 100);
    expect(kmAndKinds(ride({ km: 60, kmh: oneFastRoad }))).toEqual([60]);
  });

  test('a planner’s even times do not make its straights into jumps', () => {
    const points = [{ ...HOME, eleM: 400, time: 0 }];
    for (let n = 1; n <= 600; n++) {
      const km = n === 300 ? 3 : [0.01, 0.05, 0.02, 0.1][n % 4];
      points.push({ ...moved(points.at(-1), km), time: 8000 * n });
    }
    expect(cleaned(points).kinds).toEqual([]);
  });

  test('a recording cut into over 5,000 pieces is refused', () => {
    const hops = Array.from({ length: 5001 }, (_, n) =>
      ride({ from: moved(HOME, 1.7 * n, 90), km: 0.5, stepKm: 0.02, startAt: 73_000 * n }),
    );
    expect(() => cleaned(hops.flat())).toThrow('5,000 separate pieces');
  });
});
