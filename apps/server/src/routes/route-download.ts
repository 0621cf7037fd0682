import type { Route } from '@cwg/contracts';
import type { Database } from '../database/schema';
import { routeNotFound } from './own-routes';
import { pointsAsJson } from './stored-points';
import { nextTurn } from './turns';

/** Text that is made and not yet sent. */
const BUFFERED_BYTES = 1024 * 1024;

/** The most memory that sending this route's points holds. */
export async function downloadBytes(db: Database, { id }: Route): Promise<number> {
  const { bytes } = await db
    .selectFrom('route_tracks')
    .select(({ fn }) => fn<number>('length', ['points']).as('bytes'))
    .where('route_id', '=', id)
    .executeTakeFirstOrThrow(routeNotFound);
  return bytes + BUFFERED_BYTES;
}

async function* withPoints(fields: object, points: Uint8Array): AsyncIterable<string> {
  yield JSON.stringify({ ...fields, points: [] }).slice(0, -']}'.length);
  for (const text of pointsAsJson(points)) {
    yield text;
    await nextTurn();
  }
  yield ']}';
}

/** The route with its points as recorded, in parts, so that a long one holds up no other request. */
export async function routeAsJson(db: Database, route: Route): Promise<AsyncIterable<string>> {
  await nextTurn();
  const { piece_starts, points } = await db
    .selectFrom('route_tracks')
    .select(['piece_starts', 'points'])
    .where('route_id', '=', route.id)
    .executeTakeFirstOrThrow(routeNotFound);
  return withPoints({ ...route, pieceStarts: JSON.parse(piece_starts) }, points);
}
