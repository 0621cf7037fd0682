import type { Figures } from '@cwg/advice';
import type { Conditions, Forecast } from '@cwg/contracts';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';

export interface RidePoint extends Conditions {
  km: number;
  at: string;
}

/** The start, then the end of each segment. */
export function ridePoints({ start, startAt, segments, samples }: Forecast): RidePoint[] {
  const ends = segments.map(({ endKm, etaAt }, index) => ({
    ...samples[index]!,
    km: endKm,
    at: etaAt,
  }));
  return [{ ...start, km: 0, at: startAt }, ...ends];
}

export function temperatureRange(values: readonly number[], figures: Figures): string {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const from = figures.bare('temperature', low);
  const to = figures.of('temperature', high);
  return from === figures.bare('temperature', high) ? to : strings.common.range(from, to);
}

/** Such as "Today, 09:00–11:10 · Moderate". */
export function rideLine(
  { startAt, segments, effort, direction }: Forecast,
  figures: Figures,
): string {
  const when = `${momentLabel(startAt, figures)}–${figures.time(segments.at(-1)!.etaAt)}`;
  const reversed = direction === 'reverse' ? [strings.plan.directions.reverse] : [];
  return [when, strings.efforts[effort], ...reversed].join(' · ');
}
