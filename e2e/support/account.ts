import { connect } from '../../apps/server/test/platforms/browser';
import { signIn } from '../../apps/server/test/support/client';
import { northboundGpx } from '../../apps/server/test/support/gpx';

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** An account as the API sees it: to set a scene quickly, to act as another device, and to check. */
export async function accountOn(page, url) {
  const api = await signIn(url);
  const body = async (answer) => {
    const { status, body: value } = await answer;
    if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(value)}`);
    return value;
  };
  return {
    ...api,
    read: (path) => body(api.get(path)),
    addRoute: (name = 'Test route', km = 42) => body(api.post('/routes', northboundGpx(km, name))),
    addForecast: ({ id }, startAt = inHours(24), plan = {}) =>
      body(
        api.post('/forecasts', {
          routeId: id,
          startAt,
          effort: 'moderate',
          direction: 'forward',
          ...plan,
        }),
      ),
    connect: (platform) => body(connect(api, platform, { athlete: '77' })),
    /** Opens the app at a screen, already signed in with this account's token. */
    async open(path = '/') {
      const stored = { 'cwg.token': api.token, 'cwg:device-id': api.login.deviceId };
      await page.addInitScript(
        `localStorage['cwg:device-id'] || Object.assign(localStorage, ${JSON.stringify(stored)})`,
      );
      await page.goto(`${url}/app${path}`);
    },
  };
}
