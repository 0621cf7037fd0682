import { RADIANS, type LatLon } from '@cwg/advice';
import type { Grid } from '@cwg/grib';
import { wrapsRound, type GridPosition } from '../runs/grid-geometry';
import { nodeOrder, STRIP_COLUMNS } from '../store/layout';
import type { NodeRange } from '../store/read-stored';

const KM_PER_DEGREE = 111.2;
/** Near the poles and on very fine grids a distance spans any number of nodes, so some are skipped. */
const MOST_NEIGHBOURS_EACH_WAY = 12;
/** Below this, a place lies too close to missing nodes for the other corners to speak for it. */
const LEAST_KNOWN_WEIGHT = 0.25;

/** A node at a corner of a cell that the ride passes through. */
export interface Corner extends LatLon {
  /** The patch's nodes within reach of it, and how far each is. */
  neighbours: number[];
  distancesKm: number[];
}

/** The nodes that a ride needs, numbered from 0: first the corners, then the nodes round them. */
export class Patch {
  readonly corners: Corner[];
  /** What to read of a block. */
  readonly ranges: NodeRange[];
  /** Where each node is in what was read. */
  readonly slots: number[];

  private readonly isGlobal: boolean;
  private readonly nodes: GridPosition[] = [];
  private readonly numbers = new Map<number, number>();
  /** Four for each place. */
  private readonly cellCorners: number[] = [];
  private readonly cellWeights: number[] = [];

  constructor(
    private readonly grid: Grid,
    places: readonly GridPosition[],
    reachKm: number,
  ) {
    this.isGlobal = wrapsRound(grid);
    for (const place of places) this.addCell(place);
    this.corners = [...this.nodes].map((node) => this.surround(node, reachKm));
    [this.ranges, this.slots] = planReads(grid, this.nodes);
  }

  /** Bilinear, from a value for each corner. One without a value leaves its weight to the others. */
  sample(values: Float64Array, place: number): number {
    let sum = 0;
    let weights = 0;
    for (let at = 4 * place; at < 4 * place + 4; at++) {
      const value = values[this.cellCorners[at]!]!;
      if (Number.isNaN(value)) continue;
      sum += value * this.cellWeights[at]!;
      weights += this.cellWeights[at]!;
    }
    return weights >= LEAST_KNOWN_WEIGHT ? sum / weights : NaN;
  }

  private addCell({ column, row }: GridPosition): void {
    const left = Math.min(Math.floor(column), this.grid.columns - (this.isGlobal ? 1 : 2));
    const top = Math.min(Math.floor(row), this.grid.rows - 2);
    for (let y = top; y <= top + 1; y++) {
      for (let x = left; x <= left + 1; x++) {
        this.cellCorners.push(this.add(x, y));
        this.cellWeights.push((1 - Math.abs(column - x)) * (1 - Math.abs(row - y)));
      }
    }
  }

  private surround({ column, row }: GridPosition, reachKm: number): Corner {
    const { columns, firstLat, firstLon, latStep, lonStep } = this.grid;
    const [lat, lon] = [firstLat + row * latStep, firstLon + column * lonStep];
    const corner: Corner = { lat, lon, neighbours: [], distancesKm: [] };
    const rowKm = Math.abs(latStep) * KM_PER_DEGREE;
    const columnKm = lonStep * KM_PER_DEGREE * Math.abs(Math.cos(lat * RADIANS));
    const across = offsetsUpTo(Math.min(reachKm / columnKm, columns));
    for (const dy of offsetsUpTo(reachKm / rowKm)) {
      for (const dx of across) {
        const km = Math.sqrt((dx * columnKm) ** 2 + (dy * rowKm) ** 2);
        const node = km <= reachKm ? this.add(column + dx, row + dy) : -1;
        if (node < 0) continue;
        corner.neighbours.push(node);
        corner.distancesKm.push(km);
      }
    }
    return corner;
  }

  /** The node's number, or -1 off the grid. */
  private add(unwrapped: number, row: number): number {
    const { columns, rows } = this.grid;
    const column = this.isGlobal ? (unwrapped + columns) % columns : unwrapped;
    if (column < 0 || column >= columns || row < 0 || row >= rows) return -1;
    let number = this.numbers.get(row * columns + column);
    if (number === undefined) {
      number = this.nodes.push({ column, row }) - 1;
      this.numbers.set(row * columns + column, number);
    }
    return number;
  }
}

function offsetsUpTo(reach: number): number[] {
  const stride = Math.max(Math.ceil(Math.floor(reach) / MOST_NEIGHBOURS_EACH_WAY), 1);
  const offsets = [0];
  for (let offset = stride; offset <= reach; offset += stride) offsets.push(-offset, offset);
  return offsets;
}

/** One range for each strip, from the first node needed in it to the last. */
function planReads(grid: Grid, nodes: readonly GridPosition[]): [NodeRange[], number[]] {
  const strips = new Map<number, { first: number; last: number; slot: number }>();
  const placed = nodes.map(({ column, row }) => {
    const order = nodeOrder(grid, column, row);
    const number = Math.floor(column / STRIP_COLUMNS);
    const strip = strips.get(number) ?? { first: order, last: order, slot: 0 };
    strips.set(number, strip);
    strip.first = Math.min(strip.first, order);
    strip.last = Math.max(strip.last, order);
    return { order, strip };
  });
  let slot = 0;
  const ranges = Array.from(strips.values(), (strip) => {
    const count = strip.last - strip.first + 1;
    strip.slot = slot;
    slot += count;
    return { first: strip.first, count };
  });
  return [ranges, placed.map(({ order, strip }) => strip.slot + order - strip.first)];
}
