import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { TRANSFER_LIMITS, Transfers } from '../../src/routes/transfers';
import { gpxOf, northbound, northboundGpx } from '../support/gpx';
import { importRoute, riderWithRoute } from '../support/rides';
import { testServer } from '../support/test-server';

const { perRider, riderBytes, serverBytes, largeBytes, stall, waitMs } = TRANSFER_LIMITS;

describe('transfers', () => {
  let transfers;
  beforeEach(() => {
    vi.useFakeTimers();
    transfers = new Transfers();
  });
  afterEach(() => vi.useRealTimers());

  /** A transfer whose `state` goes from waiting to active, cut off or refused. */
  async function begin(userId, bytes) {
    const [network, caller] = [new PassThrough(), new AbortController()];
    const one = { state: 'waiting', network, caller, end: null };
    const cutOff = () => (one.state = 'cut off');
    transfers.begin({ userId, bytes, signal: caller.signal, cutOff }).then(
      async ({ watch, end }) => {
        Object.assign(one, { state: 'active', end });
        for await (const chunk of watch(network)) one.last = chunk;
      },
      ({ code }) => (one.state = code),
    );
    await vi.advanceTimersByTimeAsync(0);
    return one;
  }
  async function several(count, userId, bytes) {
    const all = [];
    for (let n = 0; n < count; n++) all.push(await begin(userId ?? `rider ${n}`, bytes));
    return all;
  }
  const states = (all) => all.map(({ state }) => state);

  test('past a rider’s count wait for one of theirs to end, and hold up nobody else', async () => {
    const own = await several(perRider + 1, 'a', 1);
    expect(states([...own.slice(-2), await begin('b', 1)])).toEqual([
      'active',
      'waiting',
      'active',
    ]);
    own[0].end();
    await vi.advanceTimersByTimeAsync(0);
    expect(own.at(-1).state).toBe('active');
  });

  test('past a rider’s share of memory wait too', async () => {
    const own = await several(3, 'a', riderBytes / 2);
    const other = await begin('b', riderBytes / 2);
    expect(states([...own, other])).toEqual(['active', 'active', 'waiting', 'active']);
  });

  test('past the server’s memory wait, unless they are small', async () => {
    const full = await several(serverBytes / riderBytes, null, riderBytes);
    const next = [await begin('a', largeBytes), await begin('b', largeBytes - 1)];
    expect(states([full.at(-1), ...next])).toEqual(['active', 'waiting', 'active']);
  });

  test('that stall give way to one that waits, and only as many as it needs', async () => {
    const [moving, dripping, silent] = await several(3, null, riderBytes);
    const waiting = await begin('a', riderBytes);
    await vi.advanceTimersByTimeAsync(stall.ms - 1);
    moving.network.write(Buffer.alloc(stall.bytes));
    dripping.network.write(Buffer.alloc(stall.bytes - 1));
    await vi.advanceTimersByTimeAsync(0);
    expect(waiting.state).toBe('waiting');
    await vi.advanceTimersByTimeAsync(1);
    expect(states([moving, dripping, silent, waiting])).toEqual([
      'active',
      'cut off',
      'active',
      'active',
    ]);
    expect(states([await begin('b', riderBytes), moving, silent])).toEqual([
      'active',
      'active',
      'cut off',
    ]);
  });

  test('that are being measured are not stalled, and one that waits too long is refused', async () => {
    const own = await several(perRider + 1, 'a', 1);
    for (const { network } of own) network.end();
    await vi.advanceTimersByTimeAsync(waitMs - 1);
    expect(own.at(-1).state).toBe('waiting');
    await vi.advanceTimersByTimeAsync(1);
    expect(new Set(states(own))).toEqual(new Set(['active', 'unavailable']));
  });

  test('whose caller has gone take no place', async () => {
    const own = await several(perRider + 2, 'a', 1);
    own.at(-2).caller.abort();
    own[0].end();
    await vi.advanceTimersByTimeAsync(0);
    expect(states(own.slice(-2))).toEqual(['unavailable', 'active']);
  });
});

describe('over HTTP', () => {
  function open(rider, method, path, headers = {}) {
    const authorization = `Bearer ${rider.token}`;
    const call = request(rider.url + path, {
      method,
      headers: { authorization, ...headers },
      agent: false,
    });
    onTestFinished(() => void call.destroy());
    return call.on('error', () => {});
  }

  test('unread downloads are bounded, hold up no other rider, and end with their callers', async () => {
    const server = await testServer();
    // More JSON than the sockets' own buffers take.
    const rider = await riderWithRoute(server, {}, gpxOf(northbound(200, 300_000)));
    const path = `/routes/${rider.route.id}`;
    let answered = 0;
    const calls = Array.from({ length: 40 }, () =>
      open(rider, 'GET', path, { 'accept-encoding': 'gzip' })
        .on('response', () => answered++)
        .end(),
    );
    await expect.poll(() => answered, { timeout: 30_000 }).toBeGreaterThanOrEqual(perRider);

    const other = await riderWithRoute(server);
    expect((await other.get(`/routes/${other.route.id}`)).body.points).toHaveLength(101);
    expect((await rider.forecast()).status).toBe(201);
    expect(answered).toBeLessThan(40 / 2);
    for (const call of calls) call.destroy();
    expect((await rider.get(path)).body.points).toHaveLength(300_001);
    expect(server.logs).toEqual([]);
  });

  test('a rider’s stalled uploads give way to their next', async () => {
    const { ms } = stall;
    stall.ms = 300;
    onTestFinished(() => void (stall.ms = ms));
    const server = await testServer();
    const rider = await server.signIn();
    const stalled = Array.from({ length: perRider + 1 }, () => {
      const call = open(rider, 'POST', '/routes', { 'content-length': 1_000_000 });
      call.write(northboundGpx(5).slice(0, 2000));
      return once(call, 'error');
    });
    await Promise.any(stalled);
    expect((await importRoute(rider)).distanceKm).toBe(42);
    expect(server.logs).toEqual([]);
  });
});
