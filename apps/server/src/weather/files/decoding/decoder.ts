import type { Slice } from '../runs/fields';
import { createFallTest } from '../runs/rain-windows';
import { buildRun, groupByRun, type Run } from '../runs/runs';
import type { StoredField } from '../store/layout';
import { readStoredFile, readWholeField, type StoredFile } from '../store/read-stored';
import { StoreFolder } from '../store/store-folder';
import { writeStoredFile } from '../store/write-stored';
import { Catalogue, type Fault, type Limits, type Source } from './catalogue';
import { byAge, codeOf, type FileVersion } from './list-files';
import { FileFailure, indexFile } from './weather-file';

export interface DecoderSettings extends Limits {
  dir: string;
  dataDir: string;
}

/** What the request thread is told. Only runs that changed are sent, one in each report. */
export type Report =
  | { kind: 'run'; run: Run<StoredField> }
  | { kind: 'runs'; keys: string[]; pendingIssues: number[] }
  | { kind: 'scanned'; faults: Fault[] };

/** Keeps the store in step with the weather folder. */
export class Decoder {
  private readonly catalogue: Catalogue;
  private readonly store: StoreFolder;
  private readonly falls = createFallTest(readWholeField);
  /** By the path of the copy. */
  private readonly served = new Map<string, StoredFile & { file: FileVersion }>();
  private reported = new Map<string, Slice<StoredField>[]>();

  constructor(
    private readonly settings: DecoderSettings,
    private readonly report: (report: Report) => void,
  ) {
    this.catalogue = new Catalogue(settings.dir, settings);
    this.store = new StoreFolder(settings.dataDir, settings.dir);
  }

  async scan(): Promise<void> {
    const storeFaults: Fault[] = [];
    const noteStoreFault = (error: unknown): void => {
      storeFaults.push({ path: this.store.dir, outcome: 'unstored', reason: codeOf(error) });
    };

    // Listed before the folder, so that another process's copy of a newer file never looks stale.
    const held = await this.store.list();
    const sources = await this.catalogue.scan();
    const wanted = new Map(sources.map((source) => [this.store.pathFor(source.file), source]));
    for (const [path, { bytes }] of this.served) {
      if (held.get(path) !== bytes) this.served.delete(path);
    }
    const pending: Source[] = [];
    for (const [path, source] of wanted) {
      if (!this.served.has(path) && !(await this.adopt(source))) pending.push(source);
    }

    const stale = [...held].filter(([path]) => !wanted.has(path));
    const retire = async (stillPending: readonly Source[]): Promise<void> => {
      for (const path of this.served.keys()) if (!wanted.has(path)) this.served.delete(path);
      await this.publish(stillPending);
      await this.store.remove(stale.map(([path]) => path));
    };
    // The copies of deleted files serve until their successors are ready, if both fit.
    const sizes = [...stale.map(([, bytes]) => bytes), ...sources.map(({ bytes }) => bytes)];
    const bothFit = sizes.reduce((sum, bytes) => sum + bytes, 0) <= this.settings.maxBytes;
    if (!bothFit) await retire(pending).catch(noteStoreFault);
    await this.decodeAll(pending).catch(noteStoreFault);
    await retire([]).catch(noteStoreFault);
    this.report({ kind: 'scanned', faults: [...this.catalogue.faults, ...storeFaults] });
  }

  /** Run by run, newest first. */
  private async decodeAll(pending: readonly Source[]): Promise<void> {
    for (const issue of issuesOf(pending)) {
      await this.publish(pending.filter(({ issuedAt }) => issuedAt <= issue));
      const files = pending.filter(({ issuedAt }) => issuedAt === issue);
      // In random order, processes that share the store seldom take the same file at once.
      while (files.length > 0) {
        const [source] = files.splice(Math.floor(Math.random() * files.length), 1);
        if (!(await this.adopt(source!))) await this.decode(source!);
      }
    }
  }

  private async decode(source: Source): Promise<void> {
    await this.store.makeWayFor(source.bytes);
    try {
      const { slices } = await indexFile(source.file);
      await writeStoredFile(this.store.pathFor(source.file), slices);
      await this.adopt(source);
    } catch (error) {
      if (!(error instanceof FileFailure)) throw error;
      this.catalogue.reject(error);
    }
  }

  /** Serves a file's copy, if the store has a sound one. */
  private async adopt({ file }: Source): Promise<boolean> {
    const path = this.store.pathFor(file);
    const stored = await readStoredFile(path).catch(() => null);
    if (stored) this.served.set(path, { ...stored, file });
    return stored !== null;
  }

  private async publish(pending: readonly Source[]): Promise<void> {
    const oldestFirst = [...this.served.values()].sort((a, b) => byAge(a.file, b.file));
    const reported = new Map<string, Slice<StoredField>[]>();
    for (const [origin, slices] of groupByRun(oldestFirst.flatMap((stored) => stored.slices))) {
      const before = this.reported.get(origin.key);
      if (before?.length !== slices.length || before.some((slice, at) => slice !== slices[at])) {
        this.report({ kind: 'run', run: await buildRun(origin, slices, this.falls) });
        this.reported.set(origin.key, slices);
      }
      reported.set(origin.key, slices);
    }
    this.reported = reported;
    this.report({ kind: 'runs', keys: [...reported.keys()], pendingIssues: issuesOf(pending) });
  }
}

const issuesOf = (sources: readonly Source[]): number[] => [
  ...new Set(sources.map(({ issuedAt }) => issuedAt)),
];
