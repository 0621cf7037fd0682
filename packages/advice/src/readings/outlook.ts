import { instantOf, type Outlook, type Shower } from '@cwg/contracts';
import { OFF_TIMETABLE_MS } from '../ride';
import { highest, lowest } from './extremes';
import { pedalling, type LegReadings } from './leg-readings';
import { isWet, showersIn, type RainReading } from './rain';
import type { Reading } from './reading';

/**
 * The readings that tell the story of the rain. While the ride keeps to the segments' ETAs they are
 * the segments' own, so that a wet segment has one time on every tab.
 */
export function rainReadings(leg: LegReadings): Reading[] {
  const { samples, readings, stretches, offTimetable } = leg;
  if (!samples.some(isWet) || (offTimetable && readings.some(isWet))) return readings;
  // No segment sees rain end during a stop.
  const restarts = stretches.filter(({ pauseMin }) => pauseMin > 0).map(({ first }) => first);
  return [...samples, ...restarts].sort((a, b) => a.time - b.time);
}

/** The showers of a leg. One that starts near a wet segment's ETA is given that time. */
export function showersOf(leg: LegReadings): Shower[] {
  const sample = leg.samples.find(isWet);
  const showers = showersIn(rainReadings(leg));
  const first = showers.find(({ light }) => !light);
  const isNear =
    sample &&
    first &&
    Math.abs(Date.parse(first.from) - sample.time) <= OFF_TIMETABLE_MS &&
    (first.until === null || sample.time < Date.parse(first.until));
  if (!isNear) return showers;
  const from = instantOf(sample.time);
  const heaviest = first.heaviest.at > from ? first.heaviest : { ...first.heaviest, at: from };
  return showers.map((shower) => (shower === first ? { ...first, from, heaviest } : shower));
}

function likeliest(readings: readonly RainReading[]): number {
  return highest(readings, ({ precipProbPct }) => precipProbPct).precipProbPct;
}

/** The outlook of readings that are all there is to go on. */
export function outlookOver(readings: readonly (RainReading & { feelsLikeC: number })[]): Outlook {
  return {
    feels: readings.map(({ km, feelsLikeC }) => [km, feelsLikeC]),
    showers: showersIn(readings),
    precipProbPct: likeliest(readings),
    offTimetable: false,
  };
}

export function outlookOf(leg: LegReadings): Outlook {
  const coasting = leg.readings.filter(({ motion }) => motion.ground === 'descent');
  return {
    feels: pedalling(leg).map(({ km, feelsLikeC }) => [km, feelsLikeC]),
    descentC: coasting[0] && lowest(coasting, ({ feelsLikeC }) => feelsLikeC).feelsLikeC,
    showers: showersOf(leg),
    precipProbPct: Math.max(likeliest(leg.readings), likeliest(leg.samples)),
    offTimetable: leg.offTimetable,
  };
}
