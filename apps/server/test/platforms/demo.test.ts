import { connectionsSchema } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { testServer } from '../support/test-server';
import { authorize, connect, submitApproval } from './browser';
import { routesOf, until } from './harness';

const athleteOn = (page) => page.match(/name="athlete"\s+value="(\d+)"/)[1];

test('the demo goes from Connect to a forecast on a route of each platform', async () => {
  const server = await testServer({ demo: true });
  const rider = await server.signIn();
  for (const { platform, configured } of (await server.get('/platforms')).body.platforms) {
    expect(configured).toBe(true);
    connectionsSchema.parse((await connect(rider, platform)).body);
    await until(async () => (await routesOf(rider))[0]?.platform).toBe(platform);
    const [{ id: routeId, hasElevation }] = (await rider.get('/routes')).body.routes;
    const ride = { routeId, startAt: server.now(), effort: 'easy', direction: 'forward' };
    expect(hasElevation).toBe(true);
    expect((await rider.post('/forecasts', ride)).status).toBe(201);
  }
  expect(server.logs).toEqual([]);
});

test('the web build is sent back to the address that the demo listens at', async () => {
  const server = await testServer({ demo: true });
  const { link, code } = await authorize(server, '/auth/platforms/komoot/start', {
    returnTo: 'web',
  });
  expect(link).toBe(`${server.url}/app/authorized?code=${code}`);
});

test('the page says that it is a stand-in, and gives each browser its own athlete', async () => {
  const server = await testServer({ demo: true });
  const { url } = (await server.post('/auth/platforms/strava/start')).body;
  const pageFor = async (cookie) => (await fetch(url, { headers: { cookie } })).text();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await pageFor('')).toContain('Strava stand-in');
  expect(athleteOn(await pageFor(''))).not.toBe(athleteOn(await pageFor('')));

  const cookie = (await submitApproval(url, { athlete: '77' })).headers.get('set-cookie');
  expect(athleteOn(await pageFor(cookie.split(';')[0]))).toBe('77');
});
