import { sql, type Kysely } from 'kysely';

// No route is read here, so that a server with many starts at once. Each gets its row when next
// used. The row hangs on the points, and so goes whenever any version of the server replaces them.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table route_surveys (
    route_id text primary key references route_tracks (route_id) on delete cascade,
    version integer not null,
    time_zone text not null,
    notices text not null,
    fingerprint text not null
  )`.execute(db);
  await sql`create index route_surveys_by_fingerprint on route_surveys (fingerprint)`.execute(db);
}
