import type { Figures } from '@cwg/advice';
import { startTimeProblem, type Forecast } from '@cwg/contracts';
import moment from 'moment';
import { timeIn } from '@/localization/dates';
import { isRideHomeOf } from '../same-ride';
import {
  daysOnOffer,
  durationText,
  returnTime,
  soonestStart,
  startOn,
  stopText,
  type PlanForm,
} from './plan-form';

const SATURDAY = 6;

/** How the rider came to Plan ride, when not by tapping a route. */
export interface PlanOrigin {
  /** The id of the forecast to plan again. */
  from?: string;
  /** The start to plan it at. */
  at?: string;
}

interface Opening extends PlanOrigin {
  timeZone: string | undefined;
  /** The route's forecasts, newest first. */
  earlier: readonly Forecast[];
  figures: Figures;
  now: number;
}

const weekdayOf = (day: string): number => moment(day).isoWeekday();

/** The weekday of a club run: the route's only one, at a weekend or more than once. */
function usualWeekday(days: readonly string[]): number | undefined {
  const [weekday, other] = new Set(days.map(weekdayOf));
  return !other && (weekday! >= SATURDAY || new Set(days).size > 1) ? weekday : undefined;
}

/** The route's last plan on the next day that fits, or else a ride that starts now. */
export function openingForm({ timeZone, earlier, from, at, figures, now }: Opening): PlanForm {
  const blank: PlanForm = {
    ...soonestStart(timeZone, now),
    effort: 'moderate',
    direction: 'forward',
    duration: null,
    joining: null,
    stops: [],
    backAt: null,
  };
  // An afternoon's update of the ride home is not a new habit.
  const plans = earlier.filter((one) => !earlier.some((day) => isRideHomeOf(day, one)));
  const last = plans.find(({ id }) => id === from) ?? plans[0];
  if (!last) return blank;

  const start = startOn(timeZone, Date.parse(at ?? '') || last.startAt);
  const backAt = last.rideHome ? startOn(timeZone, last.rideHome.startAt).time : null;
  const fits = (day: string): boolean =>
    [timeIn(timeZone, day, start.time), returnTime(timeZone, { ...start, day, backAt })].every(
      (time) => time === undefined || !startTimeProblem(time, now),
    );
  const days = daysOnOffer(timeZone, now).filter(fits);
  const weekday = usualWeekday(plans.map(({ startAt }) => startOn(timeZone, startAt).day));
  // Stops and a duration count from where the rider joined, which is not remembered.
  const wholeRoute = last.joinKm === undefined;
  return {
    ...blank,
    day: days.includes(start.day)
      ? start.day
      : (days.find((day) => weekdayOf(day) === weekday) ?? days[0]!),
    time: start.time,
    effort: last.effort,
    direction: last.direction,
    duration:
      wholeRoute && last.durationIsDefault === false ? durationText(last.durationMin) : null,
    stops: wholeRoute ? (last.stops ?? []).map((stop) => stopText(stop, figures)) : [],
    backAt,
  };
}
