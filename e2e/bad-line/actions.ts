import { northboundGpx } from '../../apps/server/test/support/gpx';
import { inHours } from '../support/account';
import { expect } from '../support/app';
import { TWO_RIDES } from '../support/files';

/*
 * Every action that calls the server. actions.spec.ts takes each through a cut, a lost and a slow
 * reply. The steps get the test's fixtures.
 *
 *   call     the call whose reply is lost or slow
 *   given    sets the scene and opens the screen
 *   act      what the rider does; `again` where it differs after a failure, `retry` after a lost reply
 *   shown    the text that tells the rider it worked; `late` where it differs for one who moved on
 *   done     whether the server has done it, exactly once
 *   stays    the rider cannot move on meanwhile, or is rightly moved by the outcome
 */

const NEW_PASSWORD = 'another long password';

const tap = (name) => (scene) => scene.rider.button(name).click();
const confirm = (name, answer) => async (scene) => {
  await tap(name)(scene);
  await scene.rider.answer(answer);
};
const at = (path) => (scene) => scene.account.open(path);
const connectedAt =
  (path) =>
  async ({ account }) => {
    await account.connect('strava');
    await account.open(path);
  };
const planning = async ({ account }) => account.open(`/plan/${(await account.addRoute()).id}`);
/** Tomorrow's ride has a forecast, made before the rider said that they run cold. */
const outdatedOn =
  (pathOf) =>
  async ({ account }) => {
    const forecast = await account.addForecast(await account.addRoute());
    await account.patch('/preferences', { comfortOffsetC: -3 });
    await account.open(pathOf(forecast));
  };
const onHome = outdatedOn(() => '/');
const onResult = outdatedOn(({ id }) => `/forecast/${id}`);
const approving = (open) => async (scene) => {
  await open(scene);
  await tap('Connect with Strava')(scene);
  await scene.page.getByLabel('Athlete number').fill('77');
};
const signedOut = ({ page, server }) => page.goto(server.url);

const count = (path, list, wanted) => async (scene) =>
  (await scene.account.read(path))[list].length === wanted;
const planIs = (plan) => async (scene) => (await scene.account.read('/me')).user.plan === plan;
const spent = (units) => async (scene) =>
  (await scene.account.read('/me')).quota.remaining === 20 - units;
const tokenIsDead = async ({ account }) => (await account.get('/me')).status === 401;
const opensWith =
  (login) =>
  async ({ account }) =>
    (await account.post('/auth/signin', { ...account.login, create: false, ...login })).status ===
    200;

const UPDATE = {
  call: 'POST /forecasts',
  act: tap('Update'),
  shown: 'With your new preferences: add',
  late: 'Your forecast for Test route is in History.',
  done: spent(2),
};

