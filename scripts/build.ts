import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { dependencies as nativeModules } from '../package.json';

const SOURCES = ['apps/server/src', 'apps/mobile/src', 'apps/mobile/assets', 'scripts'].concat(
  readdirSync('packages').map((name) => `packages/${name}/src`),
);
const MANIFESTS = ['package.json', 'pnpm-lock.yaml', 'apps/mobile/app.config.ts'];
const STAMP = 'dist/.sources';

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of [...SOURCES.flatMap(filesUnder), ...MANIFESTS]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildServer(): Promise<void> {
  await build({
    entryPoints: [
      { in: 'apps/server/src/main.ts', out: 'server' },
      { in: 'apps/server/src/fetch-gfs/main.ts', out: 'fetch-gfs' },
      ...filesUnder('apps/server/src')
        .filter((file) => file.endsWith('.worker.ts'))
        .map((file) => ({ in: file, out: basename(file, '.ts') })),
    ],
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: [...Object.keys(nativeModules), 'pg-native'],
    // Bundled CommonJS libraries still call require() for Node's own modules.
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
  });
}

function buildWeb(): void {
  const expo = createRequire(resolve('apps/mobile/package.json')).resolve('expo/bin/cli');
  const command = [expo, 'export', '--platform', 'web', '--output-dir', resolve('dist/web')];
  execFileSync(process.execPath, command, {
    cwd: 'apps/mobile',
    // Standard output stays clean for `npm pack`, whose callers read the file name from it.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '/app' },
  });
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

const sources = fingerprint();
const upToDate = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
if (!upToDate || !process.argv.includes('--if-needed')) {
  rmSync('dist', { recursive: true, force: true });
  await buildServer();
  buildWeb();
  writeFileSync(STAMP, sources);
}
