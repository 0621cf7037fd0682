import type { Figures } from '@cwg/advice';
import { instantOf } from '@cwg/contracts';
import moment, { type Moment } from 'moment-timezone';
import { strings } from './strings';

export const DAY_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

/** What 0.1.0 saved has no zone, and is shown on the phone's clock. */
type Zone = string | undefined;

function isKnown(timeZone: Zone): timeZone is string {
  return !!timeZone && !!moment.tz.zone(timeZone);
}

export function clockIn(timeZone: Zone, time: number | string): Moment {
  return isKnown(timeZone) ? moment(time).tz(timeZone) : moment(time);
}

/** When a zone's clock shows that day and time. NaN if either is unfinished. */
export function timeIn(timeZone: Zone, day: string, time: string): number {
  const reading = [`${day} ${time}`, `${DAY_FORMAT} ${TIME_FORMAT}`, true] as const;
  return (isKnown(timeZone) ? moment.tz(...reading, timeZone) : moment(...reading)).valueOf();
}

/** Such as "Paris time", when that is not what the phone shows. */
export function zoneLabel(timeZone: Zone, time: number | string): string | undefined {
  const there = clockIn(timeZone, time);
  if (!timeZone || there.utcOffset() === moment(time).utcOffset()) return undefined;
  if (timeZone.startsWith('Etc/')) return there.format('[UTC]Z');
  return strings.common.zone(timeZone.split('/').at(-1)!.replaceAll('_', ' '));
}

export function dayLabel(time: string, figures: Figures): string {
  const { today, tomorrow, yesterday } = strings.common;
  const days = figures.daysBetween(instantOf(Date.now()), time);
  return [yesterday, today, tomorrow][days + 1] ?? figures.day(time, 'ddd D MMM');
}

export function momentLabel(time: string, figures: Figures): string {
  return strings.common.dayAndTime(dayLabel(time, figures), figures.clockTime(time));
}

export function dateLabel(time: string): string {
  return moment(time).format('D MMMM YYYY');
}

export function durationLabel(minutes: number): string {
  return strings.common.duration(Math.floor(minutes / 60), minutes % 60);
}
