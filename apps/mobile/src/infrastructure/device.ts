import { deviceSchema, type Device, type Units } from '@cwg/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

/** Outside the cache, so that it outlives sign-out: the weekly quota belongs to the device. */
const DEVICE_ID_KEY = 'cwg:device-id';

async function deviceId(): Promise<string> {
  const stored = await AsyncStorage.getItem(DEVICE_ID_KEY).catch(() => null);
  const id = deviceSchema.shape.deviceId.safeParse(stored).data ?? randomUUID();
  if (id !== stored) await AsyncStorage.setItem(DEVICE_ID_KEY, id).catch(() => undefined);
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
