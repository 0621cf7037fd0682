import { round } from '@cwg/advice';
import { instantOf, type Connection, type Connections } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import type { ConnectionRow } from './connections';
import { listPlatforms } from './platforms';

function toConnection(row: ConnectionRow, now: number): Connection {
  const syncing = row.lease_until !== null && row.lease_until > instantOf(now);
  return {
    id: row.id,
    userId: row.user_id,
    platform: row.platform,
    status: row.status,
    refused: false,
    externalAthleteId: row.athlete_id,
    lastSyncAt: row.last_sync_at,
    progress: syncing ? { done: row.progress_done ?? 0, total: row.progress_total } : null,
    problem: row.problem,
  };
}

/** All the distance over all the time, so that short rides do not weigh more than they took. */
async function averageSpeedKmh(db: Database, userId: string): Promise<number | null> {
  const { speed } = await db
    .selectFrom('activities')
    .innerJoin('connections', 'connections.id', 'connection_id')
    .where('user_id', '=', userId)
    .select(sql<number | null>`sum(avg_speed_kmh * duration_min) / sum(duration_min)`.as('speed'))
    .executeTakeFirstOrThrow();
  return speed === null ? null : round(speed, 1);
}

export async function connectionsOf(services: Services, userId: string): Promise<Connections> {
  const { db, now, platforms } = services;
  const rows = await db
    .selectFrom('connections')
    .selectAll()
    .where('user_id', '=', userId)
    .where('status', '!=', 'revoked')
    .orderBy('platform')
    .execute();
  return {
    ...listPlatforms(platforms),
    connections: rows.map((row) => toConnection(row, now())),
    averageSpeedKmh: await averageSpeedKmh(db, userId),
  };
}
