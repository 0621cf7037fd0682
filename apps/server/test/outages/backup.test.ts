import Sqlite from 'better-sqlite3';
import { execFile, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { missingFrom, startLoad } from '../support/load';
import { postgresBin } from '../support/postgres-cluster';
import { POSTGRES_URL } from '../support/scratch-store';
import { serverProcesses } from '../support/server-processes';

const MANUAL = readFileSync(new URL('../../../../docs/server.md', import.meta.url), 'utf8');
const DATABASE = POSTGRES_URL ? 'PostgreSQL' : 'SQLite';

/** Runs the manual's block of commands that opens with this comment. */
async function runDocumented(title, cwd, settings) {
  const commands = new RegExp(`^# ${title}\n[^\`]+`, 'm').exec(MANUAL)[0];
  const PATH = POSTGRES_URL
    ? `${await postgresBin()}${delimiter}${process.env.PATH}`
    : process.env.PATH;
  const options = { cwd, env: { PATH, ...settings }, timeout: 30_000 };
  await promisify(execFile)('sh', ['-ec', commands], options);
}

test.runIf(POSTGRES_URL || !spawnSync('sqlite3', ['-version']).error)(
  `the manual's backup of ${DATABASE} ends under load, and its restore brings everything back`,
  async () => {
    const start = await serverProcesses();
    const server = await start();
    if (!POSTGRES_URL) {
      // Copying this takes longer than the gap between two writes, each of which restarts `.backup`.
      new Sqlite(join(server.settings.DATA_DIR, 'cycling-weather-gear.sqlite'))
        .exec('create table ballast as select zeroblob(60e6)')
        .close();
    }
    const load = await startLoad(server);
    await load.makes(50);
    const before = [...load.made];
    await runDocumented(`Back up ${DATABASE}`, server.dir, server.settings);
    await load.makes(30);
    await load.stop();
    expect(load.refusals).toEqual([]);

    // A crash leaves SQLite's log behind, which must not be replayed over the backup.
    await server.stop('SIGKILL');
    await runDocumented(`Restore ${DATABASE}`, server.dir, server.settings);
    const restored = await start();
    const last = load.made.at(-1);
    expect(await missingFrom(restored.url, [...before, last])).toEqual([last.id]);
    expect((await restored.signIn()).user.plan).toBe('free');
  },
);
