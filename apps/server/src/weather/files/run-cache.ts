import { LRUCache } from 'lru-cache';
import { buildFrames } from './build-frames';
import type { Catalogue } from './catalogue';
import type { Frame } from './frame';
import { createQueue } from './queue';
import type { HourRange, Run } from './runs';
import { buildTimeline, type Timeline } from './timeline';

/** For each tile, its frames from the first hour of a ride to the last. */
export type RideFrames = ReadonlyMap<number, Frame[]>;

export interface OpenRun {
  /** New whenever the run's files change, so that frames from the old ones are never found. */
  id: number;
  run: Run;
  timeline: Timeline;
}

const MAX_OPEN_RUNS = 16;
/** About 55 MB. */
const MAX_FRAMES = 6000;
/** A ride of days is read in parts, so that shorter rides get their turn in between. */
const HOURS_PER_TURN = 12;

/** Everything that is read from a run's files, within fixed bounds of memory. */
export class RunCache {
  private readonly openRuns = new LRUCache<Run, OpenRun>({ max: MAX_OPEN_RUNS });
  private readonly frames = new LRUCache<string, Frame>({ max: MAX_FRAMES });
  /** One reader at a time bounds the decoded fields in memory, and saves repeating its work. */
  private readonly inTurn = createQueue();
  private lastId = 0;

  constructor(private readonly catalogue: Catalogue) {}

  open(run: Run): OpenRun | Promise<OpenRun> {
    return (
      this.openRuns.get(run) ??
      this.inTurn(async () => {
        const opened = this.openRuns.get(run) ?? {
          id: ++this.lastId,
          run,
          timeline: await buildTimeline(await this.catalogue.fieldsOf(run)),
        };
        this.openRuns.set(run, opened);
        return opened;
      })
    );
  }

  async framesOf(
    opened: OpenRun,
    tiles: ReadonlySet<number>,
    [first, last]: HourRange,
  ): Promise<RideFrames> {
    const frames = new Map(Array.from(tiles, (tile) => [tile, [] as Frame[]]));
    for (let from = first; from <= last; from += HOURS_PER_TURN) {
      const range: HourRange = [from, Math.min(from + HOURS_PER_TURN - 1, last)];
      const { found, missingTiles } = this.lookUp(opened, tiles, range);
      const part =
        missingTiles.size === 0 ? found : await this.inTurn(() => this.build(opened, tiles, range));
      for (const [tile, list] of frames) list.push(...part.get(tile)!);
    }
    return frames;
  }

  /** Resolves when no file is being read. */
  idle(): Promise<void> {
    return this.inTurn(async () => {});
  }

  private async build(
    opened: OpenRun,
    tiles: ReadonlySet<number>,
    range: HourRange,
  ): Promise<RideFrames> {
    const { found, missingTiles, missingHours } = this.lookUp(opened, tiles, range);
    const built = buildFrames(opened.run, opened.timeline, [...missingTiles], [...missingHours]);
    for await (const { tile, hour, frame } of built) {
      found.get(tile)![hour - range[0]] = frame;
      this.frames.set(frameKey(opened, tile, hour), frame);
    }
    return found;
  }

  private lookUp(opened: OpenRun, tiles: ReadonlySet<number>, [first, last]: HourRange) {
    const found = new Map<number, Frame[]>();
    const missingTiles = new Set<number>();
    const missingHours = new Set<number>();
    for (const tile of tiles) {
      const frames: Frame[] = [];
      found.set(tile, frames);
      for (let hour = first; hour <= last; hour++) {
        const frame = this.frames.get(frameKey(opened, tile, hour));
        if (frame) {
          frames[hour - first] = frame;
        } else {
          missingTiles.add(tile);
          missingHours.add(hour);
        }
      }
    }
    return { found, missingTiles, missingHours };
  }
}

const frameKey = ({ id }: OpenRun, tile: number, hour: number): string => `${id}/${tile}/${hour}`;
