import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  sql`create table users (
    id text primary key,
    email text unique,
    password_hash text,
    preferences text not null,
    trial_started_at text,
    created_at text not null
  )`,
  sql`create table devices (
    id text primary key,
    week_ends_at text not null,
    forecasts_used integer not null,
    trial_used integer not null
  )`,
  sql`create table sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    device_id text not null references devices (id),
    time_zone text not null,
    created_at text not null
  )`,
  sql`create index sessions_by_user on sessions (user_id)`,
  sql`create table subscriptions (
    user_id text primary key references users (id) on delete cascade,
    store text not null,
    period_end text not null
  )`,
  sql`create table routes (
    id text primary key,
    user_id text not null references users (id) on delete cascade,
    source text not null,
    platform text,
    connection_id text,
    external_id text,
    name text not null,
    distance_km double precision not null,
    elevation_gain_m double precision,
    hill_factor_forward double precision not null,
    hill_factor_reverse double precision not null,
    visibility text not null,
    created_at text not null,
    deleted_at text
  )`,
  sql`create index routes_by_user on routes (user_id, id)`,
  sql`create table route_layouts (
    route_id text not null references routes (id) on delete cascade,
    direction text not null,
    layout text not null,
    primary key (route_id, direction)
  )`,
  sql`create table route_tracks (
    route_id text primary key references routes (id) on delete cascade,
    course text not null,
    piece_starts text not null,
    points bytea not null
  )`,
  // A forecast outlives its route, so route_id is not a reference.
  sql`create table forecasts (
    id text not null,
    user_id text not null references users (id) on delete cascade,
    route_id text not null,
    idempotency_key text,
    request text not null,
    start_at text not null,
    fetched_at text not null,
    digest text not null,
    body text not null,
    primary key (user_id, id)
  )`,
  sql`create unique index forecasts_by_key on forecasts (user_id, idempotency_key)
    where idempotency_key is not null`,
  sql`create index forecasts_by_start on forecasts (user_id, start_at, id desc)`,
  sql`create index forecasts_by_route on forecasts (user_id, route_id, id)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
