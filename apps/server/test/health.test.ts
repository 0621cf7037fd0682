import { HOUR_MS } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { healthApi } from '../src/health/health-api';
import { NOW, testServer } from './support/test-server';

test('/health says when the weather is a stand-in, or missing', async () => {
  const [fixed, none] = [
    await testServer(),
    await testServer({ settings: { WEATHER_FIXTURE: '' } }),
  ];
  expect((await fixed.get('/health')).body).toEqual({ status: 'ok', weather: { standIn: true } });
  expect((await none.get('/health')).body).toEqual({ status: 'ok', weather: null });
});

test('/health gives the weather’s age and reach', async () => {
  const { db } = await testServer();
  const now = Date.parse(NOW);
  const weather = { reach: () => ({ issuedAt: now - 7.5 * HOUR_MS, until: now + 40 * HOUR_MS }) };
  const answer = await healthApi({ db, weather, now: () => now }).request('/health');
  expect((await answer.json()).weather).toMatchObject({ ageHours: 7.5, reachHours: 40 });
});

test('/health is 503 for as long as the database does not answer', async () => {
  const server = await testServer();
  await server.db.schema.alterTable('users').renameTo('away').execute();
  const { status, body } = await server.get('/health');
  expect([status, body.error.code, body.weather]).toEqual([503, 'unavailable', { standIn: true }]);
  await server.db.schema.alterTable('away').renameTo('users').execute();
  expect((await server.get('/health')).status).toBe(200);
});
