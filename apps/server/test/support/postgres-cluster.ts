import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { POSTGRES_URL, queryOnce } from './scratch-store';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Where the suite's PostgreSQL keeps its programs. */
export async function postgresBin() {
  const bin = `select setting from pg_config where name = 'BINDIR'`;
  return (await queryOnce(POSTGRES_URL, bin))[0].setting;
}

/** A PostgreSQL server of the test's own, which it may stop and freeze. */
export async function postgresCluster() {
  const bin = await postgresBin();
  const dir = mkdtempSync(join(tmpdir(), 'cwg-postgres-'));
  const data = join(dir, 'data');
  // PostgreSQL does not run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid() === 0 && { uid: idOf('-u'), gid: idOf('-g') };
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program, ...words) =>
    promisify(execFile)(join(bin, program), ['-D', data, ...words], { cwd: dir, ...owner });

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1`;
  const control = (action, mode = 'fast') =>
    run('pg_ctl', action, '-w', '-m', mode, '-l', join(dir, 'log'), '-o', options);
  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await control('start');

  const frozen = [];
  const suspend = (pid) => process.kill(pid, 'SIGSTOP') && frozen.push(pid);
  const thaw = () => frozen.splice(0).forEach((pid) => process.kill(pid, 'SIGCONT'));
  return {
    url,
    control,
    thaw,
    /** Its connections stay open and answer nothing, as when its host hangs. */
    async freeze() {
      const client = new pg.Client(url);
      await client.connect();
      // With the postmaster stopped first, no backend comes or goes in between.
      suspend(parseInt(readFileSync(join(data, 'postmaster.pid'), 'utf8')));
      const { rows } = await client.query(`select pid from pg_stat_activity
        where backend_type = 'client backend' and pid != pg_backend_pid()`);
      await client.end();
      for (const { pid } of rows) suspend(pid);
    },
    async remove() {
      thaw();
      // It may be stopped already.
      await control('stop', 'immediate').catch(() => {});
      rmSync(dir, { recursive: true });
    },
  };
}
