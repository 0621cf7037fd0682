import {
  feedbackRequestSchema,
  forecastRequestSchema,
  type Forecast,
  type NextRide,
} from '@cwg/contracts';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import { z } from 'zod';
import { signedIn, type SignedIn } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import { hasHungUp } from '../http/hung-up';
import { checked, jsonBody, pageQuerySchema } from '../http/input';
import { JSON_TEXT } from '../http/json-text';
import { quotaExceeded, quotaOf } from '../quota/quota';
import type { Services } from '../services';
import { recordFeedback } from './feedback';
import {
  deleteForecast,
  earlierAnswer,
  findForecast,
  forecastIndex,
  forecastNotFound,
  listForecasts,
  saveForecast,
} from './forecast-store';
import { makeForecast } from './make-forecast';
import { listPatterns, patternOf } from './patterns';
import { plannedRides } from './planned-rides';
import { requestedRide } from './requested-ride';

const keySchema = z.string().max(200, 'An Idempotency-Key has at most 200 characters.').optional();

type Call = SignedIn & { Bindings: HttpBindings };

export function forecastsApi(services: Services): Hono<Call> {
  const { db, limits, now } = services;

  return new Hono<Call>()
    .use(signedIn(services))
    .post('/', async (c) => {
      const { rider } = c.var;
      await limits.count('forecast', rider.user.id);
      const request = await jsonBody(c, forecastRequestSchema);
      const attempt = {
        idempotencyKey: checked(keySchema, c.req.header('idempotency-key') || undefined),
        request: JSON.stringify(request),
      };
      try {
        const ride = await requestedRide(db, rider, request, now());
        if (rider.user.plan === 'free' && quotaOf(rider, now()).remaining <= 0)
          throw quotaExceeded();

        const forecast = await makeForecast(services, rider, ride, request);
        // A rider who gave up waiting pays nothing.
        if (await hasHungUp(c.env.incoming)) throw new ApiError('invalid', 'The call was cut off.');
        return c.body(await saveForecast(db, rider, forecast, attempt, now()), 201, JSON_TEXT);
      } catch (error) {
        // Saving finds a repeat by its key. One refused before then still gets its first answer.
        const earlier =
          error instanceof ApiError && (await earlierAnswer(db, rider.user.id, attempt, now()));
        if (!earlier) throw error;
        return c.json(earlier, 201);
      }
    })
    .get('/', async (c) => {
      const page = checked(pageQuerySchema, c.req.query());
      return c.json(await listForecasts(db, c.var.rider.user.id, page, now()));
    })
    .get('/index', etag(), async (c) => c.json(await forecastIndex(db, c.var.rider.user.id)))
    .get('/next', async (c) => {
      const userId = c.var.rider.user.id;
      const open = async (id: string | undefined): Promise<Forecast | null> =>
        (id && (await findForecast(db, userId, id, now()))) || null;
      const { upcoming, unrated } = await plannedRides(db, userId, now());
      const [soonest, ...laterIds] = upcoming;
      const next: NextRide = {
        forecast: await open(soonest),
        laterIds,
        unrated: await open(unrated),
      };
      return c.json(next);
    })
    .get('/patterns', async (c) =>
      c.json({ patterns: await listPatterns(db, c.var.rider.user.id) }),
    )
    .get('/patterns/:routeId', async (c) =>
      c.json(await patternOf(db, c.var.rider.user.id, c.req.param('routeId'))),
    )
    .get('/:id', async (c) => {
      const forecast = await findForecast(db, c.var.rider.user.id, c.req.param('id'), now());
      if (!forecast) throw forecastNotFound();
      return c.json(forecast);
    })
    .delete('/:id', async (c) => {
      await deleteForecast(db, c.var.rider.user.id, c.req.param('id'));
      return c.body(null, 204);
    })
    .put('/:id/feedback', async (c) => {
      const { felt } = await jsonBody(c, feedbackRequestSchema);
      const { id } = c.var.rider.user;
      return c.json({ preferences: await recordFeedback(db, id, c.req.param('id'), felt, now()) });
    })
    .put('/:id/skipped', async (c) => {
      const { id } = c.var.rider.user;
      const preferences = await recordFeedback(db, id, c.req.param('id'), 'skipped', now());
      return c.json({ preferences });
    });
}
