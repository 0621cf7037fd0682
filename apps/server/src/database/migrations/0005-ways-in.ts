import { sql, type Kysely } from 'kysely';

const WAYS_IN = [
  sql`create table ways_in (
    platform text not null,
    athlete_id text not null,
    user_id text not null references users (id) on delete cascade,
    primary key (platform, athlete_id)
  )`,
  sql`create index ways_in_by_user on ways_in (user_id)`,
  sql`insert into ways_in (platform, athlete_id, user_id)
    select platform, athlete_id, user_id from connections`,
  // These rows stood for an account's last way in, not for access withdrawn on the platform.
  sql`update connections set status = 'disconnected' where status = 'revoked'`,
  sql`alter table authorizations add column claimed_until text`,
  sql`alter table authorizations add column outcome text`,
];

const SYNC = [
  sql`alter table connections add column refused integer not null default 0`,
  sql`update connections set refused = 1 where problem like '% refused access.%'`,
  sql`alter table connections add column history_read_at text`,
  sql`alter table connections add column history_pages integer not null default 0`,
  sql`alter table connections add column reads_day text`,
  sql`alter table connections add column reads integer not null default 0`,
  sql`alter table connections add column revocation_reports integer not null default 0`,
  sql`alter table connections add column next_check_at text`,
  sql`create index connections_to_check on connections (platform) where revocation_reports > 0`,
  sql`alter table activities add column in_doubt integer not null default 0`,
  sql`create table allowances (
    platform text primary key,
    quarter_ends_at text not null,
    quarter_limit integer not null,
    quarter_left integer not null,
    day_ends_at text not null,
    day_limit integer not null,
    day_left integer not null
  )`,
];

const ROUTE_ATHLETES = [
  sql`alter table routes add column athlete_id text`,
  sql`drop index routes_by_origin`,
  sql`create unique index routes_by_origin on routes (user_id, platform, athlete_id, external_id)
    where external_id is not null`,
  // A kept route does not name its athlete. An account had one athlete at a time and ids sort by
  // time, so it is the present one's if it lies among theirs, or if they were the last way in.
  sql`update routes set athlete_id = owner.athlete_id
    from (
      select c.user_id, c.platform, c.athlete_id, c.status, min(r.id) as oldest, max(r.id) as newest
      from connections c left join routes r on r.user_id = c.user_id and r.connection_id = c.id
      group by c.user_id, c.platform, c.athlete_id, c.status
    ) as owner
    where routes.user_id = owner.user_id and routes.platform = owner.platform
      and (owner.status = 'disconnected' or routes.id between owner.oldest and owner.newest)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of [...WAYS_IN, ...SYNC, ...ROUTE_ATHLETES]) await statement.execute(db);
}
