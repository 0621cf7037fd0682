import type { Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { STORE_FOLDER } from '../store/store-folder';

/** One version of a file: any write, replacement or change of rights gives a new stamp. */
export interface FileVersion {
  path: string;
  stamp: string;
  modifiedAt: number;
}

export interface Listing {
  /** Oldest first. */
  files: FileVersion[];
  /** The reason for each path that could not be listed. */
  unreadable: Map<string, string>;
  /** How many of the oldest files were left out, over the limit. */
  overLimit: number;
}

export const versionOf = (path: string, stats: Stats): FileVersion => ({
  path,
  stamp: [stats.ino, stats.size, stats.mtimeMs, stats.ctimeMs].join(),
  modifiedAt: stats.mtimeMs,
});

export const byAge = (a: FileVersion, b: FileVersion): number =>
  a.modifiedAt - b.modifiedAt || (a.path < b.path ? -1 : 1);

export const codeOf = (error: unknown): string =>
  (error as NodeJS.ErrnoException).code ?? String(error);

export const unreadableReason = (error: unknown): string => `cannot be read (${codeOf(error)})`;

/** Copying tools hide their unfinished files, and NOAA puts an .idx beside each file. */
const isCompanion = (name: string): boolean => name.startsWith('.') || name.endsWith('.idx');

export async function listFiles(root: string, maxFiles: number): Promise<Listing> {
  const listing: Listing = { files: [], unreadable: new Map(), overLimit: 0 };
  const seenFolders = new Set<string>();

  function keepNewest(): void {
    const { files } = listing;
    files.sort(byAge);
    listing.overLimit += files.splice(0, files.length - maxFiles).length;
  }

  async function visit(path: string): Promise<void> {
    try {
      const stats = await stat(path);
      if (stats.isFile()) {
        listing.files.push(versionOf(path, stats));
        if (listing.files.length >= 2 * maxFiles) keepNewest();
      }
      // Links are followed, so a folder can turn up inside itself.
      const identity = `${stats.dev}:${stats.ino}`;
      if (!stats.isDirectory() || seenFolders.has(identity)) return;
      seenFolders.add(identity);
      for (const name of await readdir(path)) {
        // DATA_DIR may lie inside the folder.
        if (!isCompanion(name) && name !== STORE_FOLDER) await visit(join(path, name));
      }
    } catch (error) {
      listing.unreadable.set(path, unreadableReason(error));
    }
  }

  await visit(root);
  keepNewest();
  return listing;
}
