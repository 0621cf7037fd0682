import type { Figures } from '@cwg/advice';
import type { Direction, Effort, Pause } from '@cwg/contracts';
import { clockIn, DAY_FORMAT, TIME_FORMAT, timeIn } from '@/localization/dates';
import type { Joining } from './joining';

const START_STEP_MIN = 15;
const DAYS_AHEAD = 7;

export interface DurationText {
  hours: string;
  minutes: string;
}

export interface StopText {
  /** In the rider's unit of distance. */
  at: string;
  minutes: string;
}

/** Plan ride as the rider has filled it in. Days and times are on the route's clock. */
export interface PlanForm {
  day: string;
  time: string;
  effort: Effort;
  direction: Direction;
  /** Null until the rider sets one, and the duration follows the effort. */
  duration: DurationText | null;
  joining: Joining | null;
  stops: readonly StopText[];
  /** The time at which the ride home starts, if there is one. */
  backAt: string | null;
}

type Start = Pick<PlanForm, 'day' | 'time'>;

export function startOn(timeZone: string | undefined, time: number | string): Start {
  const start = clockIn(timeZone, time);
  return { day: start.format(DAY_FORMAT), time: start.format(TIME_FORMAT) };
}

export function soonestStart(timeZone: string | undefined, now: number): Start {
  const clock = clockIn(timeZone, now);
  const waitMin = START_STEP_MIN - (clock.minute() % START_STEP_MIN);
  return startOn(timeZone, clock.add(waitMin, 'minutes').valueOf());
}

/** Today and the days within the forecast's reach. */
export function daysOnOffer(timeZone: string | undefined, now: number): string[] {
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) =>
    clockIn(timeZone, now).add(ahead, 'days').format(DAY_FORMAT),
  );
}

/** A time before the start's is on the next day, as after a night shift. */
export function returnTime(
  timeZone: string | undefined,
  { day, time, backAt }: Start & Pick<PlanForm, 'backAt'>,
): number | undefined {
  if (backAt === null) return undefined;
  const sameDay = clockIn(timeZone, timeIn(timeZone, day, backAt));
  return sameDay.add(backAt < time ? 1 : 0, 'days').valueOf();
}

export function durationText(minutes: number): DurationText {
  return { hours: String(Math.floor(minutes / 60)), minutes: String(minutes % 60) };
}

export function stopText({ km, minutes }: Pause, figures: Figures): StopText {
  return { at: figures.bare('distance', km, 1), minutes: String(minutes) };
}

/** NaN for what is not a plain number. Half of the world's keypads have a decimal comma. */
export function numberIn(text: string): number {
  return /^\d*[.,]?\d*$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

export function pauseIn({ at, minutes }: StopText, figures: Figures): Pause {
  return { km: figures.toMetric('distance', numberIn(at)), minutes: numberIn(minutes) };
}

/** The stops of a ride that is turned round: the café stays where it is. */
export function fromOtherEnd(stops: readonly StopText[], km: number, figures: Figures): StopText[] {
  return stops.map((stop) => {
    const pause = pauseIn(stop, figures);
    const onRoute = pause.km > 0 && pause.km < km;
    return onRoute ? { ...stop, at: figures.bare('distance', km - pause.km, 1) } : stop;
  });
}

/** A chosen duration was for one road at one effort, so it goes when either changes. */
export function changedForm(form: PlanForm, patch: Partial<PlanForm>): PlanForm {
  const next = { ...form, ...patch };
  const joinKm = ({ joining }: PlanForm): number | undefined =>
    joining?.far ? undefined : joining?.km;
  const sameRide =
    next.effort === form.effort &&
    next.direction === form.direction &&
    joinKm(next) === joinKm(form);
  return sameRide ? next : { ...next, duration: null };
}
