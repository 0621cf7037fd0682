import type { Grid } from '@cwg/grib';

/** The side of a tile, in grid cells. Weather is worked out and cached a tile at a time. */
export const TILE_CELLS = 16;
export const TILE_NODES = TILE_CELLS + 1;

/** A place inside a tile, in cells from its first node. */
export interface TilePosition {
  tile: number;
  x: number;
  y: number;
}

/** In cells: keeps a place on the very edge inside, whatever the rounding of degrees. */
const EDGE_TOLERANCE = 1e-6;

export const wrapsRound = (grid: Grid): boolean =>
  Math.abs(grid.columns * grid.lonStep - 360) < grid.lonStep / 10;

const tilesAcross = (grid: Grid): number => Math.ceil(grid.columns / TILE_CELLS);

/** Null for a place off the grid. */
export function locate(grid: Grid, lat: number, lon: number): TilePosition | null {
  const slack = EDGE_TOLERANCE * grid.lonStep;
  const column = (((lon - grid.firstLon + slack + 720) % 360) - slack) / grid.lonStep;
  const row = (lat - grid.firstLat) / grid.latStep;
  const lastColumn = wrapsRound(grid) ? grid.columns : grid.columns - 1;
  const lastRow = grid.rows - 1;
  const isInside =
    column <= lastColumn + EDGE_TOLERANCE &&
    row >= -EDGE_TOLERANCE &&
    row <= lastRow + EDGE_TOLERANCE;
  if (!isInside) return null;

  const x = Math.min(Math.max(column, 0), lastColumn);
  const y = Math.min(Math.max(row, 0), lastRow);
  const tileX = Math.floor(Math.min(x, lastColumn - 1) / TILE_CELLS);
  const tileY = Math.floor(Math.min(y, lastRow - 1) / TILE_CELLS);
  return {
    tile: tileY * tilesAcross(grid) + tileX,
    x: x - tileX * TILE_CELLS,
    y: y - tileY * TILE_CELLS,
  };
}

export function tileOrigin(grid: Grid, tile: number): { column: number; row: number } {
  const across = tilesAcross(grid);
  return { column: (tile % across) * TILE_CELLS, row: Math.floor(tile / across) * TILE_CELLS };
}

/** The index of a node's value in a field, or -1 off the grid. */
export function nodeIndex(grid: Grid, column: number, row: number): number {
  const { columns, rows } = grid;
  const x = wrapsRound(grid) ? ((column % columns) + columns) % columns : column;
  return x >= 0 && x < columns && row >= 0 && row < rows ? row * columns + x : -1;
}
