import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Nothing says when an existing session was last used, so its 180 days start now.
  const now = sql.lit(new Date().toISOString());
  const statements = [
    sql`alter table sessions add column last_used_at text not null default ${now}`,
    sql`create table known_devices (
      user_id text not null references users (id) on delete cascade,
      device_id text not null,
      signed_in_at text not null,
      primary key (user_id, device_id)
    )`,
    sql`insert into known_devices (user_id, device_id, signed_in_at)
      select user_id, device_id, max(created_at) from sessions group by user_id, device_id`,
    sql`create table reset_codes (
      user_id text primary key references users (id) on delete cascade,
      code_hash text not null,
      expires_at text not null,
      spent integer not null
    )`,
  ];
  for (const statement of statements) await statement.execute(db);
}
