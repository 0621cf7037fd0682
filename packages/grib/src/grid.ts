import { DamagedGrib, UnsupportedGrib } from './errors';
import type { Section } from './section';

/** Enough for the globe at 0.125°. It bounds what one field can make the reader allocate. */
export const MAX_GRID_NODES = 4_200_000;

/** Node (column, row) lies at first + index × step, and holds value `row * columns + column`. */
export interface Grid {
  columns: number;
  rows: number;
  firstLat: number;
  /** From 0 up to 360. */
  firstLon: number;
  /** Negative where rows run from north to south. */
  latStep: number;
  lonStep: number;
}

const OTHER_GRIDS: Record<number, string> = {
  1: 'rotated latitude/longitude',
  10: 'Mercator',
  20: 'polar stereographic',
  30: 'Lambert conformal',
  40: 'Gaussian',
  50: 'spherical harmonic',
  101: 'unstructured',
};
const NORTH_TO_SOUTH = 0;
const SOUTH_TO_NORTH = 64;

const eastward = (degrees: number): number => ((degrees % 360) + 360) % 360;

export function readGrid(section: Section): Grid {
  const template = section.unsigned(13, 2);
  if (template !== 0) {
    throw new UnsupportedGrib(`${OTHER_GRIDS[template] ?? 'this'} grid (template 3.${template})`);
  }
  if (section.unsigned(11) !== 0) throw new UnsupportedGrib('a grid with rows of unequal length');
  if (section.unsigned(39, 4) !== 0 && !section.isMissing(39, 4)) {
    throw new UnsupportedGrib('a grid with its own unit of angle');
  }
  const scanningMode = section.unsigned(72);
  if (scanningMode !== NORTH_TO_SOUTH && scanningMode !== SOUTH_TO_NORTH) {
    throw new UnsupportedGrib(`scanning mode ${scanningMode}`);
  }

  const columns = section.unsigned(31, 4);
  const rows = section.unsigned(35, 4);
  if (columns * rows !== section.unsigned(7, 4)) {
    throw new DamagedGrib("the grid's size disagrees with its rows and columns");
  }
  if (columns < 2 || rows < 2) throw new UnsupportedGrib('a grid smaller than 2 x 2 nodes');
  if (columns * rows > MAX_GRID_NODES) {
    throw new UnsupportedGrib(`a grid of more than ${MAX_GRID_NODES} nodes`);
  }

  const degrees = (octet: number): number => section.signed(octet, 4) / 1e6;
  const [firstLat, lastLat] = [degrees(47), degrees(56)];
  // The stated increments are rounded, so the corners give the better spacing.
  const latStep = (lastLat - firstLat) / (rows - 1);
  const lonStep = (eastward(degrees(60) - degrees(51)) || 360) / (columns - 1);
  const agrees = (step: number, octet: number): boolean =>
    step > 0 && (section.isMissing(octet, 4) || Math.abs(degrees(octet) / step - 1) < 0.02);
  if (
    Math.max(Math.abs(firstLat), Math.abs(lastLat)) > 90 ||
    !agrees(lonStep, 64) ||
    !agrees(scanningMode === SOUTH_TO_NORTH ? latStep : -latStep, 68)
  ) {
    throw new DamagedGrib("the grid's corners disagree with its spacing");
  }
  return { columns, rows, firstLat, firstLon: eastward(degrees(51)), latStep, lonStep };
}
