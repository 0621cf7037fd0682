import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sampleWeather } from '../src/weather/sample-weather';
import { riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

const atOnce = async (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const statusesOf = (answers) => answers.map(({ status }) => status).sort();
const quotaOf = async (rider) => (await rider.get('/me')).body.quota;

/** Holds each call in its weather, past the first look at the quota, until all are there. */
async function overlapping(count, call) {
  const { forRide } = sampleWeather;
  const waiting = [];
  const held = vi.spyOn(sampleWeather, 'forRide').mockImplementation(async (extent) => {
    await new Promise((release) => {
      if (waiting.push(release) === count) for (const go of waiting) go();
    });
    return forRide(extent);
  });
  onTestFinished(() => held.mockRestore());
  return atOnce(count, call).finally(() => held.mockRestore());
}
const onSampleWeather = () => testServer({ demo: true, settings: { WEATHER_FIXTURE: '' } });

describe('the weekly quota', () => {
  test('is exact when calls overlap, also across the turn of the week', async () => {
    const server = await onSampleWeather();
    const rider = await riderWithRoute(server);
    for (const weeks of [1, 2]) {
      const answers = await overlapping(35, () => rider.forecast());
      expect(statusesOf(answers)).toEqual([...Array(20).fill(201), ...Array(15).fill(402)]);
      expect((await rider.get('/forecasts?limit=100')).body.forecasts).toHaveLength(20 * weeks);
      const { remaining, resetsAt } = await quotaOf(rider);
      expect(remaining).toBe(0);
      server.setNow(resetsAt);
    }
  });

  test.each([
    ['Europe/Berlin', '2027-01-06T08:00:00Z', '2027-01-10T23:00:00.000Z'],
    ['Europe/Berlin', '2027-03-24T08:00:00Z', '2027-03-28T22:00:00.000Z'],
    ['America/New_York', '2027-11-03T08:00:00Z', '2027-11-08T05:00:00.000Z'],
    ['Pacific/Auckland', '2027-01-10T10:59:00Z', '2027-01-10T11:00:00.000Z'],
  ])('in %s, from %s, refills at %s', async (timeZone, now, resetsAt) => {
    const server = await testServer({ now });
    const rider = await riderWithRoute(server, { timeZone });
    await rider.forecast();
    server.setNow(new Date(Date.parse(resetsAt) - 1).toISOString());
    expect(await quotaOf(rider)).toEqual({ limit: 20, remaining: 19, resetsAt });
    server.setNow(resetsAt);
    expect(await rider.remaining()).toBe(20);
    await atOnce(3, () => rider.forecast());
    expect(await rider.remaining()).toBe(17);
  });

  test('belongs to the device, not the account', async () => {
    const server = await testServer();
    const first = await riderWithRoute(server);
    await first.forecast();
    await first.delete('/account');
    const { deviceId, email } = first.login;
    expect(
      await (await riderWithRoute(server, { deviceId: deviceId.toUpperCase() })).remaining(),
    ).toBe(19);
    expect(await (await riderWithRoute(server, { email })).remaining()).toBe(20);
  });

  test('is not refilled by a change of time zone, east or west', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server, { timeZone: 'America/Los_Angeles' });
    await rider.forecast();
    server.setNow('2027-01-10T12:00:00Z');
    await rider.patch('/auth/session', { timeZone: 'Pacific/Kiritimati' });
    expect(await rider.remaining()).toBe(19);

    // The new week begins, and the device moves to where it is still Sunday.
    server.setNow('2027-01-11T08:00:00Z');
    await rider.patch('/auth/session', { timeZone: 'Pacific/Pago_Pago' });
    await rider.forecast();
    server.setNow('2027-01-11T12:00:00Z');
    expect(await quotaOf(rider)).toMatchObject({
      remaining: 19,
      resetsAt: '2027-01-18T11:00:00.000Z',
    });
  });
});

