import { hasSamples, readExpected, samplePath } from '@cwg/grib/testing';
import { describe, expect, test } from 'vitest';
import { openFolder } from './folder-harness';

const expected = readExpected();

/** Runs a check for each of ecCodes' values of a field, with every sample in the one folder. */
async function forEachValue(name, code, check) {
  const { referenceTime, nodes, values } = expected[name];
  const { forecast } = await openFolder(samplePath(''), { start: Date.parse(referenceTime) });
  const fields = values.filter((field) => field.code === code);
  expect(fields.length).toBeGreaterThan(2);
  for (const field of fields) {
    for (const [index, { lat, lon }] of nodes.entries()) {
      const place = { lat, lon: lon > 180 ? lon - 360 : lon };
      await check((first, last) => forecast(first, last, place), field, field.atNodes[index]);
    }
  }
}

const total = ({ hours }) => hours.reduce((sum, hour) => sum + hour.precipMmH, 0);
const GFS = ['gfs-adriatic-2026013012.grib2', 'gfs-biscay-2025112906.grib2'];
const ECMWF = 'ecmwf-brittany-2026022712.grib2';

describe.skipIf(!hasSamples)('real files', () => {
  test.each([...GFS, ECMWF])("%s gives ecCodes' temperatures", (name) =>
    forEachValue(name, '0/0/0', async (forecast, { endHour }, kelvin) => {
      const { hours } = await forecast(endHour, endHour);
      expect(hours[0].tempC).toBeCloseTo(kelvin - 273.15, 3);
      expect(hours[0].humidityPct).toBeNull();
    }),
  );

  test.each(GFS)('the rain of %s adds up to its running totals', (name) =>
    forEachValue(name, '0/1/8', async (forecast, { endHour }, mm) => {
      // Each rounding dip in the totals counts as a dry hour, and adds a little.
      const excess = total(await forecast(0, endHour - 1)) - mm;
      expect(excess).toBeGreaterThan(-0.001);
      expect(excess).toBeLessThan(0.1);
    }),
  );

  test('ECMWF rain with the same header is read as amounts per step', () =>
    forEachValue(ECMWF, '0/1/8', async (forecast, { startHour, endHour }, mm) => {
      if (startHour > 0) expect(total(await forecast(startHour, endHour - 1))).toBeCloseTo(mm, 3);
    }));

  test('the GFS sample with every input gives every output', async () => {
    const start = Date.parse('2011-10-08T00:00:00Z');
    const { forecast } = await openFolder(samplePath(''), { start });
    const { each, elevationM, hours } = await forecast(72, 72, { lat: -35, lon: 150 });
    expect([each('tempC'), each('humidityPct')]).toEqual([[17.25], [38.2]]);
    expect(elevationM).toBeCloseTo(508.49, 2);
    expect(hours[0].uvIndex).toBeGreaterThan(1);
  });
});
