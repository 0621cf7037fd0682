import type { Grid } from '@cwg/grib';

/** In cells from the grid's first node. */
export interface GridPosition {
  column: number;
  row: number;
}

/** In cells: keeps a place on the very edge inside, whatever the rounding of degrees. */
const EDGE_TOLERANCE = 1e-6;

export const wrapsRound = (grid: Grid): boolean =>
  Math.abs(grid.columns * grid.lonStep - 360) < grid.lonStep / 10;

/** Null for a place off the grid. */
export function locate(grid: Grid, lat: number, lon: number): GridPosition | null {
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
  return {
    column: Math.min(Math.max(column, 0), lastColumn),
    row: Math.min(Math.max(row, 0), lastRow),
  };
}
