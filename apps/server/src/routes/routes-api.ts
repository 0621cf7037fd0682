import { GPX_TOO_LARGE, MAX_GPX_BYTES } from '@cwg/contracts';
import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { etag } from 'hono/etag';
import { stream } from 'hono/streaming';
import { finished } from 'node:stream';
import { z } from 'zod';
import { signedIn, type SignedIn } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import { checked, pageQuerySchema } from '../http/input';
import { JSON_TEXT } from '../http/json-text';
import type { Services } from '../services';
import { MAX_TRACK_BYTES } from './gpx/gpx-content';
import { readGpx } from './gpx/read-gpx';
import { importRoute } from './import-route';
import { downloadBytes, routeAsJson } from './route-download';
import { findRoute, listRoutes } from './route-list';
import { deleteRoute } from './route-store';
import { SAMPLE_ROUTE_NAME, sampleTrack } from './sample-route';
import { storedCourse } from './stored-geometry';
import { Transfers, type Transfer } from './transfers';

type Env = SignedIn & { Bindings: HttpBindings };

const trackRule = 'The track must be a whole number from 1.';
const importQuerySchema = z.object({
  fileName: z.string().optional(),
  track: z.coerce.number({ message: trackRule }).int(trackRule).min(1, trackRule).optional(),
});

const deleteQuerySchema = z.object({
  forecasts: z
    .enum(['keep', 'delete'], { message: 'Say forecasts=keep or forecasts=delete.' })
    .default('keep'),
});

export function routesApi(services: Services): Hono<Env> {
  const { db, limits, now, settings } = services;
  const transfers = new Transfers();
  const beginTransfer = (c: Context<Env>, bytes: number): Promise<Transfer> =>
    transfers.begin({
      userId: c.var.rider.user.id,
      bytes,
      signal: c.req.raw.signal,
      cutOff: () => void c.env.incoming.socket.destroy(),
    });

  return new Hono<Env>()
    .use(signedIn(services))
    .post('/', async (c) => {
      const userId = c.var.rider.user.id;
      await limits.count('import', userId);
      const request = checked(importQuerySchema, c.req.query());
      const length = Number(c.req.header('content-length') ?? MAX_GPX_BYTES);
      if (length > MAX_GPX_BYTES) throw new ApiError('too_large', GPX_TOO_LARGE);
      const transfer = await beginTransfer(c, Math.min(length, MAX_TRACK_BYTES));
      try {
        // Cancelling the upload would close the connection before a refusal could be sent.
        const gpx = await readGpx(transfer.watch(c.req.raw.body!.values({ preventCancel: true })));
        return c.json(await importRoute(services, userId, gpx, request), 201);
      } finally {
        transfer.end();
      }
    })
    .post('/sample', async (c) => {
      if (!settings.demo) return c.notFound();
      const gpx = { track: sampleTrack(), name: SAMPLE_ROUTE_NAME, hasWaypoints: false };
      return c.json(await importRoute(services, c.var.rider.user.id, gpx), 201);
    })
    .get('/', etag(), async (c) => {
      const page = checked(pageQuerySchema, c.req.query());
      return c.json(await listRoutes(db, c.var.rider.user.id, page));
    })
    .get('/:id', async (c) => {
      const route = await findRoute(db, c.var.rider.user.id, c.req.param('id'));
      if (c.req.query('points') === 'false') return c.json(route);
      const transfer = await beginTransfer(c, await downloadBytes(db, route));
      finished(c.env.outgoing, transfer.end);
      const json = await routeAsJson(db, route);
      c.header('Content-Type', JSON_TEXT['Content-Type']);
      return stream(c, async (answer) => {
        for await (const text of transfer.watch(json)) {
          if (answer.aborted || c.env.outgoing.destroyed) return;
          await answer.write(text);
        }
      });
    })
    .get('/:id/course', async (c) =>
      c.json((await storedCourse(db, c.var.rider.user.id, c.req.param('id'))).course),
    )
    .delete('/:id', async (c) => {
      const { forecasts } = checked(deleteQuerySchema, c.req.query());
      await deleteRoute(db, c.var.rider.user.id, c.req.param('id'), forecasts, now());
      return c.body(null, 204);
    });
}
