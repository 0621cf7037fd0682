import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

export const BUILT = [fromRoot('dist/server.mjs')];
export const FROM_SOURCE = ['--import', 'tsx', fromRoot('apps/server/src/main.ts')];

/** The server as its own process, with only the given settings. */
export function runServer(nodeArguments: string[], settings: Record<string, string>) {
  const env = { PATH: process.env.PATH, ...settings };
  const child = spawn(process.execPath, nodeArguments, { env, cwd: fromRoot('') });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    pid: child.pid!,
    exited,
    output: () => output,
    listening: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const url = /is at (\S+)\/app\//.exec(output)?.[1];
          if (url) resolve(url);
        });
        void exited.then(() => reject(new Error(`The server stopped: ${output}`)));
      }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
