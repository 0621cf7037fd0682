import { blockBytes } from '../store/layout';
import { listFiles, type FileVersion } from './list-files';
import { FileFailure, indexFile } from './weather-file';

export interface Limits {
  maxFiles: number;
  /** Bounds the store on disk. */
  maxBytes: number;
  /** Bounds the memory that the runs' indexes take. */
  maxFields: number;
}

export interface Fault {
  path: string;
  outcome: 'skipped' | 'partial' | 'unstored';
  reason: string;
}

/** A GRIB file that is worth decoding, and what that will cost. */
export interface Source {
  file: FileVersion;
  /** Of its newest run. */
  issuedAt: number;
  firstHour: number;
  bytes: number;
  fieldCount: number;
}

interface Entry {
  file: FileVersion;
  source?: Source;
  fault?: Fault;
  /** Set where the fault was not in the bytes, so that the next scan tries again. */
  retry?: boolean;
}

/** What a folder holds. Of each file it keeps only a summary, so old runs cost next to no memory. */
export class Catalogue {
  private entries = new Map<string, Entry>();
  private folderFaults: Fault[] = [];

  constructor(
    private readonly dir: string,
    private readonly limits: Limits,
  ) {}

  get faults(): Fault[] {
    const ofFiles = [...this.entries.values()].flatMap(({ fault }) => fault ?? []);
    return [...this.folderFaults, ...ofFiles];
  }

  /** The files to use: as many as the limits allow, from the newest run back. */
  async scan(): Promise<Source[]> {
    const { files, unreadable, overLimit } = await listFiles(this.dir, this.limits.maxFiles);
    const entries = new Map<string, Entry>();
    for (const file of files) {
      const known = this.entries.get(file.path);
      const isCurrent = known?.file.stamp === file.stamp && !known.retry;
      entries.set(file.path, isCurrent ? known : await examine(file));
    }
    this.entries = entries;

    const sources = [...entries.values()]
      .flatMap(({ source }) => source ?? [])
      .sort((a, b) => b.issuedAt - a.issuedAt || a.firstHour - b.firstHour);
    const kept = withinLimits(sources, this.limits);
    this.folderFaults = Array.from(unreadable, ([path, reason]) => ({
      path,
      outcome: 'skipped',
      reason,
    }));
    if (overLimit > 0 || kept.length < sources.length) {
      const reason = `only the newest ${kept.length} files are read; delete old runs`;
      this.folderFaults.push({ path: this.dir, outcome: 'partial', reason });
    }
    return kept;
  }

  /** Notes a fault that showed only when the file was decoded. */
  reject(failure: FileFailure): void {
    this.entries.set(failure.file.path, failedEntry(failure));
  }
}

async function examine(file: FileVersion): Promise<Entry> {
  try {
    const { slices, refusal } = await indexFile(file);
    const source = { file, issuedAt: -Infinity, firstHour: Infinity, bytes: 0, fieldCount: 0 };
    for (const slice of slices) {
      source.issuedAt = Math.max(source.issuedAt, slice.origin.issuedAt);
      source.firstHour = Math.min(source.firstHour, slice.fields[0]!.endHour);
      source.bytes += blockBytes(slice);
      source.fieldCount += slice.fields.length;
    }
    if (!refusal) return { file, source };
    return { file, source, fault: { path: file.path, outcome: 'partial', reason: refusal } };
  } catch (error) {
    if (error instanceof FileFailure) return failedEntry(error);
    throw error;
  }
}

function failedEntry({ file, message, isLasting }: FileFailure): Entry {
  const fault: Fault = { path: file.path, outcome: 'skipped', reason: message };
  return { file, fault, retry: !isLasting };
}

function withinLimits(sources: readonly Source[], limits: Limits): Source[] {
  let { maxBytes: bytesLeft, maxFields: fieldsLeft } = limits;
  return sources.filter(({ bytes, fieldCount }) => {
    if (bytes > bytesLeft || fieldCount > fieldsLeft) return false;
    bytesLeft -= bytes;
    fieldsLeft -= fieldCount;
    return true;
  });
}
