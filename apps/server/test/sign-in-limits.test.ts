import { instantOf } from '@cwg/contracts';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../src/http/rate-limits';
import { newLogin } from './support/client';
import { testServer } from './support/test-server';

const WRONG = 'not the password';

/** A server behind a proxy, with the named limits lowered so that they are quick to reach. */
async function limitedServer(lowered = {}) {
  for (const [name, points] of Object.entries(lowered)) {
    const real = LIMITS[name];
    LIMITS[name] = { ...real, points };
    onTestFinished(() => void (LIMITS[name] = real));
  }
  const server = await testServer({ settings: { TRUST_PROXY: 'true' } });
  const from = async (address, login) =>
    (await server.post('/auth/signin', login, { 'x-forwarded-for': address })).status;
  const inTurn = async (count, call) => {
    const statuses = [];
    for (let turn = 0; turn < count; turn++) statuses.push(await call(turn));
    return statuses;
  };
  return { ...server, from, inTurn };
}

const onNewDevice = (login, given = {}) => ({ ...login, deviceId: randomUUID(), ...given });
const times = (count, status) => Array(count).fill(status);

test.each([
  ['a known', (login) => login],
  ['a new', onNewDevice],
])('%s device gets ten wrong passwords for an account, even sent at once', async (_, on) => {
  const server = await testServer({ demo: true });
  const { login } = await server.signIn();
  const guess = () => server.post('/auth/signin', { ...on(login), password: WRONG });
  const statuses = (await Promise.all(Array.from({ length: 12 }, guess))).map(
    ({ status }) => status,
  );
  expect(statuses.sort()).toEqual([...times(10, 401), 429, 429]);
  const locked = await server.post('/auth/signin', on(login));
  expect([locked.status, Number(locked.headers.get('retry-after')) > 0]).toEqual([429, true]);
  expect((await server.post('/auth/signin', newLogin())).status).toBe(200);
});

test('a stranger’s guesses lock only their own address, whatever they forge', async () => {
  const { signIn, from, inTurn } = await limitedServer();
  const { login } = await signIn();
  await inTurn(10, (n) => from(`forged-${n}, stranger`, onNewDevice(login, { password: WRONG })));
  expect(await from('forged, stranger', onNewDevice(login))).toBe(429);
  expect(await from('owner', onNewDevice(login))).toBe(200);
});

test('no guesses by others lock the owner out of a device that they have used', async () => {
  const { signIn, from, inTurn } = await limitedServer({ accountGuess: 12, signIn: 10 });
  const owner = await signIn();
  const stranger = await signIn();
  await owner.post('/auth/signout');
  const guess = (address) =>
    from(address, { ...owner.login, deviceId: stranger.login.deviceId, password: WRONG });
  expect(await inTurn(11, () => guess('café'))).toEqual([...times(10, 401), 429]);
  expect(await inTurn(3, (n) => guess(`elsewhere-${n}`))).toEqual([401, 401, 429]);

  expect(await from('café', owner.login)).toBe(200);
  // The owner's sign-in gave the guessers nothing back.
  expect(await guess('yet another place')).toBe(429);
});

test('right passwords use up no allowance of wrong ones', async () => {
  const { signIn, from, inTurn } = await limitedServer({ accountGuess: 3 });
  const { login } = await signIn();
  expect(await inTurn(11, () => from('home', login))).toEqual(times(11, 200));
  expect(await inTurn(11, () => from('home', onNewDevice(login)))).toEqual(times(11, 200));
});

test('an account knows the last ten of its devices', async () => {
  const server = await limitedServer({ accountGuess: 1 });
  const logins = await server.inTurn(11, async () => {
    server.setNow(instantOf(Date.parse(server.now()) + 1));
    return (await server.signIn({ email: 'ada@example.com' })).login;
  });
  await server.from('stranger', onNewDevice(logins[0], { password: WRONG }));
  expect([await server.from('home', logins[0]), await server.from('home', logins[1])]).toEqual([
    429, 200,
  ]);
});

test.each([
  ['a wrong password', (login) => onNewDevice(login, { password: WRONG }), times(10, 401)],
  ['an unknown address', () => newLogin({ email: 'x@example.com', create: false }), times(5, 404)],
  ['new accounts', () => newLogin(), times(4, 200)],
])('one client’s refused retries of %s leave its neighbours alone', async (_, retry, allowed) => {
  const { signIn, from, inTurn } = await limitedServer({ signIn: 11, signUp: 4, unknownEmail: 5 });
  const [client, neighbour] = [await signIn(), await signIn()];
  expect(await inTurn(30, () => from('office', retry(client.login)))).toEqual([
    ...allowed,
    ...times(30 - allowed.length, 429),
  ]);
  expect(await from('office', onNewDevice(neighbour.login))).toBe(200);
});

test('an address’s sign-ins are bounded, and one refused there counts as no guess', async () => {
  const { signIn, from, inTurn } = await limitedServer({ signIn: 3, accountGuess: 2 });
  const { login } = await signIn();
  expect(await inTurn(4, () => from('scanner', newLogin({ create: false })))).toEqual([
    404, 404, 404, 429,
  ]);
  await inTurn(5, () => from('scanner', onNewDevice(login, { password: WRONG })));
  expect(await from('home', onNewDevice(login))).toBe(200);
  expect(await inTurn(4, () => from('home', login))).toEqual([200, 200, 200, 429]);
});
