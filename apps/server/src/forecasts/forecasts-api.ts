import { forecastRequestSchema, startTimeProblem } from '@cwg/contracts';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import { z } from 'zod';
import { signedIn, type SignedIn } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import { checked, jsonBody, pageQuerySchema } from '../http/input';
import { JSON_TEXT } from '../http/json-text';
import { quotaExceeded, quotaOf } from '../quota/quota';
import type { Services } from '../services';
import {
  earlierAnswer,
  findForecast,
  forecastIndex,
  listForecasts,
  nextRide,
  saveForecast,
} from './forecast-store';
import { makeForecast, plannedRoute } from './make-forecast';
import { listPatterns, patternOf } from './patterns';

const keySchema = z.string().max(200, 'An Idempotency-Key has at most 200 characters.').optional();

export function forecastsApi(services: Services): Hono<SignedIn> {
  const { db, limits, now } = services;

  return new Hono<SignedIn>()
    .use(signedIn(services))
    .post('/', async (c) => {
      const { rider } = c.var;
      await limits.count('forecast', rider.user.id);
      const request = await jsonBody(c, forecastRequestSchema);
      const attempt = {
        idempotencyKey: checked(keySchema, c.req.header('idempotency-key') || undefined),
        request: JSON.stringify(request),
      };
      const earlier = await earlierAnswer(db, rider.user.id, attempt, now());
      if (earlier) return c.body(earlier, 201, JSON_TEXT);

      const problem = startTimeProblem(Date.parse(request.startAt), now());
      if (problem) throw new ApiError('invalid', problem);
      const route = await plannedRoute(db, rider.user.id, request);
      if (rider.user.plan === 'free' && quotaOf(rider, now()).remaining <= 0) throw quotaExceeded();

      const forecast = await makeForecast(services, rider, route, request);
      return c.body(await saveForecast(db, rider, forecast, attempt, now()), 201, JSON_TEXT);
    })
    .get('/', async (c) => {
      const page = checked(pageQuerySchema, c.req.query());
      return c.body(await listForecasts(db, c.var.rider.user.id, page, now()), 200, JSON_TEXT);
    })
    .get('/index', etag(), async (c) => c.json(await forecastIndex(db, c.var.rider.user.id)))
    .get('/next', async (c) =>
      c.body(await nextRide(db, c.var.rider.user.id, now()), 200, JSON_TEXT),
    )
    .get('/patterns', async (c) =>
      c.json({ patterns: await listPatterns(db, c.var.rider.user.id) }),
    )
    .get('/patterns/:routeId', async (c) =>
      c.json(await patternOf(db, c.var.rider.user.id, c.req.param('routeId'))),
    )
    .get('/:id', async (c) => {
      const forecast = await findForecast(db, c.var.rider.user.id, c.req.param('id'), now());
      return c.body(forecast, 200, JSON_TEXT);
    });
}
