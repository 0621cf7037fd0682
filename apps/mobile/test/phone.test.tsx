import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { phone } from 'expo-location';
import { keychain } from 'expo-secure-store';
import { readdirSync } from 'node:fs';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  answer,
  backend,
  forecastARide,
  go,
  importFile,
  launch,
  leaveAndReturn,
  seen,
  signIn,
  tap,
} from './support/app';

const button = (name) => screen.getByRole('button', { name });
const calls = (method, url) =>
  axios.defaults.adapter.mock.calls
    .map(([call]) => call)
    .filter((call) => call.method === method && call.url === url);

afterEach(() => (phone.granted = false));

test('a file is sent from a copy in the app’s own folder, which lasts for a retry and no longer', async () => {
  await signIn();
  backend().line = () => 'down';
  await importFile();
  await seen('No connection. Check your network and try again.');
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  expect(calls('post', '/routes').at(-1).data).toEqual({
    uri: expect.stringContaining(Paths.cache),
  });

  backend().line = () => 'up';
  await tap('Try again');
  await seen('Start from here');
  await waitFor(() => expect(readdirSync(Paths.cache)).toEqual([]));
});

test('Start from here comes back with the permission, and allows for a rough position', async () => {
  await signIn();
  await importFile();
  await tap('Start from here');
  await seen('Open settings');
  expect(button('Start from here')).toBeDisabled();

  // About 15 km east of the route.
  const position = { latitude: 47.2, longitude: 8.2 };
  Object.assign(phone, { granted: true, coords: { ...position, accuracy: 9000 } });
  await leaveAndReturn();
  await waitFor(() => expect(button('Start from here')).toBeEnabled());
  await tap('Start from here');
  expect(await seen(/^You are 15.km from this route/)).toBeOnTheScreen();

  phone.coords = { ...position, accuracy: 11_000 };
  await tap('Start from here');
  expect(await seen(/^Starting at the nearest point/)).toBeOnTheScreen();
  expect(await seen(/^Your position is known only to within 11.km/)).toBeOnTheScreen();
});

test('a slow server does not read as offline where a timeout comes as a network error', async () => {
  const { send } = jest.requireActual('@/infrastructure/http');
  axios.defaults.adapter.mockImplementationOnce(
    ({ timeout, signal }) =>
      new Promise((_resolve, reject) => {
        const fail = () => reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
        if (timeout) setTimeout(fail, timeout);
        signal?.addEventListener('abort', fail);
      }),
  );
  await expect(send({ url: '/health', timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('the device id of an older install moves to the keychain, and outlives a reinstall', async () => {
  await forecastARide();
  keychain.delete('cwg.device-id');
  await launch();
  await seen('19 of 20 forecasts left this week');

  screen.unmount();
  await AsyncStorage.clear();
  await launch();
  await seen('19 of 20 forecasts left this week');
  await go('/account');
  await tap('Sign out');
  await seen('Dress for the whole ride');
  await signIn({ forecastsLeft: 19 });
  expect(await AsyncStorage.getItem('cwg:device-id')).toBe(keychain.get('cwg.device-id'));
});

test('the advice and a failure are read out, and a deletion asks in the phone’s own dialog', async () => {
  const spoken = AccessibilityInfo.announceForAccessibility;
  await forecastARide();
  expect(spoken).toHaveBeenCalledWith('Jersey and shorts');
  await go('/');
  await tap('GPX');
  await tap('Delete route');
  const { buttons } = await answer('Cancel');
  expect(buttons.at(-1).style).toBe('destructive');

  backend().line = () => 'down';
  await tap('Delete route');
  await answer('Delete only the route');
  await waitFor(() =>
    expect(spoken).toHaveBeenCalledWith('No connection. Check your network and try again.'),
  );
});

test('deleting a route offers to delete a forecast that came just before the line was cut', async () => {
  await signIn();
  await importFile();
  await screen.findByRole('button', { name: 'Forecast', disabled: false });
  backend().line = (path) => (path === '/forecasts' ? 'up' : 'down');
  await tap('Forecast');
  await seen('At the start');
  await go('/');
  await tap('GPX');
  await tap('Delete route');
  const { buttons } = await answer('Cancel');
  expect(buttons.map(({ text }) => text)).toContain('Delete its forecasts too');
});

test('screens stop sliding when the phone asks for reduced motion', async () => {
  await signIn();
  const animations = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation).map(
      ({ props }) => props.stackAnimation,
    );
  expect(animations()).not.toContain('none');
  act(() => {
    for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls) {
      if (event === 'reduceMotionChanged') listener(true);
    }
  });
  expect(new Set(animations())).toEqual(new Set(['none']));
});
