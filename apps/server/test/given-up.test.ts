import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sampleWeather } from '../src/weather/sample-weather';
import { riderWithRoute } from './support/rides';
import { serverProcesses } from './support/server-processes';
import { testServer } from './support/test-server';

/** Sends a whole request for a forecast, and gives the way to hang up on it. */
async function ask(server, { token, route }) {
  const ride = { routeId: route.id, startAt: server.now(), effort: 'easy', direction: 'forward' };
  const options = { method: 'POST', agent: false, headers: { authorization: `Bearer ${token}` } };
  const call = request(`${server.url}/forecasts`, options);
  await once(call.end(JSON.stringify(ride)), 'finish');
  return () => once(call.destroy(), 'error');
}

/** The next forecast ends after the one that was given up, and must be the only one. */
async function expectNothingSpent(rider) {
  const { id } = (await rider.forecast()).body;
  const { forecasts } = (await rider.get('/forecasts/index')).body;
  expect([forecasts, await rider.remaining()]).toEqual([[{ id, feedback: null }], 19]);
}

describe('a forecast spends and stores nothing when the rider gave up', () => {
  test('while its weather was read', async () => {
    const server = await testServer({ demo: true, settings: { WEATHER_FIXTURE: '' } });
    const rider = await riderWithRoute(server);
    const { forRide } = sampleWeather;
    const slow = vi.spyOn(sampleWeather, 'forRide');
    onTestFinished(() => slow.mockRestore());
    const reading = new Promise((reached) =>
      slow.mockImplementationOnce((extent) => new Promise(reached).then(() => forRide(extent))),
    );

    const hangUp = await ask(server, rider);
    const giveWeather = await reading;
    await hangUp();
    await rider.get('/me');
    giveWeather();
    await expectNothingSpent(rider);
    expect(server.logs).toEqual([]);
  });

  test.skipIf(process.platform === 'win32')('while the server stood still', async () => {
    const server = await (await serverProcesses())();
    const rider = await riderWithRoute(server);
    process.kill(server.pid, 'SIGSTOP');
    const hangUp = await ask(server, rider);
    await hangUp();
    process.kill(server.pid, 'SIGCONT');
    await expectNothingSpent(rider);
  });
});
