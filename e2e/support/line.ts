/**
 * The connection between a page and the API, which a test can break. A call is named by its method
 * and the start of its path, as in `POST /forecasts`. The app's own files always load, as on a phone.
 */
export async function lineOf(page) {
  let isCut = (_call) => false;
  let traps = [];

  await page.route(
    ({ pathname }) => !/^\/(app\b|$)/.test(pathname),
    async (route) => {
      const request = route.request();
      if (request.isNavigationRequest()) return route.continue();
      const call = `${request.method()} ${new URL(request.url()).pathname}`;
      if (isCut(call)) return route.abort('internetdisconnected');
      const trap = traps.find(({ start }) => call.startsWith(start));
      return trap ? trap.spring(route) : route.continue();
    },
  );

  const cut = () => void (isCut = () => true);
  return {
    cut,
    /** With `unnoticed`, the app cannot tell by itself, so what follows is the rider's own retry. */
    mend({ unnoticed = false } = {}) {
      isCut = (call) => unnoticed && call === 'GET /health';
      traps = [];
    },
    /** The server does what the call asks, and then the line goes down. */
    lose: (start) =>
      new Promise((lost) => {
        const spring = async (route) => {
          await route.fetch();
          cut();
          await route.abort('connectionreset');
          lost(undefined);
        };
        traps.push({ start, spring });
      }),
    /** Resolves once the server has done what the call asks, to a function that lets its reply through. */
    hold: (start) =>
      new Promise((held) => {
        const spring = async (route) => {
          traps = traps.filter((trap) => trap.spring !== spring);
          const response = await route.fetch();
          held(() => route.fulfill({ response }));
        };
        traps.push({ start, spring });
      }),
    /** Until mended, answers in the server's place. */
    answer: (start, reply) => void traps.push({ start, spring: (route) => route.fulfill(reply) }),
  };
}
