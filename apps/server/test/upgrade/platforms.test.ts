import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { authorize, connect } from '../platforms/browser';
import { connectionsOf, routesOf, settled } from '../platforms/harness';
import { RELEASED, upgradedServer } from './released';

const idOf = (rider) => RELEASED.riders[rider].answers['/me'].user.id;
const idsOf = async (rider) => (await routesOf(rider)).map(({ id }) => id).sort();
const syncedRows = (tables, rider) =>
  tables.routes
    .filter((row) => row.user_id === idOf(rider) && row.platform)
    .sort((a, b) => (a.id < b.id ? -1 : 1));

/** A row's id, after making it a kept route that the platform no longer lists. */
function keptAndGone(row) {
  Object.assign(row, { connection_id: null, external_id: row.id, deleted_at: null, dismissed: 0 });
  return row.id;
}

/** Adds a route that came in before or after all the others. */
function another(tables, like, digit) {
  const row = { ...like, id: like.id.replace(/^\w{8}/, digit.repeat(8)) };
  tables.routes.push(row);
  return row;
}

test.each([
  ['pro', 'strava', '1001', { connected: true, removable: true }],
  ['platformOnly', 'komoot', '1003', { connected: true, removable: false }],
  ['disconnected', 'strava', '1004', { connected: false, removable: false }],
])('the %s rider still signs in with %s', async (name, platform, athlete, way) => {
  const server = await upgradedServer({ demo: true });
  const rider = server.as(name);
  expect((await rider.get('/connections')).body).toMatchObject(
    RELEASED.riders[name].answers['/connections'],
  );
  expect((await rider.get('/account/ways-in')).body.platforms).toMatchObject([
    { platform, athleteId: athlete, ...way },
  ]);

  const before = await idsOf(rider);
  const approval = await authorize(server, `/auth/platforms/${platform}/start`, { athlete });
  const device = { deviceId: randomUUID(), timeZone: 'UTC' };
  const { body } = await server.post('/auth/platforms/redeem', { ...approval, ...device });
  expect(body.user.id).toBe(idOf(name));
  expect(await settled(rider)).toMatchObject({ status: 'connected', problem: null });
  expect(await idsOf(rider)).toEqual(before);
});

test('a connection that was refused asks to be reconnected', async () => {
  const problem = 'Strava refused access. Connect it again and allow routes and rides.';
  const server = await upgradedServer({
    change: (tables) =>
      Object.assign(
        tables.connections.find((row) => row.user_id === idOf('pro')),
        { problem },
      ),
  });
  expect(await connectionsOf(server.as('pro'))).toMatchObject([{ refused: true }]);
  expect(await connectionsOf(server.as('platformOnly'))).toMatchObject([{ refused: false }]);
});

test("routes kept from a last way in are that athlete's, and leave when gone", async () => {
  let gone;
  const change = (tables) =>
    (gone = keptAndGone(another(tables, syncedRows(tables, 'disconnected')[0], '0')));
  const rider = (await upgradedServer({ demo: true, change })).as('disconnected');
  const before = await idsOf(rider);
  expect(before).toContain(gone);
  await connect(rider, 'strava', { athlete: '1004' });
  await settled(rider);
  expect(await idsOf(rider)).toEqual(before.filter((id) => id !== gone));
});

test.each([
  ['pro', 'strava', '1001'],
  ['trial', 'intervals', '1002'],
])(
  "the %s rider's kept routes leave if gone from among the athlete's, and else stay",
  async (name, platform, athlete) => {
    let gone;
    const change = (tables) => {
      const rows = syncedRows(tables, name);
      const among = { ...rows[0], id: `${rows[0].id}-later` };
      tables.routes.push(among);
      gone = keptAndGone(among);
      for (const digit of ['0', 'f']) keptAndGone(another(tables, rows[0], digit));
    };
    const rider = (await upgradedServer({ demo: true, change })).as(name);
    const before = await idsOf(rider);
    expect(before).toContain(gone);
    await connect(rider, platform, { athlete });
    await settled(rider);
    expect(await idsOf(rider)).toEqual(before.filter((id) => id !== gone));

    await rider.delete(`/connections/${platform}?routes=delete`);
    expect((await routesOf(rider)).filter((route) => route.platform)).toEqual([]);
  },
);

test('kept routes of which an athlete lists none are left alone', async () => {
  const change = (tables) => syncedRows(tables, 'trial').forEach(keptAndGone);
  const rider = (await upgradedServer({ demo: true, change })).as('trial');
  const before = await idsOf(rider);
  await connect(rider, 'intervals', { athlete: '8' });
  await settled(rider);
  expect(await idsOf(rider)).toEqual(expect.arrayContaining(before));
  expect(await idsOf(rider)).toHaveLength(before.length + 2);
});
