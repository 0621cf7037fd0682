import {
  defaultDurationMin,
  durationProblem,
  hillFactorOf,
  hillyDurationMin,
  joinedCourse,
  lastPoint,
  pauseProblem,
  returnProblem,
  ridingMinutes,
  type Figures,
} from '@cwg/advice';
import {
  durationSchema,
  instantOf,
  MINUTE_MS,
  pauseSchema,
  startTimeProblem,
  type ForecastRequest,
  type Preferences,
  type Route,
} from '@cwg/contracts';
import { timeIn } from '@/localization/dates';
import { strings } from '@/localization/strings';
import {
  durationText,
  numberIn,
  pauseIn,
  returnTime,
  type DurationText,
  type PlanForm,
} from './plan-form';

const words = strings.plan;

type Problem = string | null;

/** What a form amounts to. */
export interface RidePlan {
  /** Null when the rider joins at the very end. */
  distanceKm: number | null;
  duration: DurationText;
  flatMin: number;
  /** A longer duration to offer for the climbs. */
  hillyMin: number | null;
  /** NaN while the start, the duration or a stop cannot be read. */
  arrivalAt: number;
  problems: { start: Problem; duration: Problem; stops: Problem[]; rideHome: Problem };
  /** Null while anything is wrong. */
  request: ForecastRequest | null;
}

interface Circumstances {
  route: Route;
  preferences: Preferences;
  figures: Figures;
  now: number;
}

function minutesOf(duration: DurationText): number {
  const [hours, minutes] = [numberIn(duration.hours), numberIn(duration.minutes)];
  // "1.30" hours could mean two things.
  if (!Number.isInteger(hours)) return NaN;
  return durationSchema.safeParse(hours * 60 + minutes).data ?? NaN;
}

export function planRide(
  form: PlanForm,
  { route, preferences, figures, now }: Circumstances,
): RidePlan {
  const { effort, direction } = form;
  const joining = form.joining?.far ? null : form.joining;
  const ahead = joining && joinedCourse(joining.course, direction, joining.km);
  const km = ahead ? lastPoint(ahead).km : route.distanceKm;
  const hillFactor = ahead ? hillFactorOf(ahead) : route.hillFactor[direction];
  const flatMin = defaultDurationMin(km, effort, preferences);
  const hillyMin = hillyDurationMin(flatMin, hillFactor);

  const durationMin = form.duration ? minutesOf(form.duration) : flatMin;
  const stops = form.stops.map((stop) => pauseIn(stop, figures));
  const startAt = timeIn(route.timeZone, form.day, form.time);
  const returnAt = returnTime(route.timeZone, form);
  const awayMin = stops.reduce(
    (sum, { minutes }) => sum + minutes,
    ridingMinutes(durationMin, flatMin, hillFactor),
  );
  const arrivalAt = startAt + awayMin * MINUTE_MS;

  const problems: RidePlan['problems'] = {
    start: startAt ? startTimeProblem(startAt, now) : words.noTime,
    duration: durationMin ? durationProblem(durationMin, km, figures) : words.badDuration,
    stops: stops.map(
      (stop) =>
        pauseSchema.safeParse(stop).error?.issues[0]?.message ?? pauseProblem(stop, km, figures),
    ),
    rideHome: null,
  };
  const isSound = (): boolean => !Object.values(problems).flat().some(Boolean);
  if (returnAt !== undefined && isSound()) {
    problems.rideHome = returnAt ? returnProblem(returnAt, arrivalAt, now, figures) : words.noTime;
  }

  const distanceKm = joining && !ahead ? null : km;
  return {
    distanceKm,
    duration: form.duration ?? durationText(flatMin),
    flatMin,
    hillyMin: hillyMin !== null && hillyMin > (durationMin || 0) ? hillyMin : null,
    arrivalAt,
    problems,
    request:
      isSound() && distanceKm !== null
        ? {
            routeId: route.id,
            startAt: instantOf(startAt),
            effort,
            direction,
            durationMin: form.duration ? durationMin : undefined,
            joinKm: joining?.km,
            stops: stops.length > 0 ? stops : undefined,
            returnAt: returnAt ? instantOf(returnAt) : undefined,
          }
        : null,
  };
}