export const ACTIONS = {
  'sign in': {
    call: 'POST /auth/signin',
    async given(scene) {
      await signedOut(scene);
      await scene.rider.fill({ 'E-mail': scene.account.login.email, Password: 'a long password' });
    },
    act: tap('Continue'),
    shown: 'Your rides',
    stays: true,
  },
  'create an account': {
    call: /^POST \/auth\/signin .*"create":true/,
    async given(scene) {
      await signedOut(scene);
      await scene.rider.fill({ 'E-mail': 'new@example.com', Password: 'a long password' });
      await tap('Continue')(scene);
      await expect(scene.rider.button('Create account')).toBeVisible();
    },
    act: tap('Create account'),
    again: confirm('Continue', 'Create account'),
    retry: tap('Continue'),
    shown: 'Your rides',
    done: opensWith({ email: 'new@example.com' }),
    stays: true,
  },
  'reset the password': {
    call: 'POST /auth/reset',
    async given(scene) {
      const { email } = scene.account.login;
      await signedOut(scene);
      await scene.rider.fill({ 'E-mail': email });
      await tap('Forgot your password?')(scene);
      const code = await scene.server.command('reset-code', email);
      await scene.rider.fill({ 'Reset code': code, 'New password': NEW_PASSWORD });
    },
    act: tap('Reset and sign in'),
    shown: 'Your rides',
    done: opensWith({ password: NEW_PASSWORD }),
    stays: true,
  },
  'sign in with a platform': {
    call: 'POST /auth/platforms/redeem',
    async given(scene) {
      await scene.account.connect('strava');
      await scene.account.addRoute('My own route');
      await approving(signedOut)(scene);
    },
    act: tap('Allow'),
    again: tap('Try again'),
    shown: 'My own route',
    stays: true,
  },
  'change the password': {
    call: 'PUT /auth/password',
    async given({ account, rider }) {
      await account.open('/change-password');
      await rider.fill({ 'Current password': 'a long password', 'New password': NEW_PASSWORD });
    },
    act: tap('Save new password'),
    shown: 'Your password is changed.',
    done: opensWith({ password: NEW_PASSWORD }),
  },
  'remove a way in': {
    call: 'DELETE /account/ways-in',
    given: connectedAt('/account'),
    act: confirm('Remove Strava', 'Remove'),
    shown: 'Strava no longer opens this account.',
    done: count('/account/ways-in', 'platforms', 0),
  },
  'sign out': {
    call: 'POST /auth/signout',
    given: at('/account'),
    act: tap('Sign out'),
    async again({ rider }) {
      await rider.answer('Cancel');
      await rider.button('Sign out').click();
    },
    shown: 'Dress for the whole ride',
    done: tokenIsDead,
    stays: true,
  },
  'delete the account': {
    call: 'DELETE /account',
    async given({ account, rider }) {
      await account.open('/delete-account');
      await rider.fill({ 'Type DELETE to confirm': 'DELETE' });
    },
    act: tap('Delete my account'),
    shown: 'Your account is deleted.',
    done: tokenIsDead,
    stays: true,
  },
  'import a file': {
    call: 'POST /routes',
    given: at('/import'),
    act: ({ rider }) => rider.pick(northboundGpx(42)),
    again: tap('Try again'),
    shown: 'Start time',
    late: 'Test route is on Home.',
    done: count('/routes', 'routes', 1),
  },
  'pick another track': {
    call: 'DELETE /routes',
    async given({ account, rider }) {
      await account.open('/import');
      await rider.pick(TWO_RIDES);
      await expect(rider.button(/^Long/)).toBeVisible();
    },
    act: tap(/^Long/),
    shown: 'Start time',
    late: 'Long is on Home.',
    done: async ({ account }) =>
      String((await account.read('/routes')).routes.map(({ name }) => name)) === 'Long',
  },
  'add the sample route': {
    call: 'POST /routes/sample',
    given: at('/import'),
    act: tap('Try a sample route'),
    shown: 'Start time',
    late: 'is on Home.',
    done: count('/routes', 'routes', 1),
  },
  'delete a route': {
    call: 'DELETE /routes',
    given: planning,
    act: confirm('Delete route', 'Delete route'),
    shown: 'Route deleted',
    done: count('/routes', 'routes', 0),
  },
  forecast: {
    call: 'POST /forecasts',
    given: planning,
    act: tap('Forecast'),
    shown: 'At the start',
    late: 'Your forecast for Test route is in History.',
    done: spent(1),
  },
  'update on Home': { ...UPDATE, given: onHome },
  'update on the forecast': { ...UPDATE, given: onResult },
  'remove the next ride': {
    call: /^PUT .*skipped/,
    given: onHome,
    act: confirm('Remove', 'Remove'),
    shown: 'Ride removed',
    done: async ({ account }) => !(await account.read('/forecasts/next')).forecast,
  },
  'say how a ride felt': {
    call: /^PUT .*feedback/,
    async given({ account }) {
      await account.addForecast(await account.addRoute('Errand', 2), inHours(-0.2));
      await account.open();
    },
    act: ({ rider }) => rider.radio('Too cold').click(),
    shown: 'as if it were 1 °C colder',
    late: null,
    done: async ({ account }) => (await account.read('/me')).preferences.comfortOffsetC === -1,
  },
  'delete a forecast': {
    call: 'DELETE /forecasts',
    given: onResult,
    act: confirm('Delete forecast', 'Delete forecast'),
    shown: 'Forecast deleted',
    done: count('/forecasts', 'forecasts', 0),
  },
  'untick a garment': {
    call: 'PATCH /preferences',
    given: at('/preferences'),
    act: ({ rider }) => rider.checkbox('Vest').click(),
    done: async ({ account }) =>
      !(await account.read('/me')).preferences.ownedItems.includes('vest'),
  },
  'start the trial': {
    call: 'POST /trial',
    given: at('/paywall'),
    act: tap('Start 14-day free trial'),
    shown: 'Your trial has started.',
    done: planIs('trial'),
  },
  subscribe: {
    call: 'POST /billing/purchase',
    given: at('/paywall'),
    act: tap('Subscribe'),
    shown: 'You are on Pro.',
    done: planIs('pro'),
  },
  'restore purchases': {
    call: 'GET /billing/entitlement',
    async given({ account }) {
      await account.post('/billing/purchase');
      await account.open('/account');
    },
    act: tap('Restore purchases'),
    shown: 'Pro is restored.',
  },
  'begin connecting': {
    call: 'POST /connections/strava/start',
    given: at('/connections'),
    act: tap('Connect with Strava'),
    shown: 'This is not Strava.',
    late: null,
  },
  'finish connecting': {
    call: 'POST /connections/redeem',
    given: approving(at('/connections')),
    act: tap('Allow'),
    again: tap('Try again'),
    shown: 'Connected. Your routes are on their way.',
    done: count('/connections', 'connections', 1),
  },
  'sync now': {
    call: 'POST /sync {"ifDue":false}',
    given: connectedAt('/connections'),
    act: tap('Sync now'),
    again: tap('Try again'),
  },
  disconnect: {
    call: 'DELETE /connections/strava',
    given: connectedAt('/connections'),
    act: confirm('Disconnect Strava', 'Delete the routes'),
    shown: 'Strava is disconnected.',
    done: count('/routes', 'routes', 0),
  },
};
