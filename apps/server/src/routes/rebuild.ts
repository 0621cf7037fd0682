import type { RouteNotice } from '@cwg/contracts';
import { isOutage } from '../database/outage';
import type { Database } from '../database/schema';
import { GEOMETRY_VERSION, measureStoredRoute, type RouteGeometry } from './route-geometry';
import { replaceGeometry } from './route-store';
import { oneAtATime } from './turns';

// Calls that meet one old route together then rebuild it once, with one copy of its points.
const queue = oneAtATime();

export function isOutdated({ version }: { version: number | null }): boolean {
  return (version ?? 0) < GEOMETRY_VERSION;
}

interface Stored {
  course: string;
  version: number | null;
  notices: string | null;
}

function storedFor(db: Database, id: string): Promise<Stored | undefined> {
  return db
    .selectFrom('route_tracks')
    .leftJoin('route_surveys', 'route_surveys.route_id', 'route_tracks.route_id')
    .select(['course', 'version', 'notices'])
    .where('route_tracks.route_id', '=', id)
    .executeTakeFirst();
}

async function measureAgain(db: Database, id: string): Promise<RouteGeometry | undefined> {
  const row = await db
    .selectFrom('route_tracks')
    .select(['points', 'piece_starts'])
    .where('route_id', '=', id)
    .executeTakeFirst();
  return (
    row && measureStoredRoute({ points: row.points, pieceStarts: JSON.parse(row.piece_starts) })
  );
}

/** The file's other tracks were not stored, so the points cannot tell of them again. */
function withImportNotice(geometry: RouteGeometry, { notices }: Stored): RouteGeometry {
  const isOfImport = ({ kind }: RouteNotice): boolean => kind === 'other-tracks';
  const kept = (JSON.parse(notices ?? '[]') as RouteNotice[]).filter(isOfImport);
  if (kept.length === 0) return geometry;
  return { ...geometry, notices: [...kept, ...geometry.notices.filter((n) => !isOfImport(n))] };
}

function storeIfUnchanged(
  db: Database,
  id: string,
  before: Stored,
  geometry: RouteGeometry,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Locked, then read again: a sync, a deletion or another server may have come in between.
    await trx.updateTable('routes').set({ id }).where('id', '=', id).execute();
    const stored = await storedFor(trx, id);
    if (stored?.course !== before.course || !isOutdated(stored)) return;
    await replaceGeometry(trx, id, withImportNotice(geometry, stored));
  });
}

/**
 * This server's geometry for a route that another version measured, from its points. It replaces an
 * older one, and never a newer. Nothing when the route is gone, or is this version's by now.
 */
export function rebuildRoute(db: Database, id: string): Promise<RouteGeometry | undefined> {
  return queue(async () => {
    const before = await storedFor(db, id);
    if (!before || before.version === GEOMETRY_VERSION) return undefined;
    const measured = await measureAgain(db, id);
    if (!measured || !isOutdated(before)) return measured;

    await storeIfUnchanged(db, id, before, measured).catch((error: Error) => {
      // On a full disk, the read that met this route must still be answered.
      if (!isOutage(error)) throw error;
    });
    return measured;
  });
}
