import {
  durationProblem,
  facing,
  Figures,
  joinedCourse,
  layOutRide,
  pauseProblem,
  returnProblem,
  timeRide,
  type Ride,
  type RideLayout,
} from '@cwg/advice';
import { instantOf, startTimeProblem, type ForecastRequest } from '@cwg/contracts';
import moment from 'moment-timezone';
import type { Rider } from '../accounts/sessions';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { storedCourse, storedLayout, type NamedRoute } from '../routes/stored-geometry';

export interface RequestedRide {
  route: NamedRoute;
  ride: Ride;
  /** The rider's units, on their device's clock. */
  figures: Figures;
}

function refuse(problem: string | null | undefined): void {
  if (problem) throw new ApiError('invalid', problem);
}

async function roadsFor(
  db: Database,
  userId: string,
  { routeId, direction, joinKm, returnAt }: ForecastRequest,
): Promise<{ route: NamedRoute; out: RideLayout; home?: RideLayout }> {
  if (joinKm === undefined) {
    const { layout: out, ...route } = await storedLayout(db, userId, routeId, direction);
    if (!returnAt) return { route, out };
    const back = direction === 'forward' ? 'reverse' : 'forward';
    return { route, out, home: (await storedLayout(db, userId, routeId, back)).layout };
  }
  const { course, ...route } = await storedCourse(db, userId, routeId);
  const ahead = joinedCourse(course, direction, joinKm);
  if (!ahead) throw new ApiError('invalid', 'That is the end of the route. Ride it the other way.');
  const home = returnAt ? layOutRide(facing(ahead, 'reverse')) : undefined;
  return { route, out: layOutRide(ahead), home };
}

/** The ride on its clock, or a refusal of a plan that nobody could ride. */
export async function requestedRide(
  db: Database,
  { user, preferences, timeZone }: Rider,
  request: ForecastRequest,
  now: number,
): Promise<RequestedRide> {
  const { effort, durationMin, stops: pauses = [] } = request;
  const startAt = Date.parse(request.startAt);
  refuse(startTimeProblem(startAt, now));
  const { route, out, home } = await roadsFor(db, user.id, request);

  const zone = moment.tz.zone(timeZone)!;
  const figures = new Figures({
    units: preferences.units,
    clock24: preferences.units === 'metric',
    startAt: instantOf(startAt),
    utcOffsetMin: (time) => -zone.utcOffset(time),
  });
  if (durationMin) refuse(durationProblem(durationMin, out.distanceKm, figures));
  for (const pause of pauses) refuse(pauseProblem(pause, out.distanceKm, figures));

  const ride = timeRide(
    { effort, preferences },
    { layout: out, startAt, durationMin, pauses },
    home && { layout: home, startAt: Date.parse(request.returnAt!) },
  );
  const [first, second] = ride.legs;
  if (second) refuse(returnProblem(second.startAt, first.finishAt, now, figures));
  return { route, ride, figures };
}
