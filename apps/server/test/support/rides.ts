import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';
import { northboundGpx } from './gpx';

/** Real files by other people, kept beside the project. Tests that need them skip without. */
export const SHARED_GPX = fileURLToPath(new URL('../../../../../shared/gpx/', import.meta.url));
export const hasSharedGpx = existsSync(SHARED_GPX);

export async function importRoute(rider, gpx: string | Uint8Array = northboundGpx(42)) {
  const { status, body } = await rider.post('/routes', gpx);
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

/** A signed-in rider with one route, and a way to forecast it from the server's present time. */
export async function riderWithRoute(server, login = {}, gpx = undefined) {
  const rider = await server.signIn(login);
  const route = await importRoute(rider, gpx);
  const forecast = (request = {}, headers = {}) =>
    rider.post(
      '/forecasts',
      {
        routeId: route.id,
        startAt: server.now(),
        effort: 'moderate',
        direction: 'forward',
        ...request,
      },
      headers,
    );
  const remaining = async () => (await rider.get('/me')).body.quota.remaining;
  return { ...rider, route, forecast, remaining };
}

export const itemsOf = (forecast) => forecast.recommendation.items.map(({ item }) => item);
