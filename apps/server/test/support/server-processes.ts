import { onTestFinished } from 'vitest';
import { clientFor, signIn } from './client';
import { scratchStore } from './scratch-store';
import { FROM_SOURCE, runServer } from './server-process';
import { weatherFixture } from './weather-fixture';

/** Starts server processes that share one store, and are killed when the test ends. */
export async function serverProcesses(given = {}) {
  const store = await scratchStore();
  const { WEATHER_FIXTURE } = weatherFixture(store.dir);
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
    await store.remove();
  });
  const startAt = new Date().toISOString();
  return async (nodeFlags = []) => {
    const settings = { ...store.settings, WEATHER_FIXTURE, ...given };
    const server = runServer([...nodeFlags, ...FROM_SOURCE], settings);
    started.push(server);
    const url = await server.listening();
    return {
      ...server,
      ...clientFor(url),
      settings,
      dir: store.dir,
      now: () => startAt,
      signIn: (login = {}) => signIn(url, login),
    };
  };
}
