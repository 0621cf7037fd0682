import { get } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

/** The bytes as they travel, which fetch would unpack. */
async function onTheWire({ url, token }, path, headers = {}) {
  const options = { headers: { authorization: `Bearer ${token}`, ...headers } };
  const response = await new Promise((resolve) => get(url + path, options, resolve));
  return Buffer.concat(await response.toArray());
}

test('History, a forecast, the route list and a course are compressed for a client that asks', async () => {
  const rider = await riderWithRoute(await testServer());
  const made = await Promise.all(Array.from({ length: 20 }, () => rider.forecast()));
  const both = async (path) => [
    await onTheWire(rider, path),
    await onTheWire(rider, path, { 'accept-encoding': 'gzip' }),
  ];
  const forecast = `/forecasts/${made[0].body.id}`;
  for (const path of ['/forecasts', forecast, '/routes', `/routes/${rider.route.id}/course`]) {
    const [plain, packed] = await both(path);
    expect(gunzipSync(packed).equals(plain), path).toBe(true);
  }
  const [plain, packed] = await both('/forecasts');
  expect(packed.length).toBeLessThan(plain.length / 5);
});

test('a new forecast and /me are not, since that would take longer than making them', async () => {
  const rider = await riderWithRoute(await testServer());
  for (const { headers } of [await rider.forecast(), await rider.get('/me')]) {
    expect(headers.get('content-encoding')).toBeNull();
  }
});