describe('an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'one tap' };

  test('spends one unit however often it is sent, even the last unit', async () => {
    const rider = await riderWithRoute(await onSampleWeather());
    await atOnce(19, () => rider.forecast());
    const answers = [
      ...(await overlapping(5, () => rider.forecast({}, key))),
      await rider.forecast({}, key),
    ];
    expect(statusesOf(answers)).toEqual(Array(6).fill(201));
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await rider.remaining()).toBe(0);
  });

  test('gets its first answer even when the weather or the route has since gone', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const first = (await rider.forecast({}, key)).body;
    server.setWeather({ error: true });
    expect((await rider.forecast({}, key)).body).toEqual(first);
    await rider.delete(`/routes/${first.routeId}`);
    expect((await rider.forecast({}, key)).body).toEqual(first);
    expect(await rider.remaining()).toBe(19);
  });

  test('works again after a failure, is refused for another ride, and is each rider’s own', async () => {
    const server = await testServer();
    const [rider, other] = [await riderWithRoute(server), await riderWithRoute(server)];
    server.setWeather({ error: true });
    await rider.forecast({}, key);
    server.setWeather({});
    expect((await rider.forecast({}, key)).status).toBe(201);
    expect((await rider.forecast({ effort: 'hard' }, key)).status).toBe(422);
    expect((await other.forecast({}, key)).body.userId).toBe(other.user.id);
  });
});

describe('the trial', () => {
  test('is given once to an account and once to a device', async () => {
    const server = await testServer();
    const rider = await server.signIn();
    expect(statusesOf(await atOnce(4, () => rider.post('/trial')))).toEqual([200, 409, 409, 409]);

    const sameDevice = await server.signIn({ deviceId: rider.login.deviceId });
    const sameAccount = await server.signIn({ email: rider.login.email });
    for (const again of [sameDevice, sameAccount]) {
      expect(again.user.trialEligible).toBe(false);
      expect((await again.post('/trial')).status).toBe(409);
    }
    // Neither refusal used up the other half.
    const fresh = await server.signIn({
      email: sameDevice.login.email,
      deviceId: sameAccount.login.deviceId,
    });
    expect((await fresh.post('/trial')).status).toBe(200);
  });

  test('tells a second tap that it is running, for as long as it is', async () => {
    const server = await testServer();
    const rider = await server.signIn();
    const refusals = async (count) =>
      (await atOnce(count, () => rider.post('/trial'))).flatMap(({ body }) => body.error ?? []);
    const running = { code: 'conflict', message: 'Your free trial is already running.' };
    expect(await refusals(3)).toEqual([running, running]);
    server.setNow('2027-01-20T07:59:59.999Z');
    expect(await refusals(1)).toEqual([running]);
    expect((await rider.get('/me')).body.user.trialEndsAt).toBe('2027-01-20T08:00:00.000Z');
    server.setNow('2027-01-20T08:00:00Z');
    expect((await refusals(1))[0].message).toContain('already had');
  });
});

describe('Pro', () => {
  test('cannot be had without billing, whatever the app says', async () => {
    const rider = await (await testServer()).signIn({ plan: 'pro' });
    expect((await rider.get('/billing/price')).status).toBe(503);
    expect((await rider.post('/billing/purchase', { status: 'active' })).status).toBe(503);
    await rider.patch('/preferences', { plan: 'pro' });
    expect((await rider.get('/me')).body.user.plan).toBe('free');
  });

  test('lifts the quota for a year, which buying twice does not stretch', async () => {
    const server = await testServer({ settings: { BILLING: 'local' } });
    const rider = await riderWithRoute(server);
    const bought = (await rider.post('/billing/purchase')).body;
    expect(statusesOf(await atOnce(25, () => rider.forecast()))).toEqual(Array(25).fill(201));
    for (const later of ['2027-05-01', '2027-09-01', '2028-01-06T07:59:59Z']) {
      server.setNow(later);
      expect((await rider.post('/billing/purchase')).body).toEqual(bought);
    }
    server.setNow('2028-01-06T08:00:00Z');
    expect((await rider.get('/billing/entitlement')).body.entitlement.status).toBe('expired');
    expect((await rider.get('/me')).body.user.plan).toBe('free');
    expect((await rider.post('/billing/purchase')).body.entitlement.status).toBe('active');
  });
});
