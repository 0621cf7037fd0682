import type { Cause, Garment, RecommendedItem, Remark } from '@cwg/contracts';
import type { Levels } from './timeline';

/** What the ride asks for, before the rider's wardrobe has its say. */
export interface Need {
  garment: Garment;
  basis: RecommendedItem['basis'];
  cause: Cause;
  packOnly: boolean;
  /** Shown when the garment is listed, always. */
  remark?: Remark;
  /** Shown when a `packOnly` garment ends up on for the whole ride. */
  remarkIfKeptOn?: Remark;
  /** The garment only comes out if it rains. */
  ifRain?: true;
}

/** Needs that take turns on one part of the body: level `n` wears `needs[n - 1]`. */
export interface Layering {
  needs: Need[];
  levels: Levels;
  /** Worn under the top rung, and so needed only if that rung ever comes off. */
  underneath?: Need;
}
