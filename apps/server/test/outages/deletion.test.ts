import Sqlite from 'better-sqlite3';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { riderWithRoute } from '../support/rides';
import { POSTGRES_URL } from '../support/scratch-store';
import { serverProcesses } from '../support/server-processes';

/** Deletes accounts while this process reads the database, as a backup would. */
async function deletedUnderReader(count = 1) {
  const start = await serverProcesses();
  const server = await start();
  const { DATA_DIR } = server.settings;
  const staying = await riderWithRoute(server);
  const leaving = await Promise.all(Array.from({ length: count }, () => riderWithRoute(server)));
  const reader = new Sqlite(join(DATA_DIR, 'cycling-weather-gear.sqlite'), { readonly: true });
  onTestFinished(() => void reader.close());
  reader.exec('begin; select * from users');

  for (const rider of leaving) {
    expect((await rider.delete('/account')).status).toBe(204);
    expect((await staying.forecast()).status).toBe(201);
  }

  // Closing a file drops the process's locks on it, so another process has to look.
  const addresses = leaving.flatMap(({ login }) => ['-e', login.email]);
  const isOnDisk = () => spawnSync('grep', ['-rqF', ...addresses, DATA_DIR]).status === 0;
  expect(isOnDisk()).toBe(true);
  return { start, server, reader, isOnDisk };
}

describe.skipIf(POSTGRES_URL)('deleting an account while another process reads', () => {
  test('holds no one up, and is scrubbed once the reader has finished', async () => {
    // If each waited its five seconds for the reader, the test would run out of time.
    const { reader, isOnDisk } = await deletedUnderReader(15);
    reader.exec('commit');
    await expect.poll(isOnDisk, { timeout: 20_000 }).toBe(false);
  });

  test('is scrubbed at the next start, when the server stops first', async () => {
    const { start, server, reader, isOnDisk } = await deletedUnderReader();
    expect(await server.stop()).toBe(0);
    reader.exec('commit');
    expect(isOnDisk()).toBe(true);
    await start();
    expect(isOnDisk()).toBe(false);
  });
});
