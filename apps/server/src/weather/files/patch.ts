import { RADIANS } from '@cwg/advice';
import type { Grid } from '@cwg/grib';
import { nodeIndex, TILE_CELLS, TILE_NODES, tileOrigin } from './grid-geometry';

const KM_PER_DEGREE = 111.2;
/** Near the poles and on very fine grids, a distance spans any number of nodes. */
const MAX_MARGIN_NODES = 24;

/** A tile's nodes with a margin round them, cut out of the grid row by row. */
export class Patch {
  readonly marginX: number;
  readonly marginY: number;
  readonly width: number;
  /** For each node of the patch its index in a field, or -1 off the grid. */
  readonly nodes: Int32Array;
  readonly rowKm: number;
  private readonly origin: { column: number; row: number };

  constructor(
    private readonly grid: Grid,
    readonly tile: number,
    marginKm: number,
  ) {
    const origin = tileOrigin(grid, tile);
    this.origin = origin;
    this.rowKm = Math.abs(grid.latStep) * KM_PER_DEGREE;
    const nodesIn = (spacingKm: number): number =>
      Math.min(Math.floor(marginKm / spacingKm), MAX_MARGIN_NODES);
    this.marginX = nodesIn(Math.min(this.columnKm(0), this.columnKm(TILE_CELLS)));
    this.marginY = nodesIn(this.rowKm);
    this.width = TILE_NODES + 2 * this.marginX;
    this.nodes = new Int32Array(this.width * (TILE_NODES + 2 * this.marginY)).map((_, at) =>
      nodeIndex(
        grid,
        origin.column - this.marginX + (at % this.width),
        origin.row - this.marginY + Math.floor(at / this.width),
      ),
    );
  }

  /** Where node (x, y) of the tile is in the patch. */
  indexOf(x: number, y: number): number {
    return (y + this.marginY) * this.width + x + this.marginX;
  }

  lat(y: number): number {
    return this.grid.firstLat + (this.origin.row + y) * this.grid.latStep;
  }

  lon(x: number): number {
    return this.grid.firstLon + (this.origin.column + x) * this.grid.lonStep;
  }

  columnKm(y: number): number {
    const lat = Math.min(Math.abs(this.lat(y)), 90);
    return this.grid.lonStep * KM_PER_DEGREE * Math.cos(lat * RADIANS);
  }

  cut(values: Float32Array): Float32Array {
    const part = new Float32Array(this.nodes.length);
    this.nodes.forEach((node, at) => (part[at] = node < 0 ? NaN : values[node]!));
    return part;
  }
}
