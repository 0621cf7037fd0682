import { createHash } from 'node:crypto';
import { mkdir, readdir, rm, stat, statfs, utimes } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@cwg/contracts';
import type { FileVersion } from '../decoding/list-files';
import { LAYOUT_VERSION } from './layout';

export const STORE_FOLDER = 'decoded-weather';
export const UNFINISHED = '.part';

/** After this long without a write, the process that was at work there is taken to have ended. */
const ABANDONED_FILE_MS = 10 * MINUTE_MS;
const ABANDONED_FOLDER_MS = HOUR_MS;

/** Left free for the database and the log; on a small disk, a twentieth of it. */
const SPARE_BYTES = 250e6;

const digest = (...parts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);

/**
 * Where the decoded copies of one weather folder's files lie. A copy is named after the version of
 * its file and never changes, so server processes share the folder without locks.
 */
export class StoreFolder {
  readonly dir: string;

  constructor(dataDir: string, weatherDir: string) {
    this.dir = resolve(dataDir, STORE_FOLDER, digest(resolve(weatherDir)));
  }

  pathFor({ path, stamp }: FileVersion): string {
    return join(this.dir, digest(LAYOUT_VERSION, resolve(path), stamp));
  }

  /** The size of each finished copy, by path. */
  async list(): Promise<Map<string, number>> {
    const finished = (await contentsOf(this.dir)).filter(({ path }) => !path.endsWith(UNFINISHED));
    return new Map(finished.map(({ path, size }) => [path, size]));
  }

  /** Throws unless the disk has room for a copy, with some to spare. */
  async makeWayFor(bytes: number): Promise<void> {
    await mkdir(this.dir, { recursive: true });
    const { bavail, blocks, bsize } = await statfs(this.dir);
    if (bavail * bsize - bytes < Math.min(SPARE_BYTES, (blocks * bsize) / 20)) {
      throw Object.assign(new Error('The disk is nearly full.'), { code: 'ENOSPC' });
    }
  }

  /** Deletes some copies, and what ended processes and former weather folders have left. */
  async remove(paths: readonly string[]): Promise<void> {
    const now = new Date();
    // Tells servers with other weather folders that this one is in use. It may not exist yet.
    await utimes(this.dir, now, now).catch(() => {});
    const olderThan = async (dir: string, ms: number): Promise<string[]> =>
      (await contentsOf(dir))
        .filter(({ mtimeMs }) => now.getTime() - mtimeMs > ms)
        .map(({ path }) => path);
    const abandoned = [
      ...(await olderThan(this.dir, ABANDONED_FILE_MS)).filter((path) => path.endsWith(UNFINISHED)),
      ...(await olderThan(dirname(this.dir), ABANDONED_FOLDER_MS)),
    ];
    for (const path of [...paths, ...abandoned]) await rm(path, { recursive: true, force: true });
  }
}

/** Anything here may be deleted at any moment, so what cannot be listed counts as absent. */
async function contentsOf(dir: string): Promise<{ path: string; size: number; mtimeMs: number }[]> {
  const contents = [];
  for (const name of await readdir(dir).catch(() => [])) {
    const path = join(dir, name);
    const stats = await stat(path).catch(() => null);
    if (stats) contents.push({ path, size: stats.size, mtimeMs: stats.mtimeMs });
  }
  return contents;
}
