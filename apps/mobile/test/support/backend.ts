import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { weatherFixture } from '../../../server/test/support/weather-fixture';

/**
 * The real demo server, behind a line that a test can cut. `line` says what happens to a call:
 * `up`, `down`, `lose-answer`, `broken` (a 502) or `silent`.
 */
export async function startBackend() {
  const dir = mkdtempSync(join(tmpdir(), 'cwg-app-'));
  const { WEATHER_FIXTURE, setWeather } = weatherFixture(dir);
  const server = spawn(process.execPath, ['--import', 'tsx', '../server/src/main.ts', '--demo'], {
    env: { PORT: '0', DATA_DIR: dir, WEATHER_FIXTURE },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const origin = await new Promise((resolve) =>
    createInterface(server.stdout).on(
      'line',
      (line) => line.includes(' is at ') && resolve(line.match(/http:[^ ]*\d/)[0]),
    ),
  );

  const backend = { dir, setWeather, line: (_path) => 'up' };
  const proxy = createServer((call, answer) => {
    answer.shouldKeepAlive = false;
    const fate = backend.line(call.url);
    if (fate === 'down') answer.destroy();
    else if (fate === 'broken') answer.writeHead(502).end('Bad gateway');
    else if (fate !== 'silent') {
      const onward = request(
        origin + call.url,
        { method: call.method, headers: call.headers },
        (reply) => {
          if (fate === 'lose-answer') answer.destroy();
          else
            reply.pipe(
              answer.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' }),
            );
        },
      );
      call.pipe(onward.on('error', () => answer.destroy()));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(backend, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    hangUp: () => proxy.closeAllConnections(),
    async stop() {
      proxy.close().closeAllConnections();
      server.kill();
      await once(server, 'close');
      rmSync(dir, { recursive: true });
    },
  });
}
