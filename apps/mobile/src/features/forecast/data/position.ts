import type { LatLon } from '@cwg/advice';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Failure } from '@/infrastructure/failure';
import { strings } from '@/localization/strings';

/** `maximumAge` is for the web, where the default is the last position however old. */
const FRESH_AND_COARSE = { accuracy: Accuracy.Balanced, maximumAge: 0 };

export async function locationAllowed(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

export async function currentPosition(): Promise<LatLon & { accuracyKm: number }> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Failure('denied', strings.plan.denied);
  const { coords } = await getCurrentPositionAsync(FRESH_AND_COARSE).catch(() => {
    throw new Failure('no_position', strings.plan.noPosition);
  });
  return { lat: coords.latitude, lon: coords.longitude, accuracyKm: (coords.accuracy ?? 0) / 1000 };
}
