import { instantOf } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { testServer } from './support/test-server';
import { at, run, tempFolder } from './weather-files/folder-harness';
import { hoursFrom, writeRun } from './weather-files/generated-run';

test('/health says when the weather is a stand-in, or missing', async () => {
  const [fixed, none] = [
    await testServer(),
    await testServer({ settings: { WEATHER_FIXTURE: '' } }),
  ];
  expect((await fixed.get('/health')).body).toEqual({ status: 'ok', weather: { standIn: true } });
  expect((await none.get('/health')).body).toEqual({ status: 'ok', weather: null });
});

test('/health gives the age and reach of weather files, and null for an empty folder', async () => {
  const healthOn = async (WEATHER_DIR) => {
    const server = await testServer({ settings: { WEATHER_DIR }, now: instantOf(at(7.5)) });
    return (await server.get('/health')).body;
  };
  const dir = tempFolder();
  writeRun(dir, run({ hours: hoursFrom(0, 12) }));
  expect((await healthOn(dir)).weather).toEqual({
    issuedAt: instantOf(at(0)),
    until: instantOf(at(12)),
    ageHours: 7.5,
    reachHours: 4.5,
  });
  expect(await healthOn(tempFolder())).toEqual({ status: 'ok', weather: null });
});

test('/health is 503 for as long as the database does not answer', async () => {
  const server = await testServer();
  await server.db.schema.alterTable('users').renameTo('away').execute();
  const { status, body } = await server.get('/health');
  expect([status, body.error.code, body.weather]).toEqual([503, 'unavailable', { standIn: true }]);
  await server.db.schema.alterTable('away').renameTo('users').execute();
  expect((await server.get('/health')).status).toBe(200);
});
