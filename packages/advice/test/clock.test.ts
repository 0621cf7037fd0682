import { describe, expect, test } from 'vitest';
import { layOutRide } from '../src';
import { courseOf, hill, northbound, rideAdvice, through } from './support';

const PASS = hill([0, 400], [12, 1300], [24, 400]);
const kmh = ({ from, to, fromTime, toTime }) =>
  ((to.km - from.km) * 3_600_000) / (toTime - fromTime);

test('on a straight flat road the plan’s readings are the specification’s', () => {
  const [{ readings, samples, offTimetable }] = rideAdvice({
    km: 42,
    durationMin: 133,
    tempC: through([0, 3], [3, 17]),
    windKmh: through([0, 5], [3, 30]),
  }).read();
  const values = ({ motion: _, ...reading }) => reading;
  expect([readings.map(values), offTimetable]).toEqual([samples.map(values), false]);
});

describe('the length of the ride', () => {
  test('is the longer time when the default leaves out the climbs', () => {
    for (const durationMin of [undefined, 58]) {
      const advice = rideAdvice({ course: PASS, durationMin });
      expect(advice.ride.legs[0].durationMin).toBe(58);
      expect(advice.segments.at(-1).etaAt).toContain('09:58');
      expect(advice.finishAt).toContain('10:39');
      expect(advice.caution('longer-than-planned').message).toContain('10:39, not 09:58');
      expect(advice.outlook.offTimetable).toBe(true);
    }
  });

  test('is worth a caution from 5 minutes more', () => {
    const layout = layOutRide(hill([0, 400], [8.4, 400]));
    const kinds = (hillFactor) => rideAdvice({ layout: { ...layout, hillFactor } }).kinds;
    expect([kinds(24 / 20), kinds(25 / 20)]).toEqual([[], ['longer-than-planned']]);
  });

  test('is off the timetable past 15 minutes more', () => {
    const layout = layOutRide(hill([0, 400], [25, 400]));
    const isOff = (hillFactor) =>
      rideAdvice({ layout: { ...layout, hillFactor } }).outlook.offTimetable;
    expect([isOff(75 / 60), isOff(76 / 60)]).toEqual([false, true]);
  });

  test('is believed when the rider chose it', () => {
    const advice = rideAdvice({ course: PASS, durationMin: 59 });
    expect([advice.finishAt.slice(11, 19), advice.kinds]).toEqual(['09:59:00', []]);
  });

  test('takes in weather that the flat default would miss', () => {
    const course = hill([0, 400], [30, 2400], [60, 400]);
    const advice = rideAdvice({
      course,
      precipMmH: 4,
      precipProbPct: (hours) => (hours >= 4 ? 90 : 0),
    });
    expect(advice.core).not.toContain('rain-jacket');
    expect(advice.extras).toContain('rain-jacket');
  });
});

test('the pace follows the hills, at no more than 50 km/h', () => {
  for (const durationMin of [45, 90, 200]) {
    const speeds = rideAdvice({ course: PASS, durationMin }).ride.legs[0].clock.map(kmh);
    expect(Math.max(...speeds)).toBeLessThan(50.01);
    expect(speeds.at(-1) / speeds[0]).toBeGreaterThan(2);
  }
});

test('a climb is read at its own speed, and a descent at its top, at 50 km/h with no effort', () => {
  const advice = rideAdvice({ course: PASS, tempC: 7, elevationM: null, effort: 'hard' });
  const [climbing] = advice.read()[0].readings;
  expect(climbing.airSpeedKmh).toBeLessThan(12);
  const { feel } = advice.item('jacket').cause;
  expect(feel).toMatchObject({ airSpeedKmh: 50, effortBonusC: 0, effectiveC: 1.4 });
  expect(feel.km).toBeCloseTo(12, 0);
  expect([advice.outlook.descentC, rideAdvice().outlook.descentC]).toEqual([1.4, undefined]);
});

test('one summit has one time', () => {
  const { items, changes } = rideAdvice({
    course: hill([0, 400], [15, 1600], [30, 400]),
    tempC: 14,
  });
  const atTop = [...items.flatMap(({ cause }) => cause.feel ?? []), ...changes].filter(
    ({ km, ground }) => Math.abs(km - 15) < 0.05 && ground !== 'flat-pace',
  );
  expect(atTop.length).toBeGreaterThan(3);
  expect(new Set(atTop.map(({ at }) => at.slice(0, 16))).size).toBe(1);
});

test('rain that the clock meets at another time gives the segment’s time too', () => {
  const advice = rideAdvice({
    course: hill([0, 400], [20, 1700], [40, 400]),
    precipMmH: 1,
    precipProbPct: (_, km) => (Math.abs(km - 15) < 1 ? 60 : 0),
  });
  expect(advice.item('rain-jacket').reason).toMatch(
    /^Rain from 10:33 .* \(from 09:36 at your flat pace\)$/,
  );
});

test('the way back of a 5 km out-and-back counts', () => {
  const course = courseOf([...northbound(2.5), ...northbound(2.5).reverse()]);
  const advice = rideAdvice({ course, tempC: 13, windKmh: 30, windFromDeg: 180 });
  expect(advice.samples).toMatchObject([{ headwindKmh: -30, effectiveC: 16 }]);
  expect(advice.core).toEqual(['jersey', 'shorts']);
  expect(advice.extras).toEqual(expect.arrayContaining(['vest', 'arm-warmers']));
  expect(advice.item('vest').reason).toContain('into the headwind');
});
