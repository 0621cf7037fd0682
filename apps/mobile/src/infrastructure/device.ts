import { deviceSchema, type Device, type Units } from '@cwg/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { secretStorage } from './secret-storage';

/**
 * Outside the cache, so that it outlives sign-out: the weekly quota belongs to the device. In the
 * keychain too, since on iOS that outlives a reinstall, and with it the token that is bound to the id.
 */
const ID_PLACES = [
  { storage: secretStorage, key: 'cwg.device-id' },
  { storage: AsyncStorage, key: 'cwg:device-id' },
];

export async function deviceId(): Promise<string> {
  const stored = await Promise.all(
    ID_PLACES.map(({ storage, key }) => storage.getItem(key).catch(() => null)),
  );
  const id =
    stored.find((one) => deviceSchema.shape.deviceId.safeParse(one).success) ?? randomUUID();
  for (const [at, { storage, key }] of ID_PLACES.entries()) {
    if (stored[at] !== id) await storage.setItem(key, id).catch(() => undefined);
  }
  return id;
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Browsers report no measurement system, only a region. */
function deviceUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  return (measurementSystem ?? regionCode)?.toLowerCase() === 'us' ? 'imperial' : 'metric';
}

export async function describeDevice(): Promise<Device> {
  return { deviceId: await deviceId(), timeZone: deviceTimeZone(), units: deviceUnits() };
}
