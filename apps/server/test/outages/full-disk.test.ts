import Sqlite from 'better-sqlite3';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, signIn } from '../support/client';
import { riderWithRoute } from '../support/rides';
import { POSTGRES_URL, scratchStore } from '../support/scratch-store';
import { FROM_SOURCE } from '../support/server-process';
import { serverProcesses } from '../support/server-processes';
import { weatherFixture } from '../support/weather-fixture';
import { RELEASED, releasedStore } from '../upgrade/released';

// A limit on file size stands in for the full disk: it needs no root, and fails the same writes.
const limitFiles = ({ pid }, bytes) => execFileSync('prlimit', [`-p${pid}`, `-f${bytes}:`]);
const CAN_FILL_DISK = process.platform === 'linux' && !POSTGRES_URL;

test.runIf(CAN_FILL_DISK)(
  'on a full disk that also holds the log, reads go on, and writes resume when there is room',
  async () => {
    const store = await scratchStore();
    const { WEATHER_FIXTURE } = weatherFixture(store.dir);
    const logPath = join(store.dir, 'log');
    const logFile = openSync(logPath, 'a');
    const child = spawn(process.execPath, FROM_SOURCE, {
      env: { ...store.settings, WEATHER_FIXTURE },
      stdio: ['ignore', logFile, logFile],
    });
    const exited = once(child, 'exit');
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await exited;
      await store.remove();
    });
    const logged = () => readFileSync(logPath, 'utf8');

    await expect.poll(logged, { timeout: 50_000 }).toContain('/app/');
    const url = /is at (\S+)\/app\//.exec(logged())[1];
    const startAt = new Date().toISOString();
    const rider = await riderWithRoute({ signIn: () => signIn(url), now: () => startAt });
    const { id } = (await rider.forecast()).body;
    // The session is now due to be renewed, which is a write on the way to every read.
    new Sqlite(join(store.settings.DATA_DIR, 'cycling-weather-gear.sqlite'))
      .exec(`update sessions set last_used_at = strftime('%FT%TZ', 'now', '-1 day')`)
      .close();

    limitFiles(child, 0);
    for (let round = 0; round < 20; round++) {
      const { status, body } = await rider.forecast();
      expect([status, body.error.code]).toEqual([503, 'unavailable']);
      for (const path of ['/health', '/me', `/routes/${rider.route.id}`, `/forecasts/${id}`]) {
        expect((await rider.get(path)).status).toBe(200);
      }
    }
    expect(logged()).not.toContain('database unavailable');

    limitFiles(child, 'unlimited');
    expect([(await rider.forecast()).status, await rider.remaining()]).toEqual([201, 18]);

    // Now the log has room, and the database's larger files have none.
    limitFiles(child, 16_384);
    await rider.forecast();
    expect(logged()).toContain('database unavailable');

    limitFiles(child, 0);
    child.kill('SIGTERM');
    expect(await exited).toEqual([0, null]);
  },
);

test.runIf(CAN_FILL_DISK)(
  'on a full disk, a route that is due a rebuild is still read',
  async () => {
    const server = await (await serverProcesses(await releasedStore()))();
    const { id, rider: owner } = RELEASED.routes.hilly;
    const rider = clientFor(server.url, RELEASED.riders[owner].token);
    limitFiles(server, 0);
    for (const path of ['/routes', `/routes/${id}`, `/routes/${id}/course`]) {
      expect((await rider.get(path)).status).toBe(200);
    }
    limitFiles(server, 'unlimited');
    expect((await rider.get(`/routes/${id}`)).body.timeZone).toMatch(/^Europe/);
  },
);
