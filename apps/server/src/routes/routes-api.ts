import { GPX_TOO_LARGE, MAX_GPX_BYTES, type Route } from '@cwg/contracts';
import { Hono } from 'hono';
import { stream } from 'hono/streaming';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { signedIn, type SignedIn } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import { checked, pageQuerySchema } from '../http/input';
import { JSON_TEXT } from '../http/json-text';
import type { Services } from '../services';
import { readGpx, type Gpx } from './gpx/read-gpx';
import { measureRoute } from './route-geometry';
import {
  deleteRoute,
  listRoutes,
  ownRoute,
  routeNotFound,
  saveRoute,
  toRoute,
} from './route-store';
import { SAMPLE_ROUTE_NAME, sampleTrack } from './sample-route';
import { pointsAsJson } from './stored-points';

const FROM_FILE = {
  source: 'gpx',
  visibility: 'private',
  platform: null,
  connection_id: null,
  external_id: null,
} as const;

function nameFromFile(fileName = ''): string {
  return fileName
    .split(/[\\/]/)
    .at(-1)!
    .replace(/(\.(gpx|xml|txt))+$/i, '');
}

export function routesApi(services: Services): Hono<SignedIn> {
  const { db, limits, now, settings } = services;

  const add = async (user_id: string, { track, name }: Gpx): Promise<Route> => {
    const geometry = measureRoute(track);
    // Measuring and storing each take a while on a long recording; other requests go in between.
    await nextTurn();
    const origin = { ...FROM_FILE, user_id, name };
    return db.transaction().execute((trx) => saveRoute(trx, origin, geometry, now()));
  };

  return new Hono<SignedIn>()
    .use(signedIn(services))
    .post('/', async (c) => {
      const userId = c.var.rider.user.id;
      await limits.count('import', userId);
      if (Number(c.req.header('content-length')) > MAX_GPX_BYTES) {
        throw new ApiError('too_large', GPX_TOO_LARGE);
      }
      // Cancelling the upload would close the connection before a refusal could be sent.
      const { track, name } = await readGpx(c.req.raw.body!.values({ preventCancel: true }));
      const gpx = { track, name: name || nameFromFile(c.req.query('fileName')) };
      return c.json(await add(userId, gpx), 201);
    })
    .post('/sample', async (c) => {
      if (!settings.demo) return c.notFound();
      const gpx = { track: sampleTrack(), name: SAMPLE_ROUTE_NAME };
      return c.json(await add(c.var.rider.user.id, gpx), 201);
    })
    .get('/', async (c) => {
      const page = checked(pageQuerySchema, c.req.query());
      return c.json(await listRoutes(db, c.var.rider.user.id, page));
    })
    .get('/:id', async (c) => {
      const route = ownRoute(db, c.var.rider.user.id, c.req.param('id'));
      if (c.req.query('points') === 'false') {
        return c.json(toRoute(await route.selectAll().executeTakeFirstOrThrow(routeNotFound)));
      }
      const row = await route
        .innerJoin('route_tracks', 'route_id', 'id')
        .selectAll('routes')
        .select(['piece_starts', 'points'])
        .executeTakeFirstOrThrow(routeNotFound);
      c.header('Content-Type', JSON_TEXT['Content-Type']);
      // Streamed, since a long recording would otherwise hold up every other request.
      return stream(c, async (answer) => {
        const fields = JSON.stringify(toRoute(row)).slice(0, -1);
        await answer.write(`${fields},"pieceStarts":${row.piece_starts},"points":[`);
        for (const points of pointsAsJson(row.points)) {
          if (answer.aborted) return;
          await answer.write(points);
          await nextTurn();
        }
        await answer.write(']}');
      });
    })
    .get('/:id/course', async (c) => {
      const { course } = await ownRoute(db, c.var.rider.user.id, c.req.param('id'))
        .innerJoin('route_tracks', 'route_id', 'id')
        .select('course')
        .executeTakeFirstOrThrow(routeNotFound);
      return c.body(course, 200, JSON_TEXT);
    })
    .delete('/:id', async (c) => {
      await deleteRoute(db, c.var.rider.user.id, c.req.param('id'), now());
      return c.body(null, 204);
    });
}
