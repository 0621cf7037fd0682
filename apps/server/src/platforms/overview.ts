import { round } from '@cwg/advice';
import { instantOf, type Connection, type Connections } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import type { ConnectionRow } from './connections';
import { listPlatforms } from './platforms';

type Shown = Pick<Connection, 'status'>;

function whyUnfinished(row: ConnectionRow): Connection['unfinished'] {
  // Only a sync that ran to its end, or was refused, books the next.
  if (!row.problem || (row.due_at && !row.refused)) return null;
  return row.resume_at ? 'paused' : 'failed';
}

function toConnection(row: ConnectionRow & Shown, now: number): Connection {
  const leased = row.lease_until !== null && row.lease_until > instantOf(now);
  const { progress_done: done, progress_total: total } = row;
  return {
    id: row.id,
    userId: row.user_id,
    platform: row.platform,
    status: row.status,
    refused: row.refused === 1,
    externalAthleteId: row.athlete_id,
    lastSyncAt: row.last_sync_at,
    progress: leased && done !== null ? { done, total } : null,
    problem: row.problem,
    unfinished: whyUnfinished(row),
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
    .where('status', '!=', 'disconnected')
    .$narrowType<Shown>()
    .orderBy('platform')
    .execute();
  return {
    ...listPlatforms(platforms),
    connections: rows.map((row) => toConnection(row, now())),
    averageSpeedKmh: await averageSpeedKmh(db, userId),
  };
}
