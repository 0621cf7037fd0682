import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  sql`create table authorizations (
    state_hash text primary key,
    platform text not null,
    user_id text references users (id) on delete cascade,
    verifier_hash text not null,
    expires_at text not null,
    code_hash text unique,
    approval text
  )`,
  sql`create table connections (
    id text primary key,
    user_id text not null references users (id) on delete cascade,
    platform text not null,
    athlete_id text not null,
    status text not null,
    tokens text,
    scope text not null,
    last_sync_at text,
    due_at text,
    resume_at text,
    problem text,
    lease_id text,
    lease_until text,
    progress_done integer,
    progress_total integer,
    unique (user_id, platform),
    unique (platform, athlete_id)
  )`,
  sql`create index connections_to_resume on connections (resume_at) where resume_at is not null`,
  sql`create table route_versions (
    connection_id text not null references connections (id) on delete cascade,
    external_id text not null,
    version text not null,
    unusable integer not null,
    primary key (connection_id, external_id)
  )`,
  sql`create table activities (
    connection_id text not null references connections (id) on delete cascade,
    external_id text not null,
    route_id text,
    started_at text not null,
    duration_min integer not null,
    avg_speed_kmh double precision not null,
    primary key (connection_id, external_id)
  )`,
  sql`create table revocations (
    id text primary key,
    platform text not null,
    athlete_mark text not null,
    tokens text not null,
    created_at text not null,
    retry_at text not null
  )`,
  sql`alter table routes add column dismissed integer not null default 0`,
  sql`create unique index routes_by_origin on routes (user_id, platform, external_id)
    where external_id is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
