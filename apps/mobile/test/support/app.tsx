import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { keychain } from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { northboundGpx } from '../../../server/test/support/gpx';
import { startBackend } from './backend';

let mockBackend;
jest.mock('@/infrastructure/server-address', () => ({ SERVER_ADDRESS: mockBackend.url }));

configure({ asyncUtilTimeout: 20_000 });

// Answers come from a real server, in their own time and so outside any act().
const logError = console.error;
console.error = (message, ...rest) => /act\(\.\.\.\)/.test(message) || logError(message, ...rest);

export const backend = () => mockBackend;
export const seen = async (text) => (await screen.findAllByText(text))[0];
export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
export const go = (path) => act(() => jest.requireActual('expo-router').router.navigate(path));

/** Starts the app afresh on what the device has stored, as after a restart of the phone. */
export async function launch() {
  if (!screen.isDetached) screen.unmount();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await jest.requireActual('@/infrastructure/rider-store').forgetRider();
  jest.requireActual('@/infrastructure/http').authorizeCalls(null);
  jest
    .requireActual('@/features/session/application/session')
    .useSession.setState({ status: 'starting' });
  if (stored.length > 0) await AsyncStorage.multiSet(stored);
  render(<ExpoRoot context={getMockContext('./src/app')} location="/" />);
}

export async function signIn() {
  await launch();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), `${randomUUID()}@example.com`);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await tap('Continue');
  await seen('20 of 20 forecasts left this week');
}

export async function importFile(gpx = northboundGpx(42)) {
  const uri = join(mockBackend.dir, 'ride.gpx');
  writeFileSync(uri, gpx);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'ride.gpx', size: gpx.length }] });
  await go('/import');
  await tap('Choose a GPX file');
}

export async function forecastARide() {
  await signIn();
  await importFile();
  await tap('Forecast');
  await seen('At the start');
}

beforeAll(async () => void (mockBackend = await startBackend()));
afterAll(() => mockBackend.stop());
beforeEach(async () => {
  mockBackend.line = () => 'up';
  mockBackend.setWeather({});
  keychain.clear();
  await AsyncStorage.clear();
});
