import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/open-database';
import { loopRoute } from '../../src/platforms/stand-in/athletes';
import { startStandIn } from '../../src/platforms/stand-in/stand-in';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start-server';
import { clientFor, signIn } from '../support/client';
import { scratchStore } from '../support/scratch-store';
import { NOW } from '../support/test-server';
import { weatherFixture } from '../support/weather-fixture';
import { authorize, connect } from './browser';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const ATHLETE = '7';
/** Never called: tests take the path of a callback to the server's real address. */
const PUBLIC_URL = 'https://rides.example';

/** How each kind of call looks in the stand-in's log, on any platform. */
export const CALLS = {
  routeList: /\/routes(\.json)?(\?|$)|tour_planned/,
  rideList: /\/activities\?|trips\.json|tour_recorded/,
  geometry: /export_gpx|routes\/\d+\.json|coordinates|includePath/,
  stravaRead: /api\/v3\/(athlete|routes)/,
  token: /oauth\/token/,
  revoke: /oauth\/revoke|refresh_tokens|disconnect-app/,
};

export const route = (serial, changes = {}) => ({
  ...loopRoute(serial, [`Route ${serial}`, 3, 20, 'public']),
  ...changes,
});
export const routes = (count) => Array.from({ length: count }, (_, index) => route(index + 1));
export const ride = (serial, changes = {}) => ({
  serial,
  routeSerial: null,
  sport: 'cycling',
  visibility: 'public',
  startedAt: '2027-01-05T06:30:00Z',
  distanceM: 30_000,
  movingS: 3600,
  ...changes,
});

export const until = (read) => expect.poll(read, { timeout: 50_000, interval: 20 });
export const connectionsOf = async (rider) => (await rider.get('/connections')).body.connections;
export const routesOf = async (rider) => (await rider.get('/routes')).body.routes;
export const namesOf = async (rider) => (await routesOf(rider)).map(({ name }) => name).sort();

/** The rider's first connection, once no sync of theirs runs. */
export async function settled(rider) {
  await until(async () => (await connectionsOf(rider)).some(({ progress }) => progress)).toBe(
    false,
  );
  return (await connectionsOf(rider))[0];
}

export async function sync(rider, request = undefined) {
  expect((await rider.post('/sync', request)).status).toBe(200);
  return settled(rider);
}

/** Real servers on one database, with their real adapters pointed at the stand-in on loopback. */
export async function platformWorld() {
  let time = Date.parse(NOW);
  const now = () => time;
  let newest;
  const calls: string[] = [];
  const rules = new Set<{ pattern: RegExp; answer }>();
  const standIn = await startStandIn({
    now,
    locate: async (url) => url.replace(PUBLIC_URL, (await newest).url),
    async intercept(c, dialect) {
      calls.push(c.req.url);
      const rule = [...rules].find(({ pattern }) => pattern.test(c.req.url));
      const answer = typeof rule?.answer === 'function' ? await rule.answer(c) : rule?.answer;
      return typeof answer === 'number' ? dialect.refuse(c, answer) : answer;
    },
  });

  const store = await scratchStore();
  const { WEATHER_FIXTURE } = weatherFixture(store.dir);
  const environment = { ...store.settings, ...standIn.settings, PUBLIC_URL, WEATHER_FIXTURE };
  const logs: string[] = [];
  const log = pino({}, { write: (line) => logs.push(line) });
  const db = await openDatabase(readSettings(environment, false), log);
  const [servers, holds] = [[], []];
  const addServer = async (settings = {}, demo = false) => {
    newest = startServer({
      environment: { ...environment, ...settings },
      demo,
      log,
      now,
    });
    const started = await newest;
    servers.push(started);
    return { ...clientFor(started.url), close: started.close };
  };
  onTestFinished(async () => {
    for (const release of holds) release();
    for (const started of servers) await started.close();
    await Promise.all([standIn.close(), db.destroy()]);
    await store.remove();
    expect(logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });
  const server = await addServer();

  /** Answers matching calls with a status in the platform's own words, or as a function says. */
  const answer = (pattern, reply) => {
    const rule = { pattern, answer: reply };
    rules.add(rule);
    return () => rules.delete(rule);
  };
  const athlete = (platform, id = ATHLETE) => standIn.states[platform].athlete(id);

  return {
    server,
    addServer,
    environment,
    db,
    logs,
    states: standIn.states,
    athlete,
    answer,
    now: () => new Date(time).toISOString(),
    advance: (ms) => void (time += ms),
    count: (pattern) => calls.filter((call) => pattern.test(call)).length,
    rows: (table) => db.selectFrom(table).selectAll().execute(),
    liveTokens: (platform) => standIn.states[platform].issuedTo(ATHLETE),
    /** Withdraws access on Strava's own site, which then calls the webhook. */
    revokeOnStrava: (id = ATHLETE) =>
      fetch(`${standIn.url}/strava/settings/revoke`, {
        method: 'POST',
        body: new URLSearchParams({ athlete: id }),
      }),
    signIn: () => signIn(server.url),

    /** Keeps the first matching call waiting until it is released. */
    hold(pattern) {
      let release, reach;
      const released = new Promise((resolve) => (release = () => resolve(undefined)));
      const reached = new Promise((resolve) => (reach = resolve));
      const lift = answer(pattern, () => (lift(), reach(), released));
      holds.push(release);
      return { reached, release };
    },

    /** A new rider whose first sync has ended, of an athlete with these routes and rides. */
    async connected(platform, data = {}, choices = {}) {
      Object.assign(athlete(platform, choices.athlete), { routes: routes(3), rides: [] }, data);
      const rider = await signIn(server.url);
      const { status } = await connect(rider, platform, { athlete: ATHLETE, ...choices });
      expect(status).toBe(200);
      await settled(rider);
      return { ...rider, on: ({ url }) => clientFor(url, rider.token) };
    },

    async signInWith(platform, id = ATHLETE) {
      const approval = await authorize(server, `/auth/platforms/${platform}/start`, {
        athlete: id,
      });
      const device = { deviceId: randomUUID(), timeZone: 'UTC' };
      const { status, body } = await server.post('/auth/platforms/redeem', {
        ...approval,
        ...device,
      });
      expect(status).toBe(200);
      return { ...clientFor(server.url, body.token), user: body.user };
    },
  };
}
