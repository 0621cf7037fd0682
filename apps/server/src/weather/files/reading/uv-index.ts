import { RADIANS, type LatLon } from '@cwg/advice';
import { getPosition } from 'suncalc';

const TYPICAL_OZONE_DOBSON = 300;

/** The US EPA's factors for overcast, broken, scattered and clear. Unknown counts as clear. */
function cloudFactor(cloudPct: number): number {
  if (cloudPct >= 90) return 0.31;
  if (cloudPct >= 70) return 0.73;
  return cloudPct >= 20 ? 0.89 : 1;
}

/**
 * An estimate at sea level: Madronich's clear-sky formula (2007), corrected for cloud. NaN stands
 * for what the files lack.
 */
export function uvIndex(date: Date, at: LatLon, cloudPct: number, ozoneDobson: number): number {
  const sunHeight = Math.sin(getPosition(date, at.lat, at.lon).altitude * RADIANS);
  if (sunHeight <= 0) return 0;
  const ozone = (ozoneDobson || TYPICAL_OZONE_DOBSON) / TYPICAL_OZONE_DOBSON;
  return 12.5 * sunHeight ** 2.42 * ozone ** -1.23 * cloudFactor(cloudPct);
}

export const uvHeightFactor = (heightM = 0): number => 1 + (0.06 * heightM) / 1000;
