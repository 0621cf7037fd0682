// Writes 0.1.0.json.br: the tables of the released server after some use, and what it answered.
//
//   git worktree add ../released 86fb6bd
//   (cd ../released && pnpm install && pnpm build)
//   pnpm exec tsx apps/server/test/upgrade/record.ts ../released
//
// The helpers come from that checkout too, so that today's tests cannot change what is recorded.
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { DAYS, HOUR_MS, RECORDED_AT } from './recorded-days';
import { ROUTE_FILES } from './recorded-routes';

/** Each table comes after those that it refers to. */
const TABLES = [
  ...['users', 'devices', 'sessions', 'subscriptions', 'routes', 'route_layouts', 'route_tracks'],
  ...['forecasts', 'authorizations', 'connections', 'route_versions', 'activities', 'revocations'],
];

const released = (path) => import(resolve(process.argv[2], 'apps/server/test', `${path}.ts`));
const { clientFor, newLogin } = await released('support/client');
const { BUILT, runServer } = await released('support/server-process');
const { weatherFixture } = await released('support/weather-fixture');
const { authorize, connect } = await released('platforms/browser');
const { hoursFrom, writeRun } = await released('weather-files/generated-run');

const dir = mkdtempSync(join(tmpdir(), 'cwg-record-'));
const { WEATHER_FIXTURE, setWeather } = weatherFixture(dir);
const shiftMs = RECORDED_AT - Date.now();
const clock = `data:text/javascript,const real=Date.now;Date.now=()=>real()+(${shiftMs})`;
const [riders, routes, forecasts] = [{}, {}, {}];
let url;

async function withServer(settings, visit) {
  const command = ['--import', clock, ...BUILT, '--demo'];
  const server = runServer(command, { DATA_DIR: dir, PORT: '0', ...settings });
  url = await server.listening();
  await visit().finally(() => server.stop());
}

const as = (rider) => clientFor(url, riders[rider]?.token);

async function answer(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

async function signUp(rider, timeZone) {
  const login = newLogin({ email: `${rider}@example.com`, timeZone });
  riders[rider] = { login, token: (await answer(as().post('/auth/signin', login))).token };
}

async function synced(rider) {
  const connections = async () => (await answer(as(rider).get('/connections'))).connections;
  while ((await connections()).some(({ lastSyncAt, progress }) => progress || !lastSyncAt));
}

async function signUpWith(rider, platform, athlete) {
  const approval = await authorize(as(), `/auth/platforms/${platform}/start`, { athlete });
  const device = { deviceId: randomUUID(), timeZone: 'Europe/Berlin' };
  const { token } = await answer(as().post('/auth/platforms/redeem', { ...approval, ...device }));
  riders[rider] = { login: { platform, athlete, ...device }, token };
  await synced(rider);
}

async function link(rider, platform, athlete) {
  await answer(connect(as(rider), platform, { athlete }));
  await synced(rider);
}

async function forecast(day, { route, hour, weather = {}, ...ride }) {
  setWeather(weather);
  const { rider, id: routeId } = routes[route];
  const startAt = new Date(RECORDED_AT + hour * HOUR_MS).toISOString();
  const request = { routeId, startAt, effort: 'moderate', direction: 'forward', ...ride };
  const idempotencyKey = randomUUID();
  const call = as(rider).post('/forecasts', request, { 'idempotency-key': idempotencyKey });
  forecasts[day] = { rider, route, weather, request, idempotencyKey, answer: await answer(call) };
}

await withServer({ WEATHER_FIXTURE }, async () => {
  await signUp('everything', 'Europe/Zurich');
  await signUp('partial', 'America/New_York');
  await signUp('trial', 'Europe/London');
  await signUp('pro', 'Europe/Berlin');
  const ownedItems = ['jersey', 'shorts', 'vest', 'arm-warmers', 'leg-warmers', 'rain-jacket'];
  const preferences = { ownedItems, units: 'imperial', comfortOffsetC: -3, speedEasyKmh: 18 };
  await answer(as('partial').patch('/preferences', preferences));
  await answer(as('trial').post('/trial'));
  await answer(as('pro').post('/billing/purchase'));

  await link('pro', 'strava', '1001');
  await link('trial', 'intervals', '1002');
  await answer(as('trial').delete('/connections/intervals?routes=keep'));
  await signUpWith('platformOnly', 'komoot', '1003');
  await signUpWith('disconnected', 'strava', '1004');
  await answer(as('disconnected').delete('/connections/strava?routes=keep'));

  for (const [route, { rider, gpx }] of Object.entries(ROUTE_FILES)) {
    routes[route] = { rider, id: (await answer(as(rider).post('/routes', gpx))).id };
  }
  const [first, second] = (await answer(as('pro').get('/routes'))).routes;
  routes.synced = { rider: 'pro', id: first.id };
  routes.dismissed = { rider: 'pro', id: second.id };

  for (const [day, ride] of Object.entries(DAYS)) await forecast(day, ride);
  for (const route of Object.values(routes)) {
    route.answer = await answer(as(route.rider).get(`/routes/${route.id}?points=false`));
  }
  for (const { rider, id } of [routes.deleted, routes.dismissed]) {
    await answer(as(rider).delete(`/routes/${id}`));
  }
});

// Only weather files have an age, which one caution needs.
writeRun(join(dir, 'weather'), {
  issuedAt: RECORDED_AT - 30 * HOUR_MS,
  grid: { columns: 9, rows: 9, firstLat: 46, firstLon: 7, latStep: 0.25, lonStep: 0.25 },
  hours: hoursFrom(30, 42),
  ...{ temperature: 283.15, windU: 2, windV: 0, rainBucket: 0 },
});
await withServer({ WEATHER_DIR: join(dir, 'weather') }, async () => {
  await forecast('oldWeather', { route: 'flat', hour: 3 });
  for (const [rider, record] of Object.entries(riders)) {
    const paths = ['/me', '/routes', '/connections', '/billing/entitlement'];
    if (rider === 'everything') paths.push(`/forecasts/patterns/${routes.hilly.id}`);
    record.answers = {};
    for (const path of paths) record.answers[path] = await answer(as(rider).get(path));
  }
});

const database = new Sqlite(join(dir, 'cycling-weather-gear.sqlite'));
const rowsOf = (table) =>
  database
    .prepare(`select * from ${table}`)
    .all()
    .map((row) => (row.points ? { ...row, points: row.points.toString('base64') } : row));
const recording = {
  now: new Date(Math.ceil((Date.now() + shiftMs) / 60_000) * 60_000).toISOString(),
  secretKey: readFileSync(join(dir, 'secret.key'), 'utf8'),
  ...{ riders, routes, forecasts },
  tables: Object.fromEntries(TABLES.map((table) => [table, rowsOf(table)])),
};
database.close();
rmSync(dir, { recursive: true });
writeFileSync(
  new URL('0.1.0.json.br', import.meta.url),
  brotliCompressSync(JSON.stringify(recording)),
);
