import { ERROR_STATUS } from '@cwg/contracts';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { existsSync } from 'node:fs';
import { accountsApi } from './accounts/accounts-api';
import { riderFor, type SignedIn } from './accounts/sessions';
import { billingApi } from './billing/billing-api';
import { isOutage } from './database/outage';
import { forecastsApi } from './forecasts/forecasts-api';
import { healthApi } from './health/health-api';
import { ApiError } from './http/api-error';
import { MAX_JSON_BYTES } from './http/input';
import { webApp } from './http/web-app';
import { platformsApi } from './platforms/platforms-api';
import { routesApi } from './routes/routes-api';
import type { Services } from './services';

/** Compressing takes as long as making a forecast, which pays only on these. */
const LARGE_ANSWERS = ['/forecasts', '/forecasts/:id', '/routes', '/routes/:id/course'];

function refuse(c: Context, { code, message, retryAfterSeconds }: ApiError): Response {
  if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
  return c.json({ error: { code, message } }, ERROR_STATUS[code]);
}

const limitJson = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError: (c) => refuse(c, new ApiError('too_large', 'That request is over 64 KB.')),
});

export function createApi(services: Services, webRoot: string | undefined): Hono {
  const { settings, log } = services;
  const api = new Hono();

  api.use(
    secureHeaders({
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
  );
  if (settings.CORS_ORIGINS) api.use(cors({ origin: settings.CORS_ORIGINS, maxAge: 600 }));
  if (webRoot && existsSync(webRoot)) api.route('/', webApp(webRoot));

  api.use((c, next) => {
    c.header('Cache-Control', 'no-store');
    // A GPX upload is streamed under its own limit, and counting a body of known size is slow.
    const small =
      c.req.method === 'GET' || Number(c.req.header('content-length')) <= MAX_JSON_BYTES;
    return small || c.req.path === '/routes' ? next() : limitJson(c, next);
  });
  api.on('GET', LARGE_ANSWERS, compress());
  api.route('/', healthApi(services));
  api.route('/', accountsApi(services));
  api.route('/', billingApi(services));
  api.route('/', platformsApi(services));
  api.route('/routes', routesApi(services));
  api.route('/forecasts', forecastsApi(services));

  api.notFound((c) => refuse(c, new ApiError('not_found', 'There is nothing at this address.')));
  api.onError(async (error, c) => {
    if (error instanceof ApiError) return refuse(c, error);
    // The pattern, since a path can hold a webhook's key or an athlete's id.
    const call = { method: c.req.method, path: routePath(c) };
    if (isOutage(error)) {
      log.error({ ...call, reason: error.message }, 'database unavailable');
      return refuse(
        c,
        new ApiError('unavailable', 'The server is having trouble. Try again soon.'),
      );
    }
    if (c.req.raw.signal.aborted)
      return refuse(c, new ApiError('invalid', 'The call was cut off.'));
    // A write fails like this when the account is deleted while its call is under way.
    const { rider } = c.var as Partial<SignedIn['Variables']>;
    const gone: unknown = rider && (await riderFor(services, rider.tokenHash).catch((why) => why));
    if (gone instanceof ApiError) return refuse(c, gone);
    // Only the stack: a database error's other fields can quote a row.
    log.error({ ...call, stack: error.stack }, 'request failed');
    return refuse(c, new ApiError('internal', 'Something went wrong on our side. Try again.'));
  });
  return api;
}
