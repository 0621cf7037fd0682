import { setTimeout as pause } from 'node:timers/promises';
import { expect } from 'vitest';
import { clientFor } from './client';
import { riderWithRoute } from './rides';

/** More than the server has database connections. */
export const RIDERS = 12;

/** Riders on trial who each ask for one forecast after another, until they are stopped. */
export async function startLoad(server) {
  const riders = await Promise.all(Array.from({ length: RIDERS }, () => riderWithRoute(server)));
  await Promise.all(riders.map((rider) => rider.post('/trial')));
  const made = [];
  const refusals = [];
  let running = true;
  const work = Promise.all(
    riders.map(async ({ token, forecast }) => {
      for (let call = 0; running && call < 5000; call++) {
        const { status, body } = await forecast().catch(() => ({ status: 'no answer' }));
        if (status === 201) made.push({ token, id: body.id });
        else {
          refusals.push(status);
          await pause(20);
        }
      }
    }),
  );
  return {
    made,
    refusals,
    /** Resolves once this many more forecasts have been made. */
    makes(more) {
      const goal = made.length + more;
      return expect.poll(() => made.length, { timeout: 30_000 }).toBeGreaterThanOrEqual(goal);
    },
    async stop() {
      running = false;
      await work;
    },
  };
}

/** Those of the forecasts that the server at `url` does not have. */
export async function missingFrom(url, made) {
  const missing = [];
  for (const { token, id } of made) {
    if ((await clientFor(url, token).get(`/forecasts/${id}`)).status !== 200) missing.push(id);
  }
  return missing;
}
