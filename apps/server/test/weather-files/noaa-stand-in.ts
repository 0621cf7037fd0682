import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { GRID, run } from './folder-harness';
import { encodeStep } from './generated-run';

/** Each field with the variable and level that select it. */
const SELECTORS = {
  temperature: ['TMP', '2_m_above_ground', 283.15],
  windU: ['UGRD', '10_m_above_ground', 3],
  windV: ['VGRD', '10_m_above_ground', 4],
  gust: ['GUST', 'surface', 10],
  rainBucket: ['APCP', 'surface', 0],
  humidity: ['RH', '2_m_above_ground', 60],
  cloud: ['TCDC', 'entire_atmosphere', 0],
  ozone: ['TOZNE', 'entire_atmosphere_\\(considered_as_a_single_layer\\)', 320],
  terrain: ['HGT', 'surface', 450],
};

/**
 * A stand-in for NOAA's GRIB filter on loopback, written from what its users report. `published`
 * has the last hour of each run by name. `interfere` may answer a request itself and return true.
 */
export async function noaaStandIn(published, interfere = (_request) => false) {
  const requests = [];
  const server = createServer(({ url }, response) => {
    const { pathname, searchParams: query } = new URL(url, 'http://127.0.0.1');
    const [, date, cycle, digits] = pathname.split('/');
    const request = { name: date + cycle, hour: Number(digits), query, pathname };
    requests.push(request);
    const { name, hour } = request;
    if (!(hour <= published[name]))
      return void response.writeHead(name in published ? 404 : 403).end();

    const fields = Object.entries(SELECTORS).map(([field, [variable, level, value]]) => [
      field,
      query.has(`var_${variable}`) && query.has(`lev_${level}`) ? value : undefined,
    ]);
    const issuedAt = Date.parse(name.replace(/(....)(..)(..)(..)/, '$1-$2-$3T$4:00Z'));
    const grid = { ...GRID, columns: 2, rows: 2, firstLat: 47, firstLon: 8 };
    const step = (changes = {}) =>
      encodeStep(run({ issuedAt, grid, ...Object.fromEntries(fields), ...changes }), hour);
    if (!interfere({ ...request, response, step })) response.end(step());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/{date}/{cycle}/{hour}`, requests };
}
