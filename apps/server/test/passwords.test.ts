import { HOUR_MS, instantOf } from '@cwg/contracts';
import * as argon2 from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { issueResetCode } from '../src/accounts/password-reset';
import { authorize } from './platforms/browser';
import { clientFor, newLogin } from './support/client';
import { NOW, testServer } from './support/test-server';

vi.mock('@node-rs/argon2', async (original) => {
  const { hash, verify } = await original();
  return { hash: vi.fn(hash), verify: vi.fn(verify) };
});

/** Runs `meanwhile` in the middle of the next hashing or checking of a password. */
function during(step, meanwhile) {
  const real = argon2[step].getMockImplementation();
  argon2[step].mockImplementationOnce((...given) => meanwhile().then(() => real(...given)));
}

const NEW = 'a brand new password';
const statusOf = async (call) => (await call).status;

async function onTwoDevices() {
  const server = await testServer();
  const phone = await server.signIn();
  const { email, password: old } = phone.login;
  const tablet = await server.signIn({ email });
  return {
    ...{ server, phone, tablet, email, old },
    opens: async (password) =>
      (await statusOf(server.post('/auth/signin', newLogin({ email, password })))) === 200,
    change: (rider, currentPassword = old, newPassword = NEW) =>
      statusOf(rider.put('/auth/password', { currentPassword, newPassword })),
    issue: () => issueResetCode(server.db, email, Date.parse(NOW)),
    reset: (code, given = {}) =>
      server.post('/auth/reset', { ...phone.login, code, password: NEW, ...given }),
  };
}

describe('changing the password', () => {
  test('keeps this session, ends the account’s others, and is safe to repeat', async () => {
    const { server, phone, tablet, old, opens, change } = await onTwoDevices();
    const stranger = await server.signIn();
    expect([await change(phone), await change(phone)]).toEqual([204, 204]);
    const calls = [phone, tablet, stranger].map((rider) => statusOf(rider.get('/me')));
    expect(await Promise.all(calls)).toEqual([200, 401, 200]);
    expect([await opens(old), await opens(NEW)]).toEqual([false, true]);
  });

  test('needs the current one, which a stolen token cannot guess at length', async () => {
    const { phone, tablet, old, opens, change } = await onTwoDevices();
    const wrong = { currentPassword: 'wrong', newPassword: NEW };
    expect((await phone.put('/auth/password', wrong)).body.error.code).toBe('wrong_password');
    expect(await change(phone, old, '1234567')).toBe(422);
    // Either field can hold a guess, so each call counts twice.
    for (let call = 1; call < 5; call++) expect(await change(phone, 'wrong')).toBe(401);
    expect(await change(phone)).toBe(429);
    expect([await statusOf(tablet.get('/me')), await opens(old)]).toEqual([200, true]);
  });

  test('is refused for an account that has none', async () => {
    const server = await testServer({ demo: true });
    const approval = await authorize(server, '/auth/platforms/strava/start');
    const { token } = (await server.post('/auth/platforms/redeem', newLogin(approval))).body;
    const change = { currentPassword: 'none', newPassword: NEW };
    expect(await statusOf(clientFor(server.url, token).put('/auth/password', change))).toBe(409);
  });

  test('stops a sign-in with the old one that is under way', async () => {
    const { phone, old, opens, change } = await onTwoDevices();
    during('verify', () => change(phone));
    expect(await opens(old)).toBe(false);
  });

  test('is not undone by a change under way on a device that it signs out', async () => {
    const { phone, tablet, old, opens, change } = await onTwoDevices();
    during('hash', () => change(phone));
    expect(await change(tablet, old, 'an intruder’s password')).toBe(401);
    expect(await opens(NEW)).toBe(true);
  });

  test('succeeds for a slow call and for the retry that overtakes it', async () => {
    const { phone, opens, change } = await onTwoDevices();
    during('hash', async () => expect(await change(phone)).toBe(204));
    expect([await change(phone), await opens(NEW)]).toEqual([204, true]);
  });
});

describe('a reset code', () => {
  test('sets the password, signs in, and ends every other session', async () => {
    const { server, phone, tablet, old, opens, issue, reset } = await onTwoDevices();
    const code = await issue();
    const stored = await server.db.selectFrom('reset_codes').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(code.slice(-4));
    expect(await opens(old)).toBe(true);

    const { token, user } = (await reset(code)).body;
    expect(user.id).toBe(phone.user.id);
    const riders = [clientFor(server.url, token), phone, tablet];
    expect(await Promise.all(riders.map((rider) => statusOf(rider.get('/me'))))).toEqual([
      200, 401, 401,
    ]);
    expect([await opens(old), await opens(NEW)]).toEqual([false, true]);
  });

  test('works once, though a retry of the same reset signs in', async () => {
    const { opens, issue, reset } = await onTwoDevices();
    const code = await issue();
    during('hash', async () => expect(await statusOf(reset(code))).toBe(200));
    expect(await statusOf(reset(code, { password: 'a slower password' }))).toBe(422);
    expect(await statusOf(reset(code, { password: 'a later password' }))).toBe(422);
    expect([await statusOf(reset(code)), await opens(NEW)]).toEqual([200, true]);
  });

  test('lasts 24 hours', async () => {
    const { server, issue, reset } = await onTwoDevices();
    const code = await issue();
    server.setNow(instantOf(Date.parse(NOW) + 24 * HOUR_MS));
    expect((await reset(code)).body.error.message).toContain('24 hours');
    server.setNow(instantOf(Date.parse(NOW) + 24 * HOUR_MS - 1));
    expect(await statusOf(reset(code))).toBe(200);
  });

  test('opens only its own account, and ends with a newer code or a new password', async () => {
    const { server, phone, old, change, issue, reset } = await onTwoDevices();
    const [older, newer] = [await issue(), await issue()];
    const other = await server.signIn();
    expect(await statusOf(reset(older))).toBe(422);
    for (const email of [other.login.email, `${randomUUID()}@example.com`]) {
      expect(await statusOf(reset(newer, { email }))).toBe(422);
    }
    await change(phone, old, 'remembered after all');
    expect(await statusOf(reset(newer))).toBe(422);
  });

  test('may be typed loosely, after any number of wrong passwords and codes', async () => {
    const { server, phone, issue, reset } = await onTwoDevices();
    let code = '';
    while (!/0.*1.*1/.test(code)) code = await issue();
    for (let guess = 0; guess < 12; guess++) {
      await server.post('/auth/signin', { ...phone.login, password: `forgotten ${guess}` });
      await reset(`WRONG-${guess}`);
    }
    const typed = code.replace('0', 'O').replace('1', 'I').replace('1', 'L').replaceAll('-', ' ');
    expect(await statusOf(reset(typed.toLowerCase()))).toBe(200);
    expect(await statusOf(server.post('/auth/signin', { ...phone.login, password: NEW }))).toBe(
      200,
    );
  });
});
