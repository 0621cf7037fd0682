import { DAY_MS, HOUR_MS, instantOf } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { issueResetCode } from '../src/accounts/password-reset';
import { NOW, testServer } from './support/test-server';

const after = (ms) => instantOf(Date.parse(NOW) + ms);
const statusOf = async (rider) => (await rider.get('/me')).status;

test('a session ends after 180 days unused, and each use gives it 180 more', async () => {
  const server = await testServer();
  const [used, unused] = [await server.signIn(), await server.signIn()];
  server.setNow(after(180 * DAY_MS - 1));
  expect(await statusOf(used)).toBe(200);
  server.setNow(after(180 * DAY_MS));
  expect((await unused.get('/me')).body.error.code).toBe('unauthorized');
  server.setNow(after(360 * DAY_MS - 2));
  expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 401]);
});

test('its use is written down once an hour, not on every call', async () => {
  const server = await testServer();
  const rider = await server.signIn();
  const notedAfterCallAt = async (ms) => {
    server.setNow(after(ms));
    await rider.get('/me');
    return (await server.db.selectFrom('sessions').selectAll().executeTakeFirst()).last_used_at;
  };
  expect(await notedAfterCallAt(HOUR_MS - 1)).toBe(NOW);
  expect(await notedAfterCallAt(HOUR_MS)).toBe(after(HOUR_MS));
});

test('ended sessions and expired reset codes are cleared away, and live ones are not', async () => {
  const server = await testServer();
  const ended = await server.signIn();
  await issueResetCode(server.db, ended.login.email, Date.parse(after(179 * DAY_MS)));
  server.setNow(after(1));
  const live = await server.signIn();
  await issueResetCode(server.db, live.login.email, Date.parse(after(179 * DAY_MS + 1)));

  await testServer({ settings: server.environment, now: after(180 * DAY_MS) });
  for (const table of ['sessions', 'reset_codes']) {
    const rows = await server.db.selectFrom(table).select('user_id').execute();
    expect(rows).toEqual([{ user_id: live.user.id }]);
  }
});
