import type { Figures } from '@cwg/advice';
import moment from 'moment';
import { strings } from './strings';

export function dayLabel(time: string | number | Date): string {
  const { today, tomorrow, yesterday } = strings.common;
  const days = moment(time).startOf('day').diff(moment().startOf('day'), 'days');
  return [yesterday, today, tomorrow][days + 1] ?? moment(time).format('ddd D MMM');
}

export function momentLabel(time: string, figures: Figures): string {
  return strings.common.dayAndTime(dayLabel(time), figures.clockTime(time));
}

export function dateLabel(time: string): string {
  return moment(time).format('D MMMM YYYY');
}

export function durationLabel(minutes: number): string {
  return strings.common.duration(Math.floor(minutes / 60), minutes % 60);
}
