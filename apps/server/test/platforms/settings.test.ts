import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SettingsError } from '../../src/settings';
import { testServer } from '../support/test-server';
import { platformWorld } from './harness';

test('a platform with no credentials shows as not set up', async () => {
  const server = await testServer();
  const { platforms } = (await server.get('/platforms')).body;
  expect(platforms.map(({ configured }) => configured)).toEqual([false, false, false, false]);
  const { status, body } = await (await server.signIn()).post('/connections/komoot/start');
  expect([status, body.error.message]).toEqual([503, 'Komoot is not set up on this server.']);
});

test.each([
  ['STRAVA_CLIENT_SECRET', ''],
  ['KOMOOT_CLIENT_ID', ''],
  ['INTERVALS_API_URL', 'http://intervals.example/api'],
  ['RIDEWITHGPS_AUTH_URL', 'not a url'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'http://rides.example'],
  ['PUBLIC_URL', 'https://rides.example/app'],
  ['SECRET_KEY', 'short'],
])('%s="%s" stops the server with an error that names it', async (name, value) => {
  const world = await platformWorld();
  const error = await world.addServer({ [name]: value }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SettingsError);
  expect(error.message).toContain(name);
});

test('the key is generated for the owner alone, and a damaged one is not replaced', async () => {
  const world = await platformWorld();
  const { DATA_DIR } = world.environment;
  expect(readdirSync(DATA_DIR).filter((name) => name.includes('key'))).toEqual(['secret.key']);
  expect(statSync(join(DATA_DIR, 'secret.key')).mode & 0o777).toBe(0o600);
  writeFileSync(join(DATA_DIR, 'secret.key'), '');
  await expect(world.addServer()).rejects.toThrow('secret.key');
});
