import { Hono } from 'hono';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../src/http/listen';
import { MAX_REPLY_BYTES } from '../../src/platforms/platform-http';
import { CALL_TIMEOUT_MS } from '../../src/platforms/sync/athlete-api';
import { MAX_PAGES } from '../../src/platforms/sync/listing';
import { CALLS, platformWorld, routes, routesOf, settled, sync } from './harness';

const pageLinkingTo = (href) => Response.json({ _links: { next: { href } } });

test.each([
  ['a next link', pageLinkingTo],
  ['a redirect', (url) => Response.redirect(url)],
])('%s to another origin is not followed', async (_what, reply) => {
  let visits = 0;
  const elsewhere = await listen(
    new Hono().all('*', (c) => c.json(++visits)),
    '127.0.0.1',
    0,
  );
  onTestFinished(elsewhere.close);
  const world = await platformWorld();
  const rider = await world.connected('komoot');
  world.answer(CALLS.routeList, () => reply(`${elsewhere.url}/tours`));
  expect((await sync(rider)).problem).toContain('Not everything');
  expect(visits).toBe(0);
  expect(await routesOf(rider)).toHaveLength(3);
});

test('a listing that never ends is given up', async () => {
  const world = await platformWorld();
  world.answer(CALLS.routeList, (c) => pageLinkingTo(c.req.url));
  const rider = await world.connected('komoot');
  expect((await settled(rider)).problem).toContain('Not everything');
  expect(world.count(CALLS.routeList)).toBe(MAX_PAGES + 1);
});

test('a reply may be 32 MB and no more', async () => {
  const world = await platformWorld();
  let size = MAX_REPLY_BYTES;
  world.answer(CALLS.routeList, () => new Response('[]'.padEnd(size)));
  const rider = await world.connected('intervals');
  expect((await settled(rider)).problem).toBeNull();
  size++;
  expect((await sync(rider)).problem).toContain('Not everything');
});

test('a platform that never answers is timed out', async () => {
  const world = await platformWorld();
  const rider = await world.connected('intervals');
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const listing = world.hold(CALLS.routeList);
  const syncing = sync(rider);
  await listing.reached;
  timers.mock.calls.find(([, delay]) => delay === CALL_TIMEOUT_MS)[0]();
  expect((await syncing).problem).toBe('intervals.icu did not answer. Try again later.');
});

test('a sync stops after three routes in a row get no reply', async () => {
  const world = await platformWorld();
  world.answer(CALLS.geometry, (c) => (c.env.incoming.socket.destroy(), 500));
  const rider = await world.connected('strava', { routes: routes(10) });
  expect((await settled(rider)).problem).toContain('did not answer');
  expect(world.count(CALLS.geometry)).toBe(3);
});

test("tokens and a platform's own words reach no answer, log or stored row", async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  world.answer(CALLS.routeList, (c) => c.json({ message: c.req.header('authorization') }, 500));
  const answer = await sync(rider);
  world.answer(CALLS.revoke, 503);
  const stored = await world.rows('connections');
  await rider.delete('/connections/strava?routes=keep');

  const exposed = JSON.stringify([answer, stored, await world.rows('revocations'), world.logs]);
  const [{ access, refresh }] = world.liveTokens('strava');
  expect(world.logs.join()).toContain('status 500');
  for (const secret of [access, refresh, 'stand-in-secret']) expect(exposed).not.toContain(secret);
});
