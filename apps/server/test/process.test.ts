import { existsSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { version } from '../../../package.json';
import { clientFor } from './support/client';
import { northboundGpx } from './support/gpx';
import { riderWithRoute } from './support/rides';
import { POSTGRES_URL } from './support/scratch-store';
import { FROM_SOURCE, runServer } from './support/server-process';
import { serverProcesses } from './support/server-processes';

describe('the command', () => {
  const run = async (words, settings = {}) => {
    const command = runServer([...FROM_SOURCE, ...words], settings);
    return [await command.exited, command.output()];
  };

  test('prints its version and help', async () => {
    expect(await run(['--version'])).toEqual([0, `${version}\n`]);
    expect(await run(['--help'])).toEqual([0, expect.stringContaining('--demo')]);
    expect(await run(['--dmeo'])).toEqual([1, expect.stringMatching(/^Unknown option '--dmeo'/)]);
  });

  test('stops at bad settings and names each', async () => {
    const settings = {
      PORT: '70000',
      WEATHER_DIR: 'nowhere',
      DATABASE_URL: 'mysql://x',
      BILLING: 'free',
    };
    const [code, output] = await run([], settings);
    expect([code, output.match(/^\w+/gm).sort()]).toEqual([1, Object.keys(settings).sort()]);
    expect(await run([], { DATA_DIR: 'package.json/data' })).toEqual([
      1,
      expect.stringContaining('DATA_DIR'),
    ]);
  });

  test('prints a reset code beside a running server, or says why not', async () => {
    const server = await (await serverProcesses())();
    const { login } = await server.signIn({ email: 'ada@example.com' });
    const [status, output] = await run(['reset-code', 'Ada@Example.com'], server.settings);
    const code = /^(\w{4}-){3}\w{4}$/m.exec(output)[0];
    const reset = { ...login, code, password: 'another password' };
    expect([status, (await server.post('/auth/reset', reset)).status]).toEqual([0, 200]);

    expect(await run(['reset-code', 'bob@example.com'], server.settings)).toEqual([
      1,
      expect.stringContaining('No account'),
    ]);
    const DATA_DIR = `${server.settings.DATA_DIR}-mistyped`;
    expect(await run(['reset-code', login.email], { DATA_DIR })).toEqual([
      1,
      expect.stringContaining('DATA_DIR'),
    ]);
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('finishes an upload that is under way before it shuts down', async () => {
    const server = await (await serverProcesses())();
    const { token } = await server.signIn();
    const headers = { authorization: `Bearer ${token}`, expect: '100-continue' };
    const upload = request(`${server.url}/routes`, { method: 'POST', headers });
    await new Promise((resolve) => upload.once('continue', resolve));
    const stopped = server.stop();
    await expect
      .poll(
        () =>
          fetch(`${server.url}/health`).then(
            () => 'open',
            () => 'closed',
          ),
        { timeout: 7000 },
      )
      .toBe('closed');
    const response = await new Promise((resolve) =>
      upload.once('response', resolve).end(northboundGpx(5)),
    );
    expect([response.resume().statusCode, await stopped]).toEqual([201, 0]);
  });
});

test('kill -9 under load loses nothing that was acknowledged, and leaves the quota right', async () => {
  const start = await serverProcesses();
  const first = await start();
  const riders = await Promise.all(Array.from({ length: 8 }, () => riderWithRoute(first)));
  let acknowledged = 0;
  const work = async (rider) => {
    const ids = [];
    for (let call = 0; call < 40; call++) {
      const answer = await (
        call % 2 ? rider.forecast() : rider.post('/routes', northboundGpx(30))
      ).catch(() => null);
      if (!answer) break;
      ids.push(answer.body.id);
      if (++acknowledged === 120) void first.stop('SIGKILL');
    }
    return ids;
  };
  const idsByRider = await Promise.all(riders.map(work));
  expect(acknowledged).toBeLessThan(8 * 40);

  const { url } = await start();
  for (const [index, { token }] of riders.entries()) {
    const rider = clientFor(url, token);
    const { forecasts } = (await rider.get('/forecasts?limit=100')).body;
    const { routes } = (await rider.get('/routes')).body;
    expect([...forecasts, ...routes].map(({ id }) => id)).toEqual(
      expect.arrayContaining(idsByRider[index]),
    );
    expect((await rider.get('/me')).body.quota.remaining).toBe(20 - forecasts.length);
    expect((await rider.get(`/routes/${routes[0].id}`)).body.points).toHaveLength(101);
  }
});

test.runIf(POSTGRES_URL)(
  'two processes on one database keep the quota and the trial exact',
  async () => {
    const start = await serverProcesses();
    const servers = await Promise.all([start(), start()]);
    const rider = await riderWithRoute(servers[0]);
    const onBoth = async (count, path, body) => {
      const call = (_, n) => clientFor(servers[n % 2].url, rider.token).post(path, body);
      const answers = await Promise.all(Array.from({ length: count }, call));
      return answers.map(({ status }) => status).sort();
    };
    const ride = {
      routeId: rider.route.id,
      startAt: servers[0].now(),
      effort: 'easy',
      direction: 'forward',
    };
    expect(await onBoth(40, '/forecasts', ride)).toEqual([
      ...Array(20).fill(201),
      ...Array(20).fill(402),
    ]);
    expect(await onBoth(6, '/trial')).toEqual([200, ...Array(5).fill(409)]);
  },
);

test('oversized, deeply nested and entity-laden uploads are refused within a 96 MB heap', async () => {
  const server = await (await serverProcesses())(['--max-old-space-size=96']);
  const rider = await server.signIn();
  /** Sends `opening` and then `filler` for `megabytes`, and stops at the server's answer. */
  const pour = (opening, filler, megabytes = 60, headers = {}) =>
    new Promise((resolve, reject) => {
      const block = Buffer.from(filler.repeat(2 ** 20 / filler.length));
      const body = Readable.from([opening, ...Array(megabytes).fill(block)]);
      const upload = request(`${server.url}/routes`, {
        method: 'POST',
        agent: new Agent({ keepAlive: true }),
        headers: { authorization: `Bearer ${rider.token}`, ...headers },
      });
      upload.on('error', reject).on('response', async (response) => {
        body.unpipe(upload);
        const { error } = JSON.parse(Buffer.concat(await response.toArray()));
        upload.destroy();
        resolve(`${response.statusCode} ${error.message}`);
      });
      body.pipe(upload);
    });

  expect(await pour('<gpx>', ' ', 1, { 'content-length': 100 * 2 ** 20 + 1 })).toMatch(
    /^413 .*100 MB/,
  );
  expect(await pour('<gpx>', `<wpt>${' '.repeat(1013)}</wpt>`, 101)).toMatch(/^413 .*100 MB/);
  expect(await pour('<gpx><trk>', '<trkpt lat="1" lon="1"/>')).toMatch(/^413 .*million points/);
  expect(await pour('<gpx>', '<a>')).toMatch(/^422 .*nested/);
  expect(await pour('<!DOCTYPE gpx [', '<!ENTITY a "&b;&b;&b;">')).toMatch(/^422 .*entities/);
  for (const opening of ['<gpx><!--', '<gpx a="', '<gpx><name>', '']) {
    expect(await pour(opening, ' ')).toMatch(/^422 .*over 2 MB/);
  }
  expect((await rider.post('/routes', northboundGpx(5))).status).toBe(201);
});
