import { LRUCache } from 'lru-cache';
import { listFiles, type FileVersion } from './list-files';
import { createQueue } from './queue';
import { mergeRuns, runKeyOf, runsOf, type Run } from './runs';
import { FileFailure, indexFile, MAX_FIELDS_PER_FILE, type WeatherField } from './weather-file';

/** About five weeks of GFS at one file a step. */
const MAX_FILES = 20_000;

export interface Problem {
  reason: string;
  /** False where the rest of the file or folder is still in use. */
  isSkipped: boolean;
}

interface Entry {
  file: FileVersion;
  runs: Run[];
  problem?: Problem;
  /** Set where the fault was not in the bytes, so that the next scan tries again. */
  retry?: boolean;
}

/**
 * What a folder holds. Of each file it keeps only a summary, and of the files in use the places of
 * their fields, so that old runs cost next to no memory.
 */
export class Catalogue {
  /** A run stays the same object for as long as its files do not change. */
  runs: readonly Run[] = [];
  problems: ReadonlyMap<string, Problem> = new Map();

  private entries = new Map<string, Entry>();
  private folderProblems = new Map<string, Problem>();
  private readonly indexes = new LRUCache<FileVersion, WeatherField[]>({
    maxSize: MAX_FIELDS_PER_FILE,
    sizeCalculation: (fields) => fields.length || 1,
  });
  private readonly inTurn = createQueue();
  private isClosed = false;

  constructor(
    private readonly dir: string,
    /** Called once when a path goes wrong, and not again until it has been right. */
    private readonly onProblem: (path: string, problem: Problem) => void = () => {},
    private readonly maxFiles = MAX_FILES,
  ) {}

  scan(): Promise<void> {
    return this.inTurn(async () => {
      const { files, unreadable, overLimit } = await listFiles(this.dir, this.maxFiles);
      const entries = new Map<string, Entry>();
      let hasChanged = files.length !== this.entries.size;
      for (const file of files) {
        if (this.isClosed) return;
        const known = this.entries.get(file.path);
        const isCurrent = known?.file.stamp === file.stamp && !known.retry;
        entries.set(file.path, isCurrent ? known : await this.examine(file));
        hasChanged ||= !isCurrent;
      }
      this.entries = entries;
      this.folderProblems = new Map(
        Array.from(unreadable, ([path, reason]) => [path, { reason, isSkipped: true }]),
      );
      if (overLimit > 0) {
        const reason = `only the newest ${this.maxFiles} files are read; delete old runs`;
        this.folderProblems.set(this.dir, { reason, isSkipped: false });
      }
      if (hasChanged) this.regroup();
      this.reportProblems();
    });
  }

  /** Takes a file that failed in use out of its runs, unless a scan has already replaced it. */
  drop(failure: FileFailure): Promise<void> {
    return this.inTurn(async () => {
      const { file } = failure;
      if (this.entries.get(file.path)?.file !== file) return;
      this.entries.set(file.path, failedEntry(failure));
      this.regroup();
      this.reportProblems();
    });
  }

  /** Older files first. Throws a FileFailure. */
  async fieldsOf(run: Run): Promise<WeatherField[]> {
    const perFile: WeatherField[][] = [];
    for (const file of run.files) {
      const fields = this.indexes.get(file) ?? (await indexFile(file)).fields;
      this.indexes.set(file, fields);
      perFile.push(fields.filter((field) => runKeyOf(field.grib) === run.key));
    }
    return perFile.flat();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.inTurn(async () => {});
  }

  private async examine(file: FileVersion): Promise<Entry> {
    try {
      const { fields, refusals } = await indexFile(file);
      const reason = refusals.join('; ');
      if (fields.length === 0) {
        throw new FileFailure(file, reason || 'it holds none of the fields that are used', true);
      }
      this.indexes.set(file, fields);
      const problem = reason ? { reason, isSkipped: false } : undefined;
      return { file, runs: runsOf(fields), problem };
    } catch (error) {
      if (error instanceof FileFailure) return failedEntry(error);
      throw error;
    }
  }

  private regroup(): void {
    const before = new Map(this.runs.map((run) => [run.key, run]));
    this.runs = mergeRuns([...this.entries.values()].flatMap((entry) => entry.runs)).map((run) => {
      const old = before.get(run.key);
      const isSame =
        old?.files.length === run.files.length &&
        old.files.every((file, index) => file === run.files[index]);
      return isSame ? old : run;
    });
  }

  private reportProblems(): void {
    const problems = new Map(this.folderProblems);
    for (const [path, { problem }] of this.entries) if (problem) problems.set(path, problem);
    for (const [path, problem] of problems) {
      if (this.problems.get(path)?.isSkipped !== problem.isSkipped) this.onProblem(path, problem);
    }
    this.problems = problems;
  }
}

function failedEntry({ file, message, isLasting }: FileFailure): Entry {
  return { file, runs: [], problem: { reason: message, isSkipped: true }, retry: !isLasting };
}
