import { describe, expect, test } from 'vitest';
import { originCautions } from '../src';
import { heatIndexC } from '../src/readings/heat-index';
import { courseOf, hill, KM_PER_DEGREE, northbound, rideAdvice, START, through } from './support';

const RAIN = { precipProbPct: 80, precipMmH: 2 };
const frostUntil = (hour, tempC) => ({ km: 1, tempC: (hours) => (hours === hour ? 0 : tempC) });

test.each([
  ['wind', { windKmh: 40 }, { windKmh: 39.9 }],
  ['wind', { windKmh: 40, windFromDeg: 180 }, { windKmh: 39.9, gustKmh: 59.9 }],
  ['wind', { windKmh: 10, gustKmh: 60 }, { windKmh: 10 }],
  ['snow', { tempC: 1, precipProbPct: 40 }, { tempC: 1.1, ...RAIN }],
  ['snow', { tempC: -5, ...RAIN }, { tempC: -5, precipProbPct: 39, precipMmH: 2 }],
  ['ice', { tempC: 3 }, { tempC: 3.1 }],
  ['ice', frostUntil(-1, 5), frostUntil(-1, 5.1)],
  ['ice', frostUntil(-6, 5), frostUntil(-7, 5)],
  ['ice', frostUntil(-1, 4), { km: 1, tempC: (hours) => (hours === -1 ? 0.1 : 4) }],
  ['frostbite', { tempC: -16.4 }, { tempC: -16.3, rider: { comfortOffsetC: -3 } }],
  ['wet-cold', { tempC: 11.9, ...RAIN }, { tempC: 12, ...RAIN }],
  ['wet-cold', { tempC: 8, ...RAIN, durationMin: 60 }, { tempC: 8, ...RAIN, durationMin: 59 }],
  ['wet-cold', { tempC: 8, ...RAIN, precipMmH: 0.5 }, { tempC: 8, ...RAIN, precipMmH: 0.49 }],
  [
    'wet-cold',
    { tempC: 8, ...RAIN, precipProbPct: (_, km) => (km < 27 ? 80 : 0) },
    { tempC: 8, ...RAIN, precipProbPct: (_, km) => (km < 22 ? 80 : 0) },
  ],
  ['heavy-rain', { precipProbPct: 40, precipMmH: 7.6 }, { precipProbPct: 40, precipMmH: 7.59 }],
  ['heavy-rain', { precipProbPct: 40, precipMmH: 20 }, { precipProbPct: 39, precipMmH: 20 }],
  ['heat', { tempC: 32, humidityPct: 10 }, { tempC: 31.9, humidityPct: 10 }],
  [
    'heat',
    { tempC: 32, humidityPct: 10, effort: 'easy' },
    { tempC: 31.9, humidityPct: 10, effort: 'easy' },
  ],
  [
    'heat',
    { tempC: 26.8, humidityPct: 100, effort: 'hard' },
    { tempC: 25.9, humidityPct: 100, effort: 'hard' },
  ],
  ['heat', { tempC: 32, humidityPct: null }, { tempC: 31.9, humidityPct: null }],
  ['heat', { tempC: 29, humidityPct: 67 }, { tempC: 29, humidityPct: 65 }],
  [
    'heat',
    { tempC: 30, humidityPct: 10, effort: 'hard' },
    { tempC: 29.9, humidityPct: 10, effort: 'hard' },
  ],
  ['crosswind', { windKmh: 30, windFromDeg: 90 }, { windKmh: 29.9, windFromDeg: 270 }],
  ['crosswind', { windKmh: 39, windFromDeg: 51 }, { windKmh: 39, windFromDeg: 49 }],
  ['crosswind', { windKmh: 39.9, windFromDeg: 90 }, { windKmh: 40, windFromDeg: 90 }],
  ['no-heights', { elevationM: null }, { elevationM: 0 }],
  ['no-heights', { course: courseOf(northbound(9, () => NaN)) }, {}],
])('%s at %j and not at %j', (kind, past, short) => {
  expect(rideAdvice(past).kinds).toContain(kind);
  expect(rideAdvice(short).kinds).not.toContain(kind);
});

test.each([
  [{ windKmh: 60 }, true],
  [{ windKmh: 59.9, gustKmh: 79.9 }, undefined],
  [{ windKmh: 30, gustKmh: 80 }, true],
])('a wind of %j advises against riding: %s', (wind, againstRiding) => {
  const caution = rideAdvice(wind).caution('wind');
  expect(caution.againstRiding).toBe(againstRiding);
  expect(caution.message.startsWith('Do not ride')).toBe(!!againstRiding);
});

test('the most dangerous comes first', () => {
  const { kinds } = rideAdvice({
    tempC: -15,
    windKmh: 45,
    precipProbPct: 90,
    precipMmH: 8,
    elevationM: null,
    rider: { ownedItems: [] },
  });
  expect(kinds).toEqual([
    'wind',
    'snow',
    'ice',
    'frostbite',
    'wet-cold',
    'heavy-rain',
    'no-heights',
    'missing-item',
  ]);
});

test('a danger on the ride home comes before a lesser one on the ride out', () => {
  const { kinds } = rideAdvice({
    course: hill([0, 400], [10, 800]),
    backAt: '2027-06-12T15:00:00.000Z',
    tempC: through([2, 20], [5, 33]),
    windKmh: through([2, 35], [5, 45]),
    windFromDeg: 90,
    precipProbPct: through([2, 80], [5, 0]),
    precipMmH: 8,
  });
  expect(kinds).toEqual(['wind', 'heavy-rain', 'heat', 'crosswind', 'longer-than-planned']);
});

