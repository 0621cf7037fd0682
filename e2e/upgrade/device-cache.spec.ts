import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from '../support/app';

const { now, storage } = JSON.parse(
  String(brotliDecompressSync(readFileSync(new URL('0.1.0.json.br', import.meta.url)))),
);
const stored = (group) =>
  Object.entries(storage)
    .filter(([key]) => key.startsWith(`cwg:1:${group}`))
    .map(([, text]) => JSON.parse(text));

test('what 0.1.0 saved on a device opens whole, offline', async ({ rider, line, page, server }) => {
  const [forecasts, patterns, [routes]] = ['forecast:', 'pattern:', 'routes'].map(stored);
  expect([forecasts.length, patterns.length, routes.length]).toEqual([10, 5, 7]);
  line.cut();
  await page.clock.setSystemTime(now);
  await page.setViewportSize({ width: 390, height: 2400 });
  await page.addInitScript(`Object.assign(localStorage, ${JSON.stringify(storage)})`);
  await page.goto(server.url);

  await expect(rider.text('10 of 20 forecasts left')).toBeVisible();
  await expect(rider.text('Next ride')).toBeVisible();
  for (const { name, platform } of routes) {
    await expect(rider.button(new RegExp(`^${name} ${platform ? 'Strava' : 'GPX'}`))).toBeVisible();
  }
  await rider.button(/^Pass GPX/).click();
  await expect(rider.button(/for the climbs/)).toBeVisible();
  await rider.back();
  await rider.button('Connections').click();
  await expect(rider.text('Last synced')).toBeVisible();
  await rider.back();

  await rider.tab('Preferences').click();
  await expect(rider.radio('Run cold')).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Leg warmers' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Tights' })).not.toBeChecked();

  await rider.tab('History').click();
  const rows = rider.button(/Test weather/);
  await expect(rows).toHaveCount(forecasts.length);
  for (const [row, forecast] of forecasts.sort((a, b) => (a.id < b.id ? 1 : -1)).entries()) {
    await rows.nth(row).click();
    await expect(page).toHaveURL(new RegExp(forecast.id));
    const { items, cautions } = forecast.recommendation;
    for (const { item } of items) {
      await expect(rider.text(new RegExp(item.replaceAll('-', '.'), 'i')).first()).toBeVisible();
    }
    for (const { message } of cautions) {
      await expect(rider.text(message.slice(0, 15)).first()).toBeVisible();
    }
    await rider.tab('Weather').click();
    await expect(rider.text('Highest humidity')).toBeVisible();
    await rider.tab('Map').click();
    await rider.button('Next segment').click();
    await expect(rider.text(new RegExp(`of ${forecast.segments.length}$`))).toBeVisible();
    await rider.back();
  }

  await rider.tab('Patterns').click();
  await expect(rider.text('Most recommended')).toHaveCount(patterns.length);
  await expect(page.getByRole('heading', { name: 'Deleted' })).toBeVisible();
});
