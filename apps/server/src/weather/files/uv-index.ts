import { RADIANS } from '@cwg/advice';
import { getPosition } from 'suncalc';

/** NaN stands for what the files lack. */
export interface Sky {
  cloudPct: number;
  ozoneDobson: number;
  heightM: number;
}

const TYPICAL_OZONE_DOBSON = 300;

/** The US EPA's factors for overcast, broken, scattered and clear. Unknown counts as clear. */
function cloudFactor(cloudPct: number): number {
  if (cloudPct >= 90) return 0.31;
  if (cloudPct >= 70) return 0.73;
  return cloudPct >= 20 ? 0.89 : 1;
}

/** An estimate: Madronich's clear-sky formula (2007), corrected for height and cloud. */
export function uvIndex(date: Date, lat: number, lon: number, sky: Sky): number {
  const sunHeight = Math.sin(getPosition(date, lat, lon).altitude * RADIANS);
  if (sunHeight <= 0) return 0;
  const ozone = (sky.ozoneDobson || TYPICAL_OZONE_DOBSON) / TYPICAL_OZONE_DOBSON;
  const heightFactor = 1 + (0.06 * (sky.heightM || 0)) / 1000;
  return 12.5 * sunHeight ** 2.42 * ozone ** -1.23 * heightFactor * cloudFactor(sky.cloudPct);
}
