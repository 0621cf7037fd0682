import { outlookOver, type Figures } from '@cwg/advice';
import {
  finishOf,
  type Conditions,
  type Forecast,
  type ForecastLeg,
  type Outlook,
} from '@cwg/contracts';
import { momentLabel, zoneLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';

export interface RidePoint extends Conditions {
  km: number;
  at: string;
}

/** The start, then the end of each segment. */
export function ridePoints({ start, startAt, segments, samples }: ForecastLeg): RidePoint[] {
  const ends = segments.map(({ endKm, etaAt }, index) => ({
    ...samples[index]!,
    km: endKm,
    at: etaAt,
  }));
  return [{ ...start, km: 0, at: startAt }, ...ends];
}

/** A forecast made by 0.1.0 has only its samples to go on. */
export function outlookOf(leg: ForecastLeg): Outlook {
  return (
    leg.outlook ??
    outlookOver(ridePoints(leg).map((point) => ({ ...point, time: Date.parse(point.at) })))
  );
}

export function temperatureRange(values: readonly number[], figures: Figures): string {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const from = figures.bare('temperature', low);
  const to = figures.of('temperature', high);
  return from === figures.bare('temperature', high) ? to : strings.common.range(from, to);
}

/** Such as "Today, 09:00–11:10 · Moderate". */
export function rideLine(forecast: Forecast, figures: Figures): string {
  const { startAt, effort, direction, rideHome } = forecast;
  const when = `${momentLabel(startAt, figures)}–${figures.time(finishOf(forecast))}`;
  const zone = zoneLabel(forecast.timeZone, startAt);
  return [
    zone ? `${when} ${zone}` : when,
    strings.efforts[effort],
    direction === 'reverse' && strings.plan.directions.reverse,
    rideHome && strings.result.backAt(figures.time(rideHome.startAt)),
  ]
    .filter(Boolean)
    .join(' · ');
}
