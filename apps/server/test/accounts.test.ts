import { DEFAULT_PREFERENCES, meSchema } from '@cwg/contracts';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { issueResetCode } from '../src/accounts/password-reset';
import { newLogin } from './support/client';
import { northboundGpx } from './support/gpx';
import { riderWithRoute } from './support/rides';
import { POSTGRES_URL } from './support/scratch-store';
import { testServer } from './support/test-server';

describe('sign-in', () => {
  test('creates the user once, whatever the case of the address or the number of calls', async () => {
    const server = await testServer();
    const emails = ['Ada@Example.com', ' ada@example.com ', 'ADA@EXAMPLE.COM'];
    const riders = await Promise.all(emails.map((email) => server.signIn({ email })));
    expect(new Set(riders.map(({ user }) => user.id)).size).toBe(1);
    const me = meSchema.parse((await riders[0].get('/me')).body);
    expect(me).toMatchObject({
      user: { email: 'ada@example.com' },
      preferences: DEFAULT_PREFERENCES,
    });
  });

  test('stores the password as Argon2id and the token hashed', async () => {
    const server = await testServer();
    const { token } = await server.signIn();
    const user = await server.db.selectFrom('users').selectAll().executeTakeFirst();
    expect(user.password_hash).toMatch(/^\$argon2id\$/);
    const sessions = await server.db.selectFrom('sessions').selectAll().execute();
    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  test('with `create` false makes no account, and still opens one that exists', async () => {
    const server = await testServer();
    const login = newLogin();
    const signIn = (create) => server.post('/auth/signin', { ...login, create });
    const unknown = await signIn(false);
    expect([unknown.status, unknown.body.error.code]).toEqual([404, 'not_found']);
    expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
    const { user } = (await signIn(true)).body;
    for (const create of [true, false]) expect((await signIn(create)).body.user).toEqual(user);
  });

  test.each([
    [{ email: 'nobody' }, /e-mail address like/],
    [{ password: '1234567' }, /at least 8/],
    [{ create: 'no' }, /^create: Expected boolean/],
    [{ deviceId: 'phone' }, /UUID/],
    [{ timeZone: 'Mars/Olympus' }, /IANA/],
    [{ timeZone: '__proto__' }, /IANA/],
    [{ timeZone: undefined }, /^timeZone: Required/],
  ])('refuses %j', async (fault, message) => {
    const { status, body } = await (await testServer()).post('/auth/signin', newLogin(fault));
    expect([status, body.error.message]).toEqual([422, expect.stringMatching(message)]);
  });

  test('sign-out revokes that token and no other', async () => {
    const server = await testServer();
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.login.email });
    expect((await phone.post('/auth/signout')).status).toBe(204);
    expect((await phone.get('/me')).body.error.code).toBe('unauthorized');
    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('preferences', () => {
  test('start in the device’s units, and concurrent changes all count', async () => {
    const rider = await (await testServer()).signIn({ units: 'imperial' });
    const patches = [{ comfortOffsetC: -3 }, { speedHardKmh: 33 }, { ownedItems: ['cap', 'cap'] }];
    await Promise.all(patches.map((patch) => rider.patch('/preferences', patch)));
    expect((await rider.get('/me')).body.preferences).toEqual({
      ...DEFAULT_PREFERENCES,
      units: 'imperial',
      comfortOffsetC: -3,
      speedHardKmh: 33,
      ownedItems: ['cap'],
    });
  });

  test.each([
    [{ comfortOffsetC: 3 }, { comfortOffsetC: 4 }],
    [{ speedEasyKmh: 5 }, { speedEasyKmh: 4.9 }],
    [{ speedEasyKmh: 60 }, { speedEasyKmh: 60.1 }],
    [{ ownedItems: [] }, { ownedItems: ['poncho'] }],
  ])('take %j and refuse %j', async (good, bad) => {
    const rider = await (await testServer()).signIn();
    expect((await rider.patch('/preferences', good)).body).toMatchObject(good);
    expect((await rider.patch('/preferences', bad)).status).toBe(422);
    expect((await rider.get('/me')).body.preferences).toMatchObject(good);
  });
});

describe('deleting the account', () => {
  test('leaves only the device’s quota and trial marks', async () => {
    const server = await testServer({ settings: { BILLING: 'local' } });
    const rider = await riderWithRoute(server);
    await rider.forecast();
    await rider.post('/trial');
    await rider.post('/billing/purchase');
    await issueResetCode(server.db, rider.login.email, Date.parse(server.now()));
    expect((await rider.delete('/account')).status).toBe(204);
    expect((await rider.get('/me')).status).toBe(401);

    const left = {};
    for (const { name } of await server.db.introspection.getTables()) {
      const rows = await server.db.selectFrom(name).selectAll().execute();
      if (rows.length > 0) left[name] = rows;
    }
    expect(left).toEqual({
      devices: [
        {
          id: rider.login.deviceId,
          forecasts_used: 1,
          trial_used: 1,
          week_ends_at: expect.any(String),
        },
      ],
    });
  });

  test('tells a retry that the account is gone, and never says so of one that is not', async () => {
    const server = await testServer();
    const [rider, signedOut, other] = await Promise.all([1, 2, 3].map(() => server.signIn()));
    const remove = async (who, { user } = who) =>
      (await who.delete(`/account?userId=${user.id}`)).status;
    expect(await Promise.all([remove(rider), remove(rider)])).toEqual([204, 204]);
    expect(await remove(rider)).toBe(204);
    expect((await rider.delete('/account')).status).toBe(401);

    await signedOut.post('/auth/signout');
    expect(await remove(signedOut)).toBe(401);
    expect(await remove(other, signedOut)).toBe(404);
    expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(2);
  });

  test.skipIf(POSTGRES_URL)('leaves no trace in the SQLite files', async () => {
    const server = await testServer();
    const riders = [];
    for (let number = 0; number < 30; number++) {
      const rider = await riderWithRoute(
        server,
        {},
        northboundGpx(20 + number, `Secret lane ${number}.`),
      );
      await rider.forecast();
      await rider.forecast();
      riders.push(rider);
    }
    const leaving = riders.filter((_, number) => number % 3 > 0);
    for (const rider of leaving) await rider.delete('/account');

    const { DATA_DIR } = server.environment;
    const bytes = Buffer.concat(
      readdirSync(DATA_DIR).map((file) => readFileSync(join(DATA_DIR, file))),
    );
    const traces = ({ user, route }) =>
      [user.email, user.id, route.name].filter((text) => bytes.includes(text));
    expect(traces(riders[0])).toHaveLength(3);
    expect(leaving.flatMap(traces)).toEqual([]);
  });
});
