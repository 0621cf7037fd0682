import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeMessage } from '@cwg/grib/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  at,
  GRID,
  HOME,
  ISSUED,
  openFolder,
  openRun,
  run,
  steadyRain,
  tempFolder,
} from './folder-harness';
import { bucketStart, FIELD_IDS, hoursFrom, valuesOn, writeRun } from './generated-run';

/** A run, and beside it a file of further fields. */
function openWithFields(changes, fields) {
  const dir = tempFolder();
  writeRun(dir, run(changes));
  const messages = fields.map(({ value, ...field }) =>
    encodeMessage({
      referenceTime: ISSUED,
      grid: GRID,
      values: valuesOn(GRID, value, 0),
      ...field,
    }),
  );
  writeFileSync(join(dir, 'more'), Buffer.concat(messages));
  return openFolder(dir);
}

describe('in space', () => {
  const slope = (lat, lon) => 273.15 + 2 * (lat - 45) + 4 * (lon - 5);

  test.each([
    ['south to north', GRID],
    ['north to south', { ...GRID, firstLat: 50, latStep: -0.25 }],
  ])('a slope is met exactly, edges included, with rows from %s', async (_, grid) => {
    const { forecast } = await openRun({ grid, temperature: slope });
    const between = (min, max) =>
      fc.oneof(fc.double({ min, max, noNaN: true }), fc.constantFrom(min, min + 1, min + 4, max));
    await fc.assert(
      fc.asyncProperty(between(45, 50), between(5, 10), async (lat, lon) => {
        const { hours } = await forecast(1, 1, { lat, lon });
        expect(hours[0].tempC).toBeCloseTo(slope(lat, lon) - 273.15, 3);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each([
    [50.001, 8],
    [44.999, 8],
    [47, 4.999],
    [47, 10.001],
  ])('a ride that touches %f, %f is off the grid', async (lat, lon) => {
    const { forecast } = await openRun();
    await expect(forecast(1, 2, HOME, { lat, lon })).rejects.toThrow('outside the area');
  });

  test('a crop across the zero meridian takes western longitudes', async () => {
    const temperature = (_, lon) => 273.15 + lon - 358;
    const { forecast } = await openRun({ grid: { ...GRID, firstLon: 358 }, temperature });
    expect((await forecast(1, 1, { lat: 47, lon: -0.1 })).each('tempC')).toEqual([1.9]);
    expect((await forecast(1, 1, { lat: 47, lon: 2.6 })).each('tempC')).toEqual([4.6]);
  });

  test('a global grid wraps round and reaches the poles', async () => {
    const grid = { columns: 36, rows: 19, firstLat: 90, firstLon: 0, latStep: -10, lonStep: 10 };
    const temperature = (_, lon) => 273.15 + lon / 10;
    const { forecast } = await openRun({ grid, temperature });
    for (const lat of [90, 3, -90]) {
      const { each } = await forecast(1, 1, { lat, lon: -5 });
      expect([each('tempC'), each('precipProbPct')]).toEqual([[17.5], [0]]);
    }
    expect((await forecast(1, 1, { lat: 0, lon: -180 })).each('tempC')).toEqual([18]);
  });

  test('a ride of many places gets the weather of each, wherever it lies on a wide grid', async () => {
    const grid = { columns: 150, rows: 76, firstLat: 90, firstLon: 0, latStep: -2.4, lonStep: 2.4 };
    const east = (lon) => Math.abs(((lon + 360) % 360) - 180) / 12;
    const temperature = (lat, lon, hour) => 273.15 + lat / 12 + east(lon) + hour;
    const { source } = await openRun({ grid, hours: [0, 1, 2], temperature, humidity: 50 });
    const place = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(place, { minLength: 1, maxLength: 20 }), async (places) => {
        const weather = await source.forRide({ places, from: at(1), to: at(1) });
        for (const { lat, lon } of places) {
          const { hours } = await weather.getHourlyPointForecast(lat, lon, at(1), at(1));
          expect(hours[0].tempC).toBeCloseTo(lat / 12 + east(lon) + 1, 2);
        }
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  test('values of more than 16 bits keep their range', async () => {
    const { forecast } = await openRun({ hours: [0, 1], terrain: (lat) => (lat - 45) * 1700.01 });
    for (const lat of [45, 47.25, 50]) {
      const { elevationM } = await forecast(0, 0, { lat, lon: 8 });
      expect(Math.abs(elevationM - (lat - 45) * 1700.01)).toBeLessThan(0.1);
    }
  });

  test('a missing node is never read as 0', async () => {
    const temperature = (lat, lon) => (lat === 47 && lon === 8 ? NaN : 283.15);
    const { forecast } = await openRun({ temperature, format: { bitmap: 'own' } });
    expect((await forecast(1, 1, { lat: 47.1, lon: 8.1 })).each('tempC')).toEqual([10]);
    await expect(forecast(1, 1)).rejects.toThrow('gap');
  });

  test('terrain in one step serves every hour', async () => {
    const terrain = { ...FIELD_IDS.terrain, start: 0, value: (lat) => (lat - 45) * 400 };
    const { forecast } = await openWithFields({}, [terrain]);
    expect((await forecast(7, 8, { lat: 47.1, lon: 8 })).elevationM).toBeCloseTo(840, 2);
  });
});

describe('in time', () => {
  test('longer steps are filled in hour by hour', async () => {
    const hours = [...hoursFrom(0, 6), 9, 12, 18, 24];
    const { forecast } = await openRun({ hours, temperature: (_, __, hour) => 273.15 + hour });
    const result = await forecast(5, 24);
    expect(result.each('tempC')).toEqual(hoursFrom(5, 24));
    expect(result.hours.map(({ time }) => time)).toEqual(hoursFrom(5, 24).map(at));
  });

  test('a place gets only the hours that it asks for', async () => {
    const { source } = await openRun();
    const weather = await source.forRide({ places: [HOME], from: at(2), to: at(8) });
    const { hours } = await weather.getHourlyPointForecast(47, 8, at(3.5), at(5.5));
    expect(hours.map(({ time }) => time)).toEqual([at(4), at(5)]);
    expect(weather.origin).toEqual({ source: 'files', issuedAt: '2026-06-21T00:00:00.000Z' });
    await expect(weather.getHourlyPointForecast(48, 8, at(4), at(5))).rejects.toThrow(RangeError);
  });
});

describe('wind', () => {
  test.each([
    [0, -5, 0],
    [-5, 0, 90],
    [0, 5, 180],
    [5, 0, 270],
  ])('u %i and v %i come from %i°', async (windU, windV, degrees) => {
    const { each } = await (await openRun({ windU, windV })).forecast(1, 1);
    expect([each('windKmh'), each('windFromDeg')]).toEqual([[18], [degrees]]);
  });

  test('gusts are filled in between steps and nodes', async () => {
    const gust = (lat, _, hour) => 10 + 4 * (lat - 47) + hour;
    const { forecast } = await openRun({ hours: [0, 3, 6], gust });
    const { each } = await forecast(0, 2, { lat: 47.125, lon: 8 });
    expect(each('gustKmh')).toEqual([37.8, 41.4, 45]);
  });

  test('a run without gusts leaves them unknown', async () => {
    expect((await (await openRun()).forecast(1, 1)).hours[0].gustKmh).toBeUndefined();
  });

  test('it turns through north as a vector', async () => {
    const windU = (_, __, hour) => 3 - hour;
    const { forecast } = await openRun({ hours: [0, 6, 12], windU, windV: -3 });
    const { each } = await forecast(0, 6);
    expect([0, 3, 6].map((hour) => each('windFromDeg')[hour])).toEqual([315, 0, 45]);
    expect(each('windKmh')[3]).toBe(10.8);
  });
});

describe('rain', () => {
  const RATES = [1, 0, 2, 0.5, 0, 3, 4, 0, 0, 1.5, 0, 2];
  const fallen = (from, to) => RATES.slice(from, to).reduce((sum, mm) => sum + mm, 0);
  const rainBucket = (_, __, hour) => fallen(bucketStart(hour), hour);
  const rainTotal = (_, __, hour) => fallen(0, hour);

  test.each([
    ['buckets', { rainBucket }],
    ['totals', { rainBucket: undefined, rainTotal }],
    ['buckets and totals together', { rainBucket, rainTotal }],
  ])('%s give the amount of each hour, from hour 0', async (_, changes) => {
    const { forecast } = await openRun(changes);
    const { each, rainIsAtHalfPast } = await forecast(0, 11);
    expect([each('precipMmH'), rainIsAtHalfPast]).toEqual([RATES, true]);
  });

  test("a long step's rain holds for its middle, and the last step keeps its rate", async () => {
    // 1 mm/h at 02:30, then 5 at 04:30, 2 at 07:30 and 8 at 10:30.
    const totals = { 1: 1, 2: 2, 3: 3, 6: 18, 9: 24, 12: 48 };
    const { forecast } = await openRun({
      hours: [0, 1, 2, 3, 6, 9, 12],
      rainBucket: undefined,
      rainTotal: (_, __, hour) => totals[hour],
    });
    expect((await forecast(2, 12)).each('precipMmH')).toEqual([1, 3, 5, 4, 3, 2, 4, 6, 8, 8, 8]);
  });

  test("a long step's rain does not lean across a hole", async () => {
    const rainBucket = (lat, lon, hour) => steadyRain(hour > 6 ? 9 : 1)(lat, lon, hour);
    const { forecast } = await openRun({ hours: [0, 3, 6, 18, 21, 24], rainBucket });
    expect((await forecast(3, 5)).each('precipMmH')).toEqual([1, 1, 1]);
  });

  test('a bucket that falls by rounding gives no negative rain', async () => {
    const { forecast } = await openRun({ rainBucket: (_, __, hour) => (hour === 2 ? 0.95 : 1) });
    expect((await forecast(1, 1)).each('precipMmH')).toEqual([0]);
  });

  test.each([
    [
      [1, 3, 2.95, 4],
      [1, 2, 0, 1.05],
    ],
    [
      [1, 3, 2.9, 4],
      [1, 3, 2.9, 4],
    ],
  ])('without a statistic, %j is read as %j', async (amounts, rates) => {
    const window = { length: 1, statistic: 255 };
    const fields = amounts.map((value, start) => ({
      ...FIELD_IDS.rainTotal,
      start,
      window,
      value,
    }));
    const { forecast } = await openWithFields({ rainBucket: undefined }, fields);
    expect((await forecast(0, 3)).each('precipMmH')).toEqual(rates);
  });

  test.each([
    [0.19, 0],
    [0.2, 100],
  ])('%f mm/h everywhere is a chance of %i percent', async (mmH, chance) => {
    const { forecast } = await openRun({ rainBucket: steadyRain(mmH) });
    expect((await forecast(0, 12)).each('precipProbPct')).toEqual(Array(13).fill(chance));
  });

  test('one wet hour spreads its chance over the hours beside it', async () => {
    const { forecast } = await openRun({ rainBucket: (_, __, h) => (h > 3 && h <= 6 ? 2 : 0) });
    expect((await forecast(1, 5)).each('precipProbPct')).toEqual([0, 33.33, 33.33, 33.33, 0]);
  });

  test('rain reaches 50 km at first and 100 km after a week', async () => {
    const north = (lat, lon, hour) => (lat >= 49.25 ? steadyRain(1)(lat, lon, hour) : 0);
    const { forecast } = await openRun({ hours: hoursFrom(0, 174, 6), rainBucket: north });
    const chance = async (hour, lat) =>
      (await forecast(hour, hour, { lat, lon: 8 })).hours[0].precipProbPct;
    expect(await chance(3, 49)).toBeCloseTo(100 / 3);
    expect(await chance(3, 48.75)).toBe(0);
    expect(await chance(168, 48.5)).toBeGreaterThan(0);
    expect(await chance(168, 48.25)).toBe(0);
  });

  test('the chance looks across the edge of a global grid', async () => {
    const grid = { ...GRID, columns: 1440, rows: 5, firstLat: 46.5, firstLon: 0 };
    const west = (lat, lon, hour) => (lon > 180 ? steadyRain(1)(lat, lon, hour) : 0);
    const { forecast } = await openRun({ grid, hours: [0, 1, 2], rainBucket: west });
    const { each } = await forecast(1, 1, { lat: 47, lon: 0 });
    expect([each('precipMmH'), each('precipProbPct')]).toEqual([[0], [40]]);
  });
});

describe('humidity', () => {
  test.each([
    [undefined, null],
    [64, 64],
    [100.2, 100],
  ])('%s in the files is %s', async (humidity, expected) => {
    const { hours, elevationM } = await (await openRun({ humidity })).forecast(1, 1);
    expect([hours[0].humidityPct, elevationM]).toEqual([expected, undefined]);
  });
});

describe('UV', () => {
  // At 12:00 UTC on midsummer's day the sun stands 65.7° high over HOME.
  const CLEAR_NOON = 12.5 * Math.sin((65.7 * Math.PI) / 180) ** 2.42;
  const noonFactor = async ({ forecast }) => (await forecast(12, 12)).hours[0].uvIndex / CLEAR_NOON;

  test.each([
    [{}, 1],
    [{ cloud: 19 }, 1],
    [{ cloud: 20 }, 0.89],
    [{ cloud: 69 }, 0.89],
    [{ cloud: 70 }, 0.73],
    [{ cloud: 89 }, 0.73],
    [{ cloud: 90 }, 0.31],
    [{ terrain: 2000 }, 1.12],
    [{ ozone: 400 }, 0.702],
  ])('%j scales the clear sky by %f', async (changes, factor) => {
    expect(await noonFactor(await openRun(changes))).toBeCloseTo(factor, 2);
  });

  test('there is none at night', async () => {
    expect((await (await openRun()).forecast(0, 2)).each('uvIndex')).toEqual([0, 0, 0]);
  });

  test('averaged cloud is taken out of its bucket, and gives way to instant cloud', async () => {
    const mean = (length, value) => ({
      ...FIELD_IDS.cloud,
      start: 6,
      window: { length, statistic: 0 },
      value,
    });
    const clearThenOvercast = [mean(3, 0), mean(6, 50)];
    expect(await noonFactor(await openWithFields({}, clearThenOvercast))).toBeCloseTo(0.31, 2);
    expect(await noonFactor(await openWithFields({ cloud: 0 }, clearThenOvercast))).toBeCloseTo(
      1,
      2,
    );
  });

  test('of both kinds of cloud in one file the instant is used, whichever comes first', async () => {
    const instant = { ...FIELD_IDS.cloud, start: 12, value: 0 };
    const mean = { ...instant, start: 11, window: { length: 1, statistic: 0 }, value: 100 };
    for (const fields of [
      [instant, mean],
      [mean, instant],
    ]) {
      expect(await noonFactor(await openWithFields({}, fields))).toBeCloseTo(1, 2);
    }
  });
});

test('the same code at another level is not used', async () => {
  const decoys = [
    [1, 0],
    [103, 80],
    [100, 2],
  ].map((level) => ({ code: [0, 0], level, start: 1, value: 300 }));
  const { forecast } = await openWithFields({}, decoys);
  expect((await forecast(1, 1)).each('tempC')).toEqual([10]);
});
