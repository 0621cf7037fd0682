import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientFor } from '../support/client';
import { approve, authorize, connect } from './browser';
import { ATHLETE, CALLS, DAY, MINUTE, platformWorld, routesOf, settled, until } from './harness';

async function connecting(world) {
  const rider = await world.signIn();
  const approval = await authorize(rider, '/connections/strava/start', { athlete: ATHLETE });
  return { rider, redeem: (client = rider) => client.post('/connections/redeem', approval) };
}

async function signingIn({ server }) {
  const approval = await authorize(server, '/auth/platforms/strava/start', { athlete: ATHLETE });
  const request = { ...approval, deviceId: randomUUID(), timeZone: 'UTC' };
  return (changes = {}) => server.post('/auth/platforms/redeem', { ...request, ...changes });
}

const CONNECTED = { status: 200, body: { connections: [{ status: 'connected' }] } };

test('a repeated connect gives the present state for a day, and asks the platform nothing', async () => {
  const world = await platformWorld();
  const { rider, redeem } = await connecting(world);
  await redeem();
  await settled(rider);
  const reads = world.count(CALLS.stravaRead);
  expect(await redeem()).toMatchObject(CONNECTED);
  expect([world.count(CALLS.token), world.count(CALLS.stravaRead)]).toEqual([1, reads]);
  expect((await redeem(await world.signIn())).status).toBe(422);

  await rider.delete('/connections/strava?routes=keep');
  world.advance(DAY - 1);
  expect(await redeem()).toMatchObject({ status: 200, body: { connections: [] } });
  world.advance(1);
  expect((await redeem()).status).toBe(422);
});

test('a retry on another server waits for a first try that is still under way', async () => {
  const world = await platformWorld();
  const { rider, redeem } = await connecting(world);
  const elsewhere = clientFor((await world.addServer()).url, rider.token);
  const exchanging = world.hold(CALLS.token);
  const first = redeem();
  await exchanging.reached;
  const second = redeem(elsewhere);
  setTimeout(exchanging.release, 300);
  expect(await Promise.all([first, second])).toMatchObject([CONNECTED, CONNECTED]);
  expect(world.count(CALLS.token)).toBe(1);
});

test('a retry takes over from a server that died during the exchange', async () => {
  const world = await platformWorld();
  const { redeem } = await connecting(world);
  const claimed_until = new Date(Date.parse(world.now()) + 1).toISOString();
  await world.db.updateTable('authorizations').set({ claimed_until }).execute();
  const retry = redeem();
  world.advance(1);
  expect(await retry).toMatchObject(CONNECTED);
});

test('a connect that the platform did not finish can be tried again', async () => {
  const world = await platformWorld();
  const { redeem } = await connecting(world);
  const lift = world.answer(CALLS.token, 503);
  expect((await redeem()).status).toBe(503);
  lift();
  expect(await redeem()).toMatchObject(CONNECTED);
});

test('going back to the approval page and denying does not undo what a retry gets', async () => {
  const rider = await (await platformWorld()).signIn();
  const { url, verifier } = (await rider.post('/connections/strava/start')).body;
  const link = (await rider.get(await approve(url))).headers.get('location');
  const approval = { verifier, code: new URL(link).searchParams.get('code') };
  await rider.post('/connections/redeem', approval);
  await rider.get(await approve(url, { deny: true }));
  expect(await rider.post('/connections/redeem', approval)).toMatchObject(CONNECTED);
});

test('a repeated connect that was refused gives the same reason', async () => {
  const world = await platformWorld();
  await world.connected('strava');
  const { redeem } = await connecting(world);
  const { status, body } = await redeem();
  expect(status).toBe(409);
  expect(await redeem()).toMatchObject({ status, body });
});

test('a repeated sign-in opens the same account, for 10 minutes and on that device', async () => {
  const world = await platformWorld();
  const redeem = await signingIn(world);
  const { user } = (await redeem()).body;
  world.advance(10 * MINUTE - 1);
  const { token } = (await redeem()).body;
  expect((await clientFor(world.server.url, token).get('/me')).body.user).toEqual(user);
  expect((await redeem({ deviceId: randomUUID() })).status).toBe(422);
  expect((await redeem({ verifier: 'another' })).status).toBe(422);
  world.advance(1);
  expect((await redeem()).status).toBe(422);
});

test.each(['/account', `/account/ways-in/strava/${ATHLETE}`])(
  'a repeated sign-in opens nothing after DELETE %s',
  async (path) => {
    const world = await platformWorld();
    const redeem = await signingIn(world);
    const rider = clientFor(world.server.url, (await redeem()).body.token);
    await connect(rider, 'komoot');
    expect((await rider.delete(path)).status).toBeLessThan(300);
    expect((await redeem()).status).toBe(422);
  },
);

test('a disconnect can be repeated, and with the other choice', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  for (const [choice, left] of [
    ['keep', 3],
    ['keep', 3],
    ['delete', 0],
  ]) {
    const answer = await rider.delete(`/connections/strava?routes=${choice}`);
    expect(answer).toMatchObject({ status: 200, body: { connections: [] } });
    expect(await routesOf(rider)).toHaveLength(left);
  }
  await until(() => world.count(CALLS.revoke)).toBe(1);
});
