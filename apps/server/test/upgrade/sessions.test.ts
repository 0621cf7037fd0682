import { DAY_MS, instantOf } from '@cwg/contracts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { RELEASED, upgradedServer } from './released';

const LIFE_MS = 180 * DAY_MS;

test('a session of 0.1.0, however old, has 180 days from the upgrade', async () => {
  const before = Date.now();
  const server = await upgradedServer({
    change: ({ sessions }) => sessions.forEach((row) => (row.created_at = instantOf(0))),
  });
  server.setNow(instantOf(before + LIFE_MS - 1));
  expect((await server.as('pro').get('/me')).status).toBe(200);
  server.setNow(instantOf(Date.now() + LIFE_MS));
  expect((await server.as('trial').get('/me')).status).toBe(401);
});

test('a device that signed in to 0.1.0, even twice, is known to its account', async () => {
  const server = await upgradedServer({
    change: ({ sessions }) => sessions.push({ ...sessions[0], token_hash: 'a second sign-in' }),
  });
  const { login } = RELEASED.riders.everything;
  const signIn = async (given) =>
    (await server.post('/auth/signin', { ...login, ...given })).status;
  const stranger = { deviceId: randomUUID(), password: 'not the password' };
  for (let guess = 0; guess < 10; guess++) await signIn(stranger);
  expect([await signIn(stranger), await signIn({})]).toEqual([429, 200]);
});
