// Records what the 0.1.0 web build leaves on a device. With a built checkout of that version:
//   npx tsx e2e/upgrade/record.ts <that checkout>/dist/server.mjs
import { chromium } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { gpxOf, northbound } from '../../apps/server/test/support/gpx';
import { runServer } from '../../apps/server/test/support/server-process';
import { weatherFixture } from '../../apps/server/test/support/weather-fixture';
import { chromiumOptions, PHONE } from '../support/browser';

const pass = (km) => 400 + 60 * Math.min(km, Math.abs(30 - km), 15) * Number(km < 30);
const ROUTES = {
  Flat: northbound(42),
  Pass: northbound(60, 600, pass),
  Long: northbound(320, 1000),
  'No heights': northbound(8).map(([lat, lon]) => [lat, lon]),
  Deleted: northbound(20),
};

const tomorrowAt = (hour) => new Date(new Date().setUTCHours(24 + hour, 0, 0, 0)).toISOString();
const from = (hour, weather) => ({ from: tomorrowAt(hour), to: tomorrowAt(48), ...weather });
const RIDES = [
  { route: 'Flat', weather: {} },
  { route: 'Flat', weather: { tempC: 2, windKmh: 20 }, effort: 'easy' },
  { route: 'Flat', weather: { tempC: -18, windKmh: 40 } },
  {
    route: 'Flat',
    weather: { tempC: 9, overrides: [from(10, { precipProbPct: 60, precipMmH: 1.2 })] },
  },
  { route: 'Flat', weather: { precipProbPct: 30, humidityPct: null }, joinKm: 20 },
  { route: 'Pass', weather: { tempC: 13, elevationM: 400 }, effort: 'hard' },
  {
    route: 'Pass',
    weather: { tempC: 5, overrides: [from(11, { tempC: 20 })] },
    direction: 'reverse',
  },
  { route: 'Long', weather: { tempC: 34, uvIndex: 9, windKmh: 45, windFromDeg: 90 } },
  { route: 'No heights', weather: { tempC: 7 }, hour: 22 },
  {
    route: 'Deleted',
    weather: { tempC: 4 },
    ownedItems: ['jersey', 'shorts', 'vest', 'leg-warmers'],
  },
];

const dir = mkdtempSync(join(tmpdir(), 'cwg-record-'));
const { WEATHER_FIXTURE, setWeather } = weatherFixture(dir);
const server = runServer([process.argv[2], '--demo'], {
  PORT: '0',
  DATA_DIR: dir,
  WEATHER_FIXTURE,
});
const url = await server.listening();
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage(PHONE);
const button = (name) => page.getByRole('button', { name }).click();

await page.goto(url);
await page.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
await page.getByLabel('Password').fill('a long password');
await button('Continue');
await button('Connect a platform');
await button('Connect Strava');
await button('Allow');
await page.getByText('Last synced').waitFor();

const headers = { authorization: `Bearer ${await page.evaluate('localStorage["cwg.token"]')}` };
const call = (method, path, data = undefined) =>
  page.request.fetch(url + path, { method, headers, data, failOnStatusCode: true });
const routeIds = {};
for (const [name, points] of Object.entries(ROUTES)) {
  routeIds[name] = (await (await call('POST', '/routes', gpxOf(points, name))).json()).id;
}
for (const { route, weather, hour = 9, ownedItems, ...ride } of RIDES) {
  setWeather(weather);
  if (ownedItems) await call('PATCH', '/preferences', { ownedItems, comfortOffsetC: -3 });
  const usual = { effort: 'moderate', direction: 'forward', startAt: tomorrowAt(hour) };
  await call('POST', '/forecasts', { ...usual, routeId: routeIds[route], ...ride });
}
await call('DELETE', `/routes/${routeIds.Deleted}`);

await page.setViewportSize({ width: 390, height: 3000 });
await page.goto(`${url}/app/history`);
await page.getByRole('tab', { name: 'Patterns' }).click();
await page
  .getByText('Most recommended')
  .nth(Object.keys(ROUTES).length - 1)
  .waitFor();
await page.getByRole('tab', { name: 'Home' }).click();
await page.getByRole('button', { name: /^Long/ }).waitFor();

const recorded = { now: Date.now(), storage: await page.evaluate('({ ...localStorage })') };
writeFileSync(
  new URL('0.1.0.json.br', import.meta.url),
  brotliCompressSync(JSON.stringify(recorded)),
);
await browser.close();
await server.stop();
rmSync(dir, { recursive: true });
