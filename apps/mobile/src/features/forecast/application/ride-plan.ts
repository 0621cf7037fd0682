import {
  defaultDurationMin,
  hillFactorOf,
  hillyDurationMin,
  joinedCourse,
  lastPoint,
} from '@cwg/advice';
import {
  durationSchema,
  startTimeProblem,
  type Direction,
  type Effort,
  type ForecastRequest,
  type Preferences,
  type Route,
} from '@cwg/contracts';
import moment from 'moment';
import { strings } from '@/localization/strings';
import type { Joining } from './joining';

export const DAY_FORMAT = 'YYYY-MM-DD';
const START_STEP_MIN = 15;

export interface DurationText {
  hours: string;
  minutes: string;
}

export interface PlanForm {
  day: string;
  time: string;
  effort: Effort;
  direction: Direction;
  /** Null until the rider sets one, and the duration follows the effort. */
  duration: DurationText | null;
  joining: Joining | null;
}

export interface RidePlan {
  /** Null when the rider joins at the very end. */
  distanceKm: number | null;
  duration: DurationText;
  /** A longer duration to offer for the climbs. */
  hillyMin: number | null;
  startProblem: string | null;
  durationProblem: string | null;
  /** Null while anything is wrong. */
  request: ForecastRequest | null;
}

export function newPlanForm(now: number): PlanForm {
  const start = moment(now).add(
    START_STEP_MIN - (moment(now).minute() % START_STEP_MIN),
    'minutes',
  );
  const [day, time] = [start.format(DAY_FORMAT), start.format('HH:mm')];
  return { day, time, effort: 'moderate', direction: 'forward', duration: null, joining: null };
}

export function durationText(minutes: number): DurationText {
  return { hours: String(Math.floor(minutes / 60)), minutes: String(minutes % 60) };
}

function minutesOf({ hours, minutes }: DurationText): number | undefined {
  if (![hours, minutes].every((text) => /^\d*$/.test(text.trim()))) return undefined;
  return durationSchema.safeParse(Number(hours) * 60 + Number(minutes)).data;
}

export function planRide(
  form: PlanForm,
  route: Route,
  preferences: Preferences,
  now: number,
): RidePlan {
  const { effort, direction } = form;
  const joining = form.joining?.far ? null : form.joining;
  const ahead = joining && joinedCourse(joining.course, direction, joining.km);
  const km = ahead ? lastPoint(ahead).km : route.distanceKm;
  const flatMin = defaultDurationMin(km, effort, preferences);
  const hillyMin = hillyDurationMin(
    flatMin,
    ahead ? hillFactorOf(ahead) : route.hillFactor[direction],
  );

  const duration = form.duration ?? durationText(flatMin);
  const durationMin = minutesOf(duration);
  const start = moment(`${form.day} ${form.time}`, `${DAY_FORMAT} HH:mm`, true);
  const startProblem = start.isValid()
    ? startTimeProblem(start.valueOf(), now)
    : strings.plan.noTime;
  const distanceKm = joining && !ahead ? null : km;
  const ready = !startProblem && durationMin !== undefined && distanceKm !== null;
  return {
    distanceKm,
    duration,
    hillyMin: hillyMin !== null && hillyMin > (durationMin ?? 0) ? hillyMin : null,
    startProblem,
    durationProblem: durationMin === undefined ? strings.plan.badDuration : null,
    request: ready
      ? {
          routeId: route.id,
          startAt: start.toISOString(),
          effort,
          direction,
          durationMin,
          joinKm: joining?.km,
        }
      : null,
  };
}
