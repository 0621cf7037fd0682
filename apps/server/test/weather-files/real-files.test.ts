import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hasSamples, readExpected, samplePath } from '@cwg/grib/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { asking, openFolder } from './folder-harness';

const expected = readExpected();

const dataDir = mkdtempSync(join(tmpdir(), 'cwg-samples-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

let samples;
async function openSamples(name) {
  samples ??= await openFolder(samplePath(''), { dataDir });
  return asking(samples.source, Date.parse(expected[name].referenceTime));
}

/** Runs a check for each of ecCodes' values of a field, with every sample in the one folder. */
async function forEachValue(name, code, check) {
  const { nodes, values } = expected[name];
  const { forecast } = await openSamples(name);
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
      const { hours } = await forecast(0, endHour - 1);
      // From hour 120 a step lasts three hours, and its mean rate stands at the middle one.
      const hoursOf = (hour) => (hour < 120 ? 1 : hour % 3 === 1 ? 3 : 0);
      const fallen = hours.reduce((sum, { precipMmH }, hour) => sum + precipMmH * hoursOf(hour), 0);
      // Each rounding dip in the totals counts as a dry hour, and adds a little.
      expect(fallen - mm).toBeGreaterThan(-0.001);
      expect(fallen - mm).toBeLessThan(0.1);
    }),
  );

  // In m/s, from ecCodes: grib_get -w shortName=gust -l <lat>,<lon>,1
  test.each([
    [GFS[0], { lat: 43.5, lon: 16.5 }, { 0: 1.4031, 51: 4.2, 92: 9.8, 120: 17.8125 }],
    [GFS[1], { lat: 48, lon: -1.75 }, { 0: 13.175, 36: 1.075, 64: 17.6, 156: 20.7125 }],
  ])("%s gives ecCodes' gusts", async (name, place, gusts) => {
    const { forecast } = await openSamples(name);
    for (const [hour, ms] of Object.entries(gusts)) {
      const { hours } = await forecast(Number(hour), Number(hour), place);
      expect(hours[0].gustKmh).toBeCloseTo(ms * 3.6, 2);
    }
  });

  test.each(GFS)('each hour of %s has the rain that falls in it', async (name) => {
    const { nodes, values } = expected[name];
    const { forecast } = await openSamples(name);
    const totals = values.filter(({ code }) => code === '0/1/8');
    const hourly = totals.flatMap((later) => {
      const earlier = totals.find(({ endHour }) => endHour === later.endHour - 1);
      const amounts = earlier ? later.atNodes.map((mm, node) => mm - earlier.atNodes[node]) : [];
      return amounts.map((mm, node) => ({ mm, hour: earlier.endHour, place: nodes[node] }));
    });
    expect(hourly.some(({ mm }) => mm > 0.05)).toBe(true);
    for (const { mm, hour, place } of hourly) {
      expect(total(await forecast(hour, hour, place))).toBeCloseTo(Math.max(mm, 0), 2);
    }
  });

  test('ECMWF rain with the same header is read as amounts per step', async () => {
    const amounts = [];
    await forEachValue(ECMWF, '0/1/8', async (forecast, { startHour, endHour }, mm) => {
      // Only a 3-hour step has an hour at its middle.
      if (startHour === 0 || endHour - startHour !== 3) return;
      expect(total(await forecast(startHour + 1, startHour + 1))).toBeCloseTo(mm / 3, 3);
      amounts.push(mm);
    });
    expect(Math.max(...amounts)).toBeGreaterThan(0.05);
  });

  test('the GFS sample with every input gives every output', async () => {
    const { forecast } = await openSamples('gfs-global-2p5-2011100800-f072.grib2');
    const { each, elevationM, hours } = await forecast(72, 72, { lat: -35, lon: 150 });
    expect([each('tempC'), each('humidityPct')]).toEqual([[17.25], [38.2]]);
    // The store holds the globe's heights in steps of 16 cm.
    expect(Math.abs(elevationM - 508.49)).toBeLessThanOrEqual(0.08);
    expect(hours[0].uvIndex).toBeGreaterThan(1);
  });
});
