import type { ImportedRoute } from '@cwg/contracts';
import { lockUser } from '../accounts/users';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import type { Gpx } from './gpx/gpx-content';
import { routesOf } from './own-routes';
import { rebuildRoute } from './rebuild';
import { measureRoute, type RouteGeometry } from './route-geometry';
import { findRoute } from './route-list';
import { nameFromFile, tidyName } from './route-name';
import { replaceGeometry, saveRoute } from './route-store';
import { nextTurn } from './turns';

const FROM_FILE = {
  source: 'gpx',
  visibility: 'private',
  platform: null,
  connection_id: null,
  external_id: null,
} as const;

export interface ImportRequest {
  fileName?: string;
  track?: number;
}

/** A route that 0.1.0 stored has no fingerprint until it is rebuilt. */
async function rebuildNamesakes(db: Database, userId: string, name: string): Promise<void> {
  const namesakes = await routesOf(db, userId)
    .leftJoin('route_surveys', 'route_id', 'id')
    .where('name', '=', name)
    .where('version', 'is', null)
    .select('id')
    .execute();
  for (const { id } of namesakes) await rebuildRoute(db, id);
}

/** The same points under the same name. A file's own name on disk changes with each download. */
function earlierImport(
  trx: Database,
  userId: string,
  { fingerprint }: RouteGeometry,
  nameInFile: string,
): Promise<{ id: string; bytes: number } | undefined> {
  return routesOf(trx, userId)
    .innerJoin('route_surveys', 'route_surveys.route_id', 'id')
    .innerJoin('route_tracks', 'route_tracks.route_id', 'id')
    .where('source', '=', 'gpx')
    .where('fingerprint', '=', fingerprint)
    .$if(nameInFile !== '', (query) => query.where('name', '=', tidyName(nameInFile)))
    .select(({ fn }) => ['id', fn<number>('length', ['points']).as('bytes')])
    .orderBy('id')
    .executeTakeFirst();
}

export async function importRoute(
  { db, now }: Services,
  userId: string,
  gpx: Gpx,
  { fileName, track }: ImportRequest = {},
): Promise<ImportedRoute> {
  if (gpx.track.size === 0 && gpx.hasWaypoints) {
    throw new ApiError(
      'invalid',
      'This file has no track, only waypoints. Export the ride itself.',
    );
  }
  const geometry = await measureRoute(gpx.track, track);
  const { choice } = geometry;
  const nameInFile = geometry.name || (choice && choice.chosen > 1 ? '' : gpx.name);
  const which = choice && choice.chosen > 1 ? ` (${choice.chosen})` : '';
  const name = nameInFile || tidyName(nameFromFile(fileName) || gpx.name) + which;
  await rebuildNamesakes(db, userId, tidyName(name));

  // The write cannot be split, so it gets a turn to itself.
  await nextTurn();
  const { id, earlier } = await db.transaction().execute(async (trx) => {
    // A retry can arrive while the first try is still being stored.
    await lockUser(trx, userId);
    const earlier = await earlierImport(trx, userId, geometry, nameInFile);
    const origin = { ...FROM_FILE, user_id: userId, name };
    // 0.1.0 stored a route without its times, which the cleaning can use.
    if (earlier && earlier.bytes < geometry.points.length) {
      await replaceGeometry(trx, earlier.id, geometry);
    }
    return { id: earlier?.id ?? (await saveRoute(trx, origin, geometry, now())), earlier };
  });
  await nextTurn();
  return { ...(await findRoute(db, userId, id)), choice, alreadyImported: earlier && true };
}
