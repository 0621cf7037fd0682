import { sql, type Kysely } from 'kysely';
import moment from 'moment-timezone';

const BATCH = 200;

const STATEMENTS = [
  sql`create table planned_rides (
    user_id text not null,
    day text not null,
    route_id text not null,
    forecast_id text not null,
    start_at text not null,
    last_start_at text not null,
    ends_at text not null,
    primary key (user_id, day, route_id),
    foreign key (user_id, forecast_id) references forecasts (user_id, id) on delete cascade
  )`,
  sql`create index planned_rides_by_forecast on planned_rides (user_id, forecast_id)`,
  sql`create table ride_feedback (
    user_id text not null,
    forecast_id text not null,
    feedback text not null,
    offset_step integer not null,
    primary key (user_id, forecast_id),
    foreign key (user_id, forecast_id) references forecasts (user_id, id) on delete cascade
  )`,
  sql`drop index forecasts_by_start`,
];

type Row = Record<'user_id' | 'id' | 'route_id' | 'request' | 'digest' | 'body', string> & {
  time_zone: string | null;
};

interface Body {
  routeName: string;
  startAt: string;
  segments: { etaAt: string }[];
}

async function upgrade(db: Kysely<unknown>, row: Row): Promise<void> {
  const body = JSON.parse(row.body) as Body;
  const { routeName, startAt, segments } = body;
  const day = moment.tz(startAt, row.time_zone ?? 'UTC').format('YYYY-MM-DD');
  const endsAt = segments.at(-1)!.etaAt;
  const plan = { day, startAt, lastStartAt: startAt, endsAt };
  const digest = JSON.stringify({ ...JSON.parse(row.digest), routeName, plan });
  const isThis = sql`user_id = ${row.user_id} and id = ${row.id}`;
  await sql`update forecasts set digest = ${digest} where ${isThis}`.execute(db);

  // Without where the rider joined the route, an update would forecast another ride.
  const { joinKm } = JSON.parse(row.request) as { joinKm?: number };
  if (joinKm !== undefined) {
    const joined = JSON.stringify({ ...body, joinKm });
    await sql`update forecasts set body = ${joined} where ${isThis}`.execute(db);
  }
  await sql`insert into planned_rides
    values (${row.user_id}, ${day}, ${row.route_id}, ${row.id}, ${startAt}, ${startAt}, ${endsAt})
    on conflict (user_id, day, route_id) do update set forecast_id = excluded.forecast_id,
      start_at = excluded.start_at, last_start_at = excluded.last_start_at, ends_at = excluded.ends_at
  `.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
  for (let last = { user_id: '', id: '' }; ;) {
    const { rows } = await sql<Row>`select user_id, id, route_id, request, digest, body,
        (select max(time_zone) from sessions where sessions.user_id = forecasts.user_id) as time_zone
      from forecasts where (user_id, id) > (${last.user_id}, ${last.id})
      order by user_id, id limit ${BATCH}`.execute(db);
    if (rows.length === 0) return;
    for (const row of rows) await upgrade(db, row);
    last = rows.at(-1)!;
  }
}
