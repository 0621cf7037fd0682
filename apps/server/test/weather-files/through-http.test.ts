import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, instantOf } from '@cwg/contracts';
import { hasSamples, readExpected, samplePath } from '@cwg/grib/testing';
import { describe, expect, test } from 'vitest';
import { gpxOf, northboundGpx } from '../support/gpx';
import { importRoute, riderWithRoute } from '../support/rides';
import { testServer } from '../support/test-server';
import { ISSUED, run, tempFolder } from './folder-harness';
import { writeRun } from './generated-run';

const expected = readExpected();

function folderWith(name) {
  const dir = tempFolder();
  symlinkSync(samplePath(name), join(dir, name));
  return dir;
}

/** A rider whose 20 km route starts on one of the nodes that ecCodes gave values for. */
async function riderAt(name, node) {
  const { referenceTime, nodes, values } = expected[name];
  const server = await testServer({
    settings: { WEATHER_DIR: folderWith(name) },
    now: referenceTime,
  });
  const { lat, lon } = nodes[node];
  const points = Array.from({ length: 21 }, (_, km) => [
    lat + km * 0.009,
    lon > 180 ? lon - 360 : lon,
  ]);
  const rider = await riderWithRoute(server, {}, gpxOf(points));
  const at = (hour) => new Date(Date.parse(referenceTime) + hour * HOUR_MS).toISOString();

  async function forecastAt(hour) {
    const { status, body } = await rider.forecast({ startAt: at(hour) });
    expect(status, JSON.stringify(body)).toBe(201);
    return body;
  }
  const valuesOf = (code) =>
    values
      .filter((field) => field.code === code && field.endHour < 120)
      .map(({ endHour, atNodes }) => ({ hour: endHour, value: atNodes[node] }));
  return { server, rider, at, forecastAt, valuesOf };
}

const RIDES = [
  ['gfs-biscay-2025112906.grib2', 0],
  ['gfs-adriatic-2026013012.grib2', 2],
];

describe.skipIf(!hasSamples).each(RIDES)('a ride inside %s', (name, node) => {
  test("gets advice from ecCodes' temperature, with humidity unknown", async () => {
    const { at, forecastAt, valuesOf } = await riderAt(name, node);
    const temperatures = valuesOf('0/0/0');
    expect(temperatures.length).toBeGreaterThan(2);
    for (const { hour, value } of temperatures) {
      const { start, samples, weather, recommendation } = await forecastAt(hour);
      expect(Math.abs(start.tempC - (value - 273.15))).toBeLessThanOrEqual(0.1);
      expect(new Set(samples.map(({ humidityPct }) => humidityPct))).toEqual(new Set([null]));
      expect(weather).toEqual({ source: 'files', issuedAt: at(0) });
      expect(recommendation.items.length).toBeGreaterThan(1);
    }
  });

  test("gets rain that adds up to the file's total", async () => {
    const { rider, forecastAt, valuesOf } = await riderAt(name, node);
    await rider.post('/trial');
    const total = valuesOf('0/1/8').at(-1);
    expect(total.value).toBeGreaterThan(1);
    let sum = 0;
    for (let hour = 0; hour < total.hour; hour++)
      sum += (await forecastAt(hour + 0.5)).start.precipMmH;
    // Each hour is rounded, and a rounding dip in the totals counts as a dry hour.
    expect(Math.abs(sum / total.value - 1)).toBeLessThan(0.02);
  });

  test('gets a caution once the run is over 24 hours old', async () => {
    const { server, at, forecastAt } = await riderAt(name, node);
    const cautionsAt = async (hour) => {
      server.setNow(at(hour));
      return (await forecastAt(30)).recommendation.cautions.map(({ kind }) => kind);
    };
    expect(await cautionsAt(24)).not.toContain('old-forecast');
    expect(await cautionsAt(24.1)).toContain('old-forecast');
  });
});

test('a ride that the weather does not cover is told why, and spends nothing', async () => {
  const WEATHER_DIR = tempFolder();
  writeRun(WEATHER_DIR, run());
  const hour = (number) => instantOf(ISSUED + number * HOUR_MS);
  const rider = await riderWithRoute(await testServer({ settings: { WEATHER_DIR }, now: hour(0) }));
  const offGrid = await importRoute(rider, northboundGpx(340));
  const pastTheEnd = 'past the end of the forecast (2026-06-21 12:00 UTC)';
  for (const [plan, message] of [
    [{ routeId: offGrid.id, durationMin: 600 }, 'outside the area'],
    [{ startAt: hour(10), durationMin: 121 }, pastTheEnd],
    [{ stops: [{ km: 20, minutes: 601 }], durationMin: 120 }, pastTheEnd],
    [{ returnAt: hour(10.5) }, pastTheEnd],
  ]) {
    const { status, body } = await rider.forecast(plan);
    expect([status, body.error?.message]).toEqual([503, expect.stringContaining(message)]);
  }
  const { forecasts } = (await rider.get('/forecasts')).body;
  expect([forecasts, await rider.remaining()]).toEqual([[], 20]);

  for (const justInside of [
    { startAt: hour(10), durationMin: 120 },
    { stops: [{ km: 20, minutes: 600 }], durationMin: 120 },
    { returnAt: hour(10.25) },
  ]) {
    expect((await rider.forecast(justInside)).status).toBe(201);
  }
});
