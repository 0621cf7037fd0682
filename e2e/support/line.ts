import { setTimeout as pause } from 'node:timers/promises';

const QUIET_MS = 250;

/**
 * The connection between a page and the API, which a test can break. A call is named by a pattern,
 * or by the start of its method, path and body, as in `POST /forecasts`. The app's own files and
 * the platforms' pages always load.
 */
export async function lineOf(page) {
  let isCut = (_call) => false;
  let traps = [];
  const calls = [];
  const underWay = new Set();
  const matches = (name, call) => (name.test ? name.test(call) : call.startsWith(name));

  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('domcontentloaded', () => underWay.clear());
  await page.route(
    ({ pathname }) => !/^\/(app\b|$)/.test(pathname),
    async (route) => {
      const request = route.request();
      if (request.resourceType() !== 'xhr') return route.continue();
      const { pathname } = new URL(request.url());
      const call = `${request.method()} ${pathname} ${request.postData() ?? ''}`;
      calls.push(call);
      underWay.add(request);
      if (isCut(call)) return route.abort('internetdisconnected');
      const trap = traps.find(({ name }) => matches(name, call));
      return trap ? trap.spring(route) : route.continue();
    },
  );

  const cut = () => void (isCut = () => true);
  return {
    cut,
    calls: (name) => calls.filter((call) => matches(name, call)),
    /** With `unnoticed`, the app cannot tell by itself, so what follows is the rider's own retry. */
    mend({ unnoticed = false } = {}) {
      isCut = (call) => unnoticed && call.startsWith('GET /health');
      traps = [];
    },
    /** The server does what the call asks, and then the line goes down. */
    lose: (name) =>
      new Promise((lost) => {
        const spring = async (route) => {
          await route.fetch();
          cut();
          await route.abort('connectionreset');
          lost(undefined);
        };
        traps.push({ name, spring });
      }),
    /** Resolves once the server has done what the call asks, to a function that lets its reply through. */
    hold: (name) =>
      new Promise((held) => {
        const spring = async (route) => {
          traps = traps.filter((trap) => trap.spring !== spring);
          const response = await route.fetch();
          held(() => route.fulfill({ response }));
        };
        traps.push({ name, spring });
      }),
    /** Until mended, answers in the server's place. */
    answer: (name, reply) => void traps.push({ name, spring: (route) => route.fulfill(reply) }),
    /** Waits until the app has drawn and has stopped calling. */
    async quiet() {
      await page.getByRole('heading').first().waitFor();
      let made;
      while (made !== calls.length || underWay.size > 0) {
        made = calls.length;
        await pause(QUIET_MS);
      }
    },
  };
}
