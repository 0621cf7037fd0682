import type { GridPosition } from '../runs/grid-geometry';
import { leadHour, type Run } from '../runs/runs';
import { rateAt, type Blend } from '../runs/series';
import { valueOf, type Block, type StoredField } from '../store/layout';
import { readCodes } from '../store/read-stored';
import type { Frame } from './frame';
import { Patch } from './patch';
import { neighbourhoodKm, rainChance, WIDEST_NEIGHBOURHOOD_KM } from './rain-chance';
import { uvIndex } from './uv-index';

type Terms = Blend<StoredField>['terms'];

/** Reads one run at the places of one ride, each block at most once. Throws a StoreFailure. */
export class RunReader {
  private builtPatch: Patch | undefined;
  private readonly reads = new Map<Block, Promise<unknown>>();
  private readonly codes = new Map<Block, Uint16Array>();
  private readonly rainRates = new Map<Terms, Float64Array>();

  constructor(
    readonly run: Run<StoredField>,
    private readonly places: readonly GridPosition[],
  ) {}

  private get patch(): Patch {
    return (this.builtPatch ??= new Patch(this.run.grid, this.places, WIDEST_NEIGHBOURHOOD_KM));
  }

  /** For an hour that the run covers. */
  async frameAt(time: number): Promise<Frame> {
    const { patch } = this;
    const { timeline } = this.run;
    const hour = leadHour(this.run, time);
    const blends = {
      temperature: timeline.temperature.get(hour),
      windU: timeline.windU.get(hour),
      windV: timeline.windV.get(hour),
      gust: timeline.gust.get(hour),
      humidity: timeline.humidity.get(hour),
      cloud: timeline.cloud.get(hour) ?? rateAt(timeline.meanCloud, hour),
      ozone: timeline.ozone.get(hour),
    };
    const rain = rateAt(timeline.rain, hour)!;
    const rainAround = [timeline.rain.get(hour - 1), rain, timeline.rain.get(hour + 1)].filter(
      (blend) => blend !== undefined,
    );
    await this.load([...Object.values(blends), ...rainAround]);

    const atCorners = (blend?: Blend<StoredField>): Float64Array =>
      this.sum(blend?.terms, patch.corners.length);
    const [cloud, ozone] = [atCorners(blends.cloud), atCorners(blends.ozone)];
    const rates = rainAround.map(({ terms }) => this.rainRate(terms));
    const [date, radiusKm] = [new Date(time), neighbourhoodKm(hour)];
    const chance = new Float64Array(patch.corners.length);
    const seaLevelUv = new Float64Array(patch.corners.length);
    patch.corners.forEach((corner, at) => {
      chance[at] = rainChance(corner, rates, radiusKm);
      seaLevelUv[at] = uvIndex(date, corner, cloud[at]!, ozone[at]!);
    });
    return {
      time,
      patch,
      temperature: atCorners(blends.temperature),
      windU: atCorners(blends.windU),
      windV: atCorners(blends.windV),
      gust: atCorners(blends.gust),
      humidity: atCorners(blends.humidity),
      rain: this.rainRate(rain.terms),
      rainChance: chance,
      seaLevelUv,
    };
  }

  /** The height of the run's terrain at each place, or null if it has none. */
  async elevations(): Promise<(number | undefined)[] | null> {
    const field = this.run.timeline.terrain;
    if (!field) return null;
    const terms = [{ field, weight: 1 }];
    await this.load([{ terms }]);
    const terrain = this.sum(terms, this.patch.corners.length);
    return this.places.map((_, place) => {
      const height = this.patch.sample(terrain, place);
      return Number.isNaN(height) ? undefined : height;
    });
  }

  private load(blends: readonly ({ terms: Terms } | undefined)[]): Promise<unknown> {
    const blocks = new Set<Block>();
    for (const blend of blends) for (const { field } of blend?.terms ?? []) blocks.add(field.block);
    return Promise.all(Array.from(blocks, (block) => this.reads.get(block) ?? this.read(block)));
  }

  private read(block: Block): Promise<unknown> {
    const read = readCodes(block, this.patch.ranges).then((codes) => this.codes.set(block, codes));
    this.reads.set(block, read);
    return read;
  }

  /** At every node of the patch, since the chance of rain looks at a corner's neighbours. */
  private rainRate(terms: Terms): Float64Array {
    const rate = this.rainRates.get(terms) ?? this.sum(terms, this.patch.slots.length);
    this.rainRates.set(terms, rate);
    return rate;
  }

  private sum(terms: Terms | undefined, nodeCount: number): Float64Array {
    const values = new Float64Array(nodeCount);
    if (!terms) return values.fill(NaN);
    const { slots } = this.patch;
    for (const { field, weight } of terms) {
      const { block, lane } = field;
      const codes = this.codes.get(block)!;
      for (let node = 0; node < nodeCount; node++) {
        values[node]! += weight * valueOf(field, codes[slots[node]! * block.fieldCount + lane]!);
      }
    }
    return values;
  }
}
