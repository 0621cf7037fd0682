import type { Course } from '@cwg/contracts';
import { round } from '../round';
import { bearingsOf } from './bearing';
import { firstPoint, lastPoint } from './course';
import { flatEquivalentKm } from './pace';

const CLEAR_SLOPE_M_PER_KM = 30;
const CLEAR_HEIGHT_M = 50;

/** What a stretch of road is like to ride. */
export interface Ground {
  /** `descent` is a long one, which is coasted. */
  terrain: 'plain' | 'climb' | 'downhill' | 'descent';
  /** Riding time as a multiple of the same distance on the flat. */
  slowness: number;
  bearings: number[];
}

function terrainOf({ pieces }: Course, lengthKm: number): Ground['terrain'] {
  const riseM = pieces.reduce((sum, piece) => {
    const [from, to] = [piece[0]!.eleM, piece.at(-1)!.eleM];
    return from === null || to === null ? sum : sum + to - from;
  }, 0);
  if (Math.abs(riseM) < Math.max(CLEAR_HEIGHT_M, CLEAR_SLOPE_M_PER_KM * lengthKm)) return 'plain';
  return riseM > 0 ? 'climb' : 'downhill';
}

export function groundOf(road: Course, isDescent: boolean): Ground {
  const lengthKm = lastPoint(road).km - firstPoint(road).km;
  return {
    terrain: isDescent ? 'descent' : terrainOf(road, lengthKm),
    slowness: round(flatEquivalentKm(road) / lengthKm, 3),
    bearings: bearingsOf(road),
  };
}
