import { sql, type Kysely } from 'kysely';

const BATCH = 200;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table forecasts add column route_name text not null default ''`.execute(db);
  let last = { user_id: '', id: '' };
  for (;;) {
    const { rows } = await sql<
      typeof last & { body: string }
    >`select user_id, id, body from forecasts
      where (user_id, id) > (${last.user_id}, ${last.id}) order by user_id, id limit ${BATCH}`.execute(
      db,
    );
    if (rows.length === 0) return;
    for (const row of rows) {
      const { routeName } = JSON.parse(row.body) as { routeName: string };
      await sql`update forecasts set route_name = ${routeName}
        where user_id = ${row.user_id} and id = ${row.id}`.execute(db);
      last = row;
    }
  }
}
