import { expect, test } from 'vitest';
import { Figures, garmentName, showersInWords, wordAdvice } from '../src';
import { courseOf, hill, northbound, rideAdvice, START, without } from './support';

const metric = new Figures({ units: 'metric', clock24: true, utcOffsetMin: () => 0 });
const imperial = new Figures({ units: 'imperial', clock24: false, utcOffsetMin: () => 180 });

test('imperial units change every figure in the words', () => {
  const advice = rideAdvice({
    tempC: 2,
    windKmh: 40,
    windFromDeg: 90,
    precipProbPct: 60,
    precipMmH: 2.54,
    rider: { units: 'imperial' },
  });
  expect(advice.item('jacket').reason).toBe('Feels like 26 °F at 9:00 AM');
  expect(advice.item('rain-jacket').reason).toContain('0.1 in/h');
  expect(advice.caution('wind').message).toContain('25 mph');
  const words = [...advice.items.map((i) => i.reason), ...advice.cautions.map((c) => c.message)];
  expect(words.join()).not.toMatch(/°C|km|mm/);
});

test.each([
  ['metric', 'rain', 0.46, '0.46 mm/h'],
  ['metric', 'rain', 2.46, '2.46 mm/h'],
  ['metric', 'rain', 0.5, '0.5 mm/h'],
  ['metric', 'rain', 0.04, '0.04 mm/h'],
  ['metric', 'rain', 7.56, '7.56 mm/h'],
  ['metric', 'rain', 1.26, '1.3 mm/h'],
  ['metric', 'rain', 0, '0 mm/h'],
  ['imperial', 'rain', 0.1, '0.004 in/h'],
  ['imperial', 'rain', 0.46, '0.018 in/h'],
  ['metric', 'wind', 39.6, '39.6 km/h'],
  ['metric', 'wind', 40.4, '40 km/h'],
])('in %s, %s of %d reads "%s", hiding no threshold', (units, quantity, value, text) => {
  expect(new Figures({ units, clock24: true, utcOffsetMin: () => 0 }).of(quantity, value)).toBe(
    text,
  );
});

test.each([
  ['temperature', 10, '10 °C', '50 °F'],
  ['temperatureChange', 10, '10 °C', '18 °F'],
  ['speed', 100, '100 km/h', '62 mph'],
  ['distance', 100, '100 km', '62 mi'],
  ['height', 100, '100 m', '328 ft'],
  ['rain', 4, '4 mm/h', '0.16 in/h'],
])('a %s of %d is %s or %s, and converts back', (quantity, value, ...texts) => {
  expect([metric, imperial].map((figures) => figures.of(quantity, value))).toEqual(texts);
  expect(imperial.toMetric(quantity, imperial.fromMetric(quantity, value))).toBeCloseTo(value, 9);
});

test('places and times follow the units and the clock on show', () => {
  expect([metric.place(16), imperial.place(16)]).toEqual(['km 16', 'mile 10']);
  expect(
    [START, '2027-06-12T10:05:00Z', '2027-06-12T21:00:00Z'].map((at) => imperial.time(at)),
  ).toEqual(['12:00 PM', '1:05 PM', '12:00 AM']);
});

test('three showers are named, with the highest chance and the heaviest rate of them all', () => {
  const showers = [1, 2, 5, 2].map((precipMmH, index) => {
    const from = `2027-06-12T1${index}:00:00.000Z`;
    return { from, until: null, precipProbPct: 50 + precipMmH, heaviest: { at: from, precipMmH } };
  });
  expect(showersInWords(showers, metric)).toBe(
    'Rain from 10:00, and again from 11:00, from 12:00 and later: 55 % chance, up to 5 mm/h at 12:00',
  );
});

test('a drizzle before the rain is in the outlook, and not in the rain jacket’s reason', () => {
  const advice = rideAdvice({
    precipProbPct: (_, km) => (km < 7 || km > 37 ? 80 : 0),
    precipMmH: (_, km) => (km < 7 ? 0.1 : 1),
  });
  expect(advice.outlook.showers.map(({ light }) => light)).toEqual([true, false]);
  expect(advice.item('rain-jacket').reason).toBe('Rain from 10:36: 80 % chance, 1 mm/h');
});

const later = (hours) => (hours >= 3 ? 100 : 30);

test.each([
  ['Light rain from 09:00: 60 % chance', { precipProbPct: 60 }],
  ['A 30 % chance of snow around 09:00', { tempC: 0, precipProbPct: 30 }],
  [
    'A 30 % chance of heavy snow around 09:00, at 3 mm/h',
    { tempC: 0, precipProbPct: 30, precipMmH: 3 },
  ],
  [
    'Snow from 11:10, just after you finish: in case you run late',
    { tempC: 0, precipProbPct: later, precipMmH: 1 },
  ],
  ['Feels like 6 °C into the headwind at 09:00', { tempC: 10, windKmh: 15 }],
  ['Feels like 6 °C at 09:00', { tempC: 10, windKmh: 14.9 }],
  [
    'Feels like 6 °C going downhill at 09:00',
    { tempC: 10, elevationM: null, course: hill([0, 590], [5, 400]) },
  ],
  ['Mist or fog is likely from 09:00, so be seen', { humidityPct: 100 }],
  ['One more layer, for air of 5 °C', { tempC: 5, rider: without('base-layer') }],
])('a reason reads "%s"', (reason, ride) => {
  expect(rideAdvice(ride).items.map((item) => item.reason)).toContain(reason);
});

test.each([
  ['Snow is likely from 09:00.', { tempC: 0, precipProbPct: 80 }],
  ['Heavy snow of 8 mm/h', { tempC: 0, precipProbPct: 80, precipMmH: 8 }],
  ['Heavy rain of 8 mm/h', { precipProbPct: 80, precipMmH: 8 }],
  ['Wet for 2 hours in air down to 8 °C', { tempC: 8, precipProbPct: 80, precipMmH: 1 }],
  ['Strong wind of 45 km/h around 09:00.', { windKmh: 45, gustKmh: 45 }],
  ['This weather has no heights', { elevationM: null }],
  ['This route has no heights', { course: courseOf(northbound(9, () => NaN)) }],
])('a caution reads "%s"', (words, ride) => {
  expect(
    rideAdvice(ride)
      .cautions.map(({ message }) => message)
      .join(),
  ).toContain(words);
});

test('what a newer release wrote keeps its stored words', () => {
  const stored = {
    items: [
      {
        item: 'heated-vest',
        reason: 'Cold',
        cause: { kind: 'mist', at: START },
        remarks: [],
        note: 'Charge it',
      },
      { item: 'vest', reason: 'Hail', note: 'Zip it up' },
    ],
    changes: [],
    cautions: [{ kind: 'hail', message: 'Take cover' }],
  };
  expect(wordAdvice(stored, metric)).toEqual(stored);
  expect(garmentName('heated-vest')).toBe('heated vest');
});
