import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { gpxOf } from '../../server/test/support/gpx';
import {
  answer,
  backend,
  forecastARide,
  go,
  importFile,
  launch,
  seen,
  signIn,
  tap,
} from './support/app';

test('sign-in says what is wrong beside each field', async () => {
  await launch();
  await tap('Continue');
  expect(await seen('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
  expect(await seen('Use a password of at least 8 characters.')).toBeOnTheScreen();
});

test('acceptance 1 and 3: empty screens say what to do, and a bad file says why', async () => {
  await signIn();
  expect(await seen('Connect a platform or import a GPX file')).toBeOnTheScreen();
  await go('/history');
  expect(await seen('No forecasts yet')).toBeOnTheScreen();
  await importFile(gpxOf([[47, 8]]));
  expect(await seen('Route needs at least 2 points')).toBeOnTheScreen();
});

test('a wet, cold ride on all three tabs, then in History and Patterns', async () => {
  backend().setWeather({
    tempC: 5,
    windKmh: 20,
    precipProbPct: 60,
    precipMmH: 1.2,
    humidityPct: null,
  });
  await forecastARide();
  expect(await seen('Jacket, rain jacket and tights')).toBeOnTheScreen();
  await tap(/^Jacket/);
  expect(await seen('Jacket: below 5 °C.')).toBeOnTheScreen();
  await tap('Packing list', 'switch');
  expect(await seen('Nothing to carry: it all stays on.')).toBeOnTheScreen();

  await tap('Weather', 'tab');
  expect(await seen('The air is 5 °C, and it feels like −1 °C.')).toBeOnTheScreen();
  expect(await screen.findAllByText('Head')).toHaveLength(9);
  expect(await seen('Unknown')).toBeOnTheScreen();

  await tap('Map', 'tab');
  await tap('Wind', 'radio');
  await tap('Next segment');
  expect(await seen('Segment 1 of 9')).toBeOnTheScreen();
  expect(await seen('Strong headwind')).toBeOnTheScreen();

  await go('/history');
  await tap('Patterns', 'tab');
  expect(await seen('1 of 1')).toBeOnTheScreen();
});

test('Plan Ride takes a time from the phone’s picker, and works without location', async () => {
  await signIn();
  await importFile();
  await tap('Start from here');
  expect(await seen(/^Location is off/)).toBeOnTheScreen();

  const pick = async (time) => {
    if (Platform.OS === 'ios')
      return fireEvent(screen.getByLabelText('Start time'), 'valueChange', {}, time);
    await tap(/^\d\d:\d\d$/);
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, time));
  };
  fireEvent.press(screen.getAllByRole('radio')[3]);
  await pick(new Date(2027, 0, 1, 6, 30));
  fireEvent.changeText(screen.getByLabelText('Hours'), '1.5');
  expect(screen.getByRole('button', { name: 'Forecast' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Hours'), '2');
  await tap('Forecast');
  expect(await seen(/06:30–09:11.* · Moderate/)).toBeOnTheScreen();
});

test('a day with a stop and a ride home is planned, updated and deleted', async () => {
  await signIn();
  await importFile();
  await tap('Add a stop');
  await tap('Add the ride home');
  await tap('Forecast');
  expect(await seen(/^Your stop at km 21/)).toBeOnTheScreen();
  expect(await seen(/^Back at .* Feels like 13/)).toBeOnTheScreen();

  await go('/preferences');
  await tap('Run cold', 'radio');
  await go('/');
  await tap('Update');
  expect(await seen(/^With your new preferences: /)).toBeOnTheScreen();
  await tap('Delete forecast');
  await answer('Delete forecast');
  expect(await seen('Your preferences have changed since this forecast.')).toBeOnTheScreen();
});

test('garments that a release added are marked new in Preferences', async () => {
  await signIn();
  await go('/preferences');
  const { me, changeMe } = jest.requireActual('@/features/session/application/me');
  const { preferences } = await me.reread();
  backend().line = () => 'down';
  expect(screen.queryByText('New')).toBeNull();
  act(() => changeMe({ preferences: { ...preferences, newItems: ['headband'] } }));
  expect(await screen.findByRole('checkbox', { name: 'New' })).toHaveTextContent(/^Headband/);
});

test('acceptance 10, offline history: a restart with no network stays signed in, on saved data', async () => {
  await forecastARide();
  await go('/');
  await seen('19 of 20 forecasts left this week');
  backend().line = () => 'down';
  await launch();
  expect(await seen('19 of 20 forecasts left this week')).toBeOnTheScreen();
  for (const path of ['/', '/preferences', '/account', '/history']) {
    await go(path);
    expect(await seen('No connection. Showing what is saved on this device.')).toBeOnTheScreen();
  }
  await tap(/^Jersey and shorts/);
  expect(await seen('At the start')).toBeOnTheScreen();
  await go('/');
  await tap('GPX');
  await tap('Forecast');
  expect(await seen('No connection — showing last forecast')).toBeOnTheScreen();
});

test('with a damaged cache, each screen loads, fails with a retry, and recovers', async () => {
  await forecastARide();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== 'cwg:device-id');
  expect(keys.length).toBeGreaterThan(2);
  const screens = {
    '/': 'Test route',
    '/history': 'Jersey and shorts',
    '/preferences': 'What I own',
    '/account': 'Free',
    '/connections': 'Strava',
    '/paywall': '€19.99 a year',
  };
  for (const [path, loaded] of Object.entries(screens)) {
    backend().line = () => 'silent';
    screen.unmount();
    backend().hangUp();
    await AsyncStorage.multiSet(keys.map((key, index) => [key, index % 2 ? '{"cut' : '[7]']));
    await launch();
    await seen('Your rides');
    await go(path);
    expect((await screen.findAllByLabelText('Loading'))[0]).toBeOnTheScreen();
    backend().line = () => 'down';
    backend().hangUp();
    await seen(/^No connection. Check your network and try again./);
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

    backend().line = () => 'broken';
    await tap('Try again');
    await seen(/^The server is having trouble. Try again in a moment./);
    backend().line = () => 'up';
    await tap('Try again');
    expect(await seen(loaded)).toBeOnTheScreen();
  }
});

test('a full cache does not get in the way', async () => {
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await forecastARide().finally(() => AsyncStorage.setItem.mockImplementation(write));
  expect(await seen('Jersey and shorts')).toBeOnTheScreen();
});

test('trying again after a lost answer spends one forecast', async () => {
  await signIn();
  await importFile();
  backend().line = (path) => (path === '/forecasts' ? 'lose-answer' : 'up');
  await tap('Forecast');
  await seen('No connection — showing last forecast');
  backend().line = () => 'up';
  await tap('Forecast');
  await seen('At the start');
  await go('/');
  expect(await seen('19 of 20 forecasts left this week')).toBeOnTheScreen();
});

test('a US phone starts in miles, and a change that fails to save is undone aloud', async () => {
  const usual = getLocales.getMockImplementation();
  getLocales.mockImplementation(() => [{ measurementSystem: 'us', regionCode: 'US' }]);
  await signIn().finally(() => getLocales.mockImplementation(usual));
  await go('/preferences');
  await tap('Easy: faster');
  expect(await seen('13 mph')).toBeOnTheScreen();
  backend().line = () => 'down';
  await tap('Cap', 'checkbox');
  expect(await seen(/^That may not have been saved/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Cap' })).toBeChecked());
});

test('acceptance 9: the trial shows its end date, and the account can then be deleted', async () => {
  await signIn();
  await go('/account');
  await tap('Upgrade');
  await tap('Start 14-day free trial');
  const end = new Date(Date.now() + 14 * 86_400_000).toLocaleDateString('en-GB', {
    dateStyle: 'long',
  });
  expect(await seen(`Your trial ends on ${end}, with no charge.`)).toBeOnTheScreen();

  await tap('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await tap('Delete my account');
  await seen('Dress for the whole ride');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['cwg:device-id']));
});

test('Connect returns through the deep link, which is worthless to another app', async () => {
  const axios = jest.requireActual('axios').create({ maxRedirects: 0, validateStatus: null });
  let link;
  openAuthSessionAsync.mockImplementation(async (url) => {
    const [, action] = (await axios.get(url)).data.match(/<form method="post" action="(.*?)"/);
    const approved = await axios.post(new URL(url).origin + action, 'athlete=77');
    link = (await axios.get(approved.headers.location)).headers.location;
    // Android hands the link to the router as well.
    if (Platform.OS === 'android') await go(link.replace('cyclingweathergear:/', ''));
    return { type: 'success', url: link };
  });
  await signIn();
  await go('/connections');
  await tap('Connect with Komoot');
  expect(await seen(/^Last synced/)).toBeOnTheScreen();
  expect(link).toMatch(/^cyclingweathergear:\/\/authorized\?code=[\w-]+$/);

  await go(link.replace('cyclingweathergear:/', ''));
  expect(await seen(/^That link has expired/)).toBeOnTheScreen();
});

test('acceptance 5, quota exhausted: the paywall opens, and subscribing gets past it', async () => {
  await forecastARide();
  const { forecastList } = jest.requireActual('@/features/forecast/application/forecasts');
  const { runForecast } = jest.requireActual('@/features/forecast/application/run-forecast');
  const { routeId, startAt, effort, direction } = forecastList.value[0];
  for (let run = 0; run < 19; run++) await runForecast({ routeId, startAt, effort, direction });
  await go(`/plan/${routeId}`);
  await tap('Forecast');
  expect(await seen(/^You have used this week’s free forecasts/)).toBeOnTheScreen();
  await tap('Subscribe');
  await tap('Forecast');
  expect(await seen('At the start')).toBeOnTheScreen();
});

test('Home shows a sync’s progress, and asks to reconnect an expired platform', async () => {
  await signIn();
  const { connections } = jest.requireActual('@/features/connections/application/connections');
  await connections.refresh();
  backend().line = () => 'down';
  const states = [
    { id: 'a', platform: 'strava', status: 'connected', progress: { done: 120, total: 500 } },
    { id: 'b', platform: 'komoot', status: 'expired', progress: null },
  ];
  act(() => connections.change((overview) => ({ ...overview, connections: states })));
  expect(await seen('Strava · Syncing: 120 of 500 routes')).toBeOnTheScreen();
  await tap('Reconnect Komoot');
  expect(await seen('Expired')).toBeOnTheScreen();
});
