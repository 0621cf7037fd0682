import { describe, expect, test } from 'vitest';
import { riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

describe('for a phone in Los Angeles and a route in Switzerland', () => {
  async function traveller() {
    const server = await testServer();
    return { server, rider: await riderWithRoute(server, { timeZone: 'America/Los_Angeles' }) };
  }

  test.each([{}, { joinKm: 10 }])('a forecast of %j names the route’s zone', async (plan) => {
    const { rider } = await traveller();
    expect((await rider.forecast(plan)).body.timeZone).toBe('Europe/Zurich');
  });

  test('reasons are on the phone’s clock', async () => {
    const { server, rider } = await traveller();
    server.setWeather({
      overrides: [{ from: '2027-01-06T09:00:00Z', precipProbPct: 100, precipMmH: 2 }],
    });
    const rainReason = async () =>
      (await rider.forecast()).body.recommendation.items.find(({ item }) => item === 'rain-jacket')
        .reason;
    expect(await rainReason()).toMatch(/ 00:\d\d/);
    await rider.patch('/auth/session', { timeZone: 'Europe/Zurich' });
    expect(await rainReason()).toMatch(/ 09:\d\d/);
  });

  test('a plan replaces another of the same day where the route is', async () => {
    const { rider } = await traveller();
    const plan = async (local) =>
      (await rider.forecast({ startAt: `2027-01-${local}:00+01:00` })).body.id;
    const dayBefore = await plan('06T23:59');
    await plan('07T00:00');
    const meant = await plan('07T23:59');
    const { forecast, laterIds } = (await rider.get('/forecasts/next')).body;
    expect([forecast.id, ...laterIds]).toEqual([dayBefore, meant]);
  });
});
