import Sqlite from 'better-sqlite3';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../support/client';
import { riderWithRoute } from '../support/rides';
import { POSTGRES_URL, scratchStore } from '../support/scratch-store';
import { FROM_SOURCE } from '../support/server-process';
import { weatherFixture } from '../support/weather-fixture';

// A limit on file size stands in for the full disk: it needs no root, and fails the same writes.
test.runIf(process.platform === 'linux' && !POSTGRES_URL)(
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
    const limitFilesTo = (bytes) => execFileSync('prlimit', [`-p${child.pid}`, `-f${bytes}:`]);

    await expect.poll(logged, { timeout: 50_000 }).toContain('/app/');
    const url = /is at (\S+)\/app\//.exec(logged())[1];
    const startAt = new Date().toISOString();
    const rider = await riderWithRoute({ signIn: () => signIn(url), now: () => startAt });
    const { id } = (await rider.forecast()).body;
    // The session is now due to be renewed, which is a write on the way to every read.
    new Sqlite(join(store.settings.DATA_DIR, 'cycling-weather-gear.sqlite'))
      .exec(`update sessions set last_used_at = strftime('%FT%TZ', 'now', '-1 day')`)
      .close();

    limitFilesTo(0);
    for (let round = 0; round < 20; round++) {
      const { status, body } = await rider.forecast();
      expect([status, body.error.code]).toEqual([503, 'unavailable']);
      for (const path of ['/health', '/me', `/routes/${rider.route.id}`, `/forecasts/${id}`]) {
        expect((await rider.get(path)).status).toBe(200);
      }
    }
    expect(logged()).not.toContain('database unavailable');

    limitFilesTo('unlimited');
    expect([(await rider.forecast()).status, await rider.remaining()]).toEqual([201, 18]);

    // Now the log has room, and the database's larger files have none.
    limitFilesTo(16_384);
    await rider.forecast();
    expect(logged()).toContain('database unavailable');

    limitFilesTo(0);
    child.kill('SIGTERM');
    expect(await exited).toEqual([0, null]);
  },
);
