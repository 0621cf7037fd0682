import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { northboundGpx } from '../../apps/server/test/support/gpx';
import { BUILT, runServer } from '../../apps/server/test/support/server-process';
import { weatherFixture } from '../../apps/server/test/support/weather-fixture';
import { accountOn } from './account';
import { lineOf } from './line';

export const SHARED_GPX = fileURLToPath(new URL('../../../shared/gpx/', import.meta.url));
export const hasSharedGpx = existsSync(SHARED_GPX);

/** What a rider does, on one page. */
export function riderOn(page, url) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const tab = (name) => page.getByRole('tab', { name });
  // Other tabs stay drawn beneath the one in front.
  const inFront = page.locator(':visible:not([aria-hidden=true] *)');
  const text = (words) => page.getByText(words).and(inFront);
  const pick = async (file) => {
    const chooser = page.waitForEvent('filechooser');
    await button('Choose a GPX file').click();
    const isContent = file.startsWith('<');
    await (
      await chooser
    ).setFiles(
      isContent ? { name: 'ride.gpx', mimeType: 'text/xml', buffer: Buffer.from(file) } : file,
    );
  };
  return {
    button,
    tab,
    text,
    pick,
    radio: (name) => page.getByRole('radio', { name, exact: true }),
    checkbox: (name) => page.getByRole('checkbox', { name, exact: true }),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) {
        await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
      }
    },
    answer: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    back: () => button('Back').click(),
    /** To the account of `known`, or else a new one. */
    async signIn(known = undefined) {
      const email = known ?? `${randomUUID()}@example.com`;
      await page.goto(url);
      await this.fill({ 'E-mail': email, Password: 'a long password' });
      await button('Continue').click();
      if (!known) await this.answer('Create account');
      await expect(text('Your rides')).toBeVisible();
      return email;
    },
    /** From Home to Plan Ride, with a file's path or content. */
    async importRoute(file = northboundGpx(42)) {
      await button(/^Import (a )?GPX/).click();
      await pick(file);
      await expect(button('Forecast')).toBeVisible();
    },
    /** Signs in, forecasts a 42 km route and goes back to Home. */
    async rideOnce() {
      await this.signIn();
      await this.importRoute();
      await this.forecast();
      await this.back();
      await this.back();
    },
    async forecast() {
      await button('Forecast').click();
      await expect(text('At the start').first()).toBeVisible();
    },
  };
}

/** Each test has the built demo server to itself, with fixed weather that it can set. */
export const test = base.extend({
  /** With `test.use({ beginsAt })`, `server.setNow` moves the server's clock and the page's. */
  beginsAt: [undefined, { option: true }],
  server: async ({ beginsAt, page }, provide) => {
    const dir = mkdtempSync(join(tmpdir(), 'cwg-e2e-'));
    const { WEATHER_FIXTURE, setWeather } = weatherFixture(dir);
    const CLOCK_SHIFT_FILE = join(dir, 'clock-shift');
    const setNow = (time) => {
      writeFileSync(`${CLOCK_SHIFT_FILE}.next`, String(Date.parse(time) - Date.now()));
      renameSync(`${CLOCK_SHIFT_FILE}.next`, CLOCK_SHIFT_FILE);
      return page.clock.setSystemTime(time);
    };
    if (beginsAt) await setNow(beginsAt);
    const clock = beginsAt ? ['--import', new URL('shifted-clock.js', import.meta.url).href] : [];
    const settings = { PORT: '0', DATA_DIR: dir, WEATHER_FIXTURE, CLOCK_SHIFT_FILE };
    const server = runServer([...clock, ...BUILT, '--demo'], settings);
    const command = async (...words) => {
      const run = runServer([...BUILT, ...words], { DATA_DIR: dir });
      await run.exited;
      return run.output().match(/^\S+$/m)[0];
    };
    await provide({ url: await server.listening(), setWeather, setNow, command });
    await server.stop();
    rmSync(dir, { recursive: true });
  },
  account: async ({ page, server }, provide) => provide(await accountOn(page, server.url)),
  line: async ({ page }, provide) => {
    await provide(await lineOf(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  rider: async ({ page, server }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(riderOn(page, server.url));
    expect(errors).toEqual([]);
  },
});

export { expect };