test('a gale on one part of the ride is enough, and is the wind that is named', () => {
  const advice = rideAdvice({
    windKmh: (_, km) => (km < 2 ? 58 : 20),
    gustKmh: (_, km) => (km > 48 ? 80 : 58),
  });
  expect(advice.caution('wind').message).toMatch(
    /^Do not ride: the wind is 20 km\/h, gusting to 80 km\/h, around 11:00/,
  );
});

test('a crosswind and a headwind are taken against the road’s own bearing', () => {
  const course = courseOf([
    [0, 0, 400],
    [0.1, 0.1, 400],
  ]);
  const from = (windFromDeg) => rideAdvice({ course, windKmh: 35, windFromDeg });
  expect([from(45).kinds, from(135).kinds]).toEqual([[], ['crosswind']]);
  expect(from(45).start.headwindKmh).toBe(35);
});

test('a crosswind counts on any part of a segment that turns back', () => {
  const corners = [
    [0, 0],
    [0, 2],
    [1, 2],
    [1, 0],
  ];
  const course = courseOf(corners.map(([x, y]) => [y / KM_PER_DEGREE, 8 + x / KM_PER_DEGREE, 400]));
  expect(rideAdvice({ course, windKmh: 35 }).kinds).toEqual(['crosswind']);
});

describe('ice', () => {
  const rainAt = (hour) => ({ precipProbPct: 80, precipMmH: (hours) => Number(hours === hour) });
  const message = (ride) => rideAdvice({ km: 1, ...ride }).caution('ice').message;

  test('says for how long', () => {
    const thaw = { km: 50, tempC: (hours) => 2 + 2 * Math.max(0, hours) };
    expect(message(thaw)).toMatch(/^Ice is possible until 09:36\./);
  });

  test('follows a frost at the start’s own height', () => {
    const high = (eleM) =>
      rideAdvice({ course: hill([0, eleM], [1, eleM]), tempC: (hours) => (hours < 0 ? 1 : 5) });
    expect([high(400).kinds, high(600).kinds]).toEqual([[], ['ice']]);
  });

  test('is stronger after rain in the past 12 hours, and strongest once that has frozen', () => {
    expect(message({ tempC: 2, ...rainAt(-12) })).toMatch(/^Ice is likely on wet roads/);
    expect(message({ tempC: 2, ...rainAt(-13) })).toMatch(/^Ice is possible/);
    expect(message({ tempC: 2, start: '2027-06-12T09:30:00.000Z', ...rainAt(-12.5) })).toMatch(
      /^Ice is possible all the way/,
    );
    for (const lesser of [{ tempC: 2, ...rainAt(-1) }, { tempC: -5 }]) {
      const { againstRiding, message: words } = rideAdvice(lesser).caution('ice');
      expect([againstRiding, words.includes('Do not ride')]).toEqual([undefined, false]);
    }
    const frozen = rideAdvice({ ...frostUntil(-1, 3.5), ...rainAt(-7) }).caution('ice');
    expect(frozen).toMatchObject({
      againstRiding: true,
      message: expect.stringMatching(/^Black ice/),
    });
  });
});

test('a descent between two segment ends is read too', () => {
  const course = hill([0, 400], [7.5, 1000], [15, 400]);
  const summit = rideAdvice({ course, tempC: 6.7 });
  expect(Math.min(...summit.samples.map(({ tempC }) => tempC))).toBeGreaterThan(3);
  expect(summit.kinds).toContain('ice');
  const fast = rideAdvice({ course, tempC: -14.5, elevationM: null });
  expect(Math.min(...fast.samples.map(({ feelsLikeC }) => feelsLikeC))).toBeGreaterThan(-27);
  expect(fast.kinds).toContain('frostbite');
});

test.each([
  [80, 40, 80],
  [84, 70, 90],
  [86, 90, 105],
  [86, 88, 104],
  [88, 100, 121],
  [90, 50, 95],
  [90, 70, 106],
  [92, 70, 112],
  [96, 65, 121],
  [100, 40, 109],
  [104, 55, 137],
  [110, 40, 136],
])('the National Weather Service’s chart: %d °F at %d %% is %d °F', (air, humidity, index) => {
  expect(Math.abs(heatIndexC((air - 32) / 1.8, humidity) * 1.8 + 32 - index)).toBeLessThan(1);
});

// The chart leaves these out. They are worked from the formulas that the service gives for them.
test.each([
  ['mild air', 70, 50, 69.05],
  ['very dry air', 100, 5, 92.5],
  ['very humid air', 80, 100, 89.29],
])('the heat index in %s', (_, air, humidity, index) => {
  expect(heatIndexC((air - 32) / 1.8, humidity) * 1.8 + 32).toBeCloseTo(index, 1);
});

test('heat stroke is named from 39.4 °C', () => {
  const message = (tempC) => rideAdvice({ tempC, humidityPct: null }).caution('heat').message;
  expect(message(39.3)).toBe('It reaches 39 °C at 09:00. Take extra water and ease off.');
  expect(message(39.4)).toContain('Heat stroke');
});

test('humid heat says so, and speaks of water', () => {
  const { message } = rideAdvice({ tempC: 31, humidityPct: 85 }).caution('heat');
  expect(message).toMatch(/^It reaches 31 °C at 09:00, like 43 °C with the humidity\. .* water/);
});

test('a model run over 24 hours old', () => {
  const dayLater = Date.parse(START) + 24 * 3_600_000;
  const origin = { source: 'files', issuedAt: START };
  expect(originCautions(origin, dayLater)).toEqual([]);
  expect(originCautions({ source: 'sample' }, dayLater)).toEqual([]);
  expect(originCautions(origin, dayLater + 1)).toMatchObject([{ cause: { ageHours: 24 } }]);
});
