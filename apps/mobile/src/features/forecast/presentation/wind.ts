import { crosswindKmh } from '@cwg/advice';
import type { Conditions } from '@cwg/contracts';
import { strings } from '@/localization/strings';

const CALM_BELOW_KMH = 3;

export type WindEffect = keyof typeof strings.weather.windEffects;

/** Head or tail within 45° of the road, cross otherwise. */
export function windEffect(wind: Conditions, bearingDeg: number): WindEffect {
  if (wind.windKmh < CALM_BELOW_KMH) return 'calm';
  if (crosswindKmh(wind, bearingDeg) > Math.abs(wind.headwindKmh)) return 'cross';
  return wind.headwindKmh > 0 ? 'head' : 'tail';
}

export function compassPoint(degrees: number): string {
  return strings.weather.compass[Math.round(degrees / 45) % 8]!;
}
