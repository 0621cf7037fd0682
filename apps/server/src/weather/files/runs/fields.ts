import type { Grid } from '@cwg/grib';
import type { Quantity } from './quantities';

/** What a field is, wherever its values lie. */
export interface Field {
  quantity: Quantity;
  /** Hours of the run. The two are equal for an instant. */
  startHour: number;
  endHour: number;
  /** The file does not say how the value sums up its window. */
  isUnstated: boolean;
  /** The least difference between two values, or 0 for a constant field, which is exact. */
  precision: number;
}

/** One producer's model run on one grid. */
export interface RunOrigin {
  key: string;
  centre: number;
  issuedAt: number;
  grid: Grid;
}

/** The fields of one file that belong to one hour of one run, each quantity at most once. */
export interface Slice<F extends Field> {
  origin: RunOrigin;
  fields: F[];
}
