import { DAY_MS, HORIZON_MS, instantOf, START_GRACE_MS } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database, Tables } from '../database/schema';
import type { Digest } from './digest';

/** After this long, a rider no longer remembers how a ride felt. */
const ASK_WITHIN_MS = 3 * DAY_MS;

type Stored = Tables['forecasts'];

/** Makes a forecast the plan for its route and day, unless a later one is. */
export async function planRide(
  trx: Database,
  { id, user_id, route_id }: Pick<Stored, 'id' | 'user_id' | 'route_id'>,
  { plan }: Digest,
): Promise<void> {
  await sql`
    insert into planned_rides
      (user_id, day, route_id, forecast_id, start_at, last_start_at, ends_at)
    values (${user_id}, ${plan.day}, ${route_id}, ${id}, ${plan.startAt},
      ${plan.lastStartAt}, ${plan.endsAt})
    on conflict (user_id, day, route_id) do update set
      forecast_id = excluded.forecast_id, start_at = excluded.start_at,
      last_start_at = excluded.last_start_at, ends_at = excluded.ends_at
    where planned_rides.forecast_id < excluded.forecast_id`.execute(trx);
}

/** After a deletion, the latest forecast that is left for that route and day is the plan. */
export async function replanRide(
  trx: Database,
  { user_id, route_id, digest }: Pick<Stored, 'user_id' | 'route_id' | 'digest'>,
): Promise<void> {
  const { day, startAt } = (JSON.parse(digest) as Digest).plan;
  const near = await trx
    .selectFrom('forecasts')
    .select(['id', 'digest'])
    .where('user_id', '=', user_id)
    .where('route_id', '=', route_id)
    .where('start_at', '>', instantOf(Date.parse(startAt) - 2 * DAY_MS))
    .where('start_at', '<', instantOf(Date.parse(startAt) + 2 * DAY_MS))
    .orderBy('id', 'desc')
    .execute();
  for (const { id, digest: text } of near) {
    const other = JSON.parse(text) as Digest;
    if (other.plan.day === day) return planRide(trx, { id, user_id, route_id }, other);
  }
}

/** The ids of the forecasts for rides to come, soonest first, and of the last ride if it is unrated. */
export async function plannedRides(
  db: Database,
  userId: string,
  now: number,
): Promise<{ upcoming: string[]; unrated: string | undefined }> {
  const oldestDay = instantOf(now - HORIZON_MS - ASK_WITHIN_MS - DAY_MS);
  const rides = await db
    .selectFrom('planned_rides as ride')
    .innerJoin('routes', 'routes.id', 'ride.route_id')
    .leftJoin('ride_feedback as said', (join) =>
      join
        .onRef('said.forecast_id', '=', 'ride.forecast_id')
        .onRef('said.user_id', '=', 'ride.user_id'),
    )
    .select(['ride.forecast_id as id', 'last_start_at', 'ends_at', 'feedback'])
    .where('ride.user_id', '=', userId)
    .where('day', '>=', oldestDay)
    .where('ends_at', '>=', instantOf(now - ASK_WITHIN_MS))
    .where('routes.deleted_at', 'is', null)
    .orderBy('start_at')
    .orderBy('ride.forecast_id', 'desc')
    .execute();

  const isOver = ({ ends_at }: { ends_at: string }): boolean => Date.parse(ends_at) <= now;
  const upcoming = rides.filter(
    (ride) =>
      !ride.feedback && !isOver(ride) && Date.parse(ride.last_start_at) >= now - START_GRACE_MS,
  );
  const last = rides.findLast(isOver);
  return { upcoming: upcoming.map(({ id }) => id), unrated: last?.feedback ? undefined : last?.id };
}
