import { Figures } from '@cwg/advice';
import {
  DEFAULT_PREFERENCES,
  patchedPreferences,
  type Preferences,
  type PreferencesPatch,
} from '@cwg/contracts';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { changeMe, me } from '@/features/session/application/me';
import { asFailure, type Failure } from '@/infrastructure/failure';
import { riderStore } from '@/infrastructure/rider-store';
import { clockIn } from '@/localization/dates';
import { savePreferences } from '../data/preferences-api';

/** Changes that show at once and are still on their way to the server, oldest first. */
const useUnsaved = riderStore<{ patches: PreferencesPatch[] }>({ patches: [] });
let saving = Promise.resolve();

export function usePreferences(): Preferences {
  const saved = me.use((rider) => rider?.preferences) ?? DEFAULT_PREFERENCES;
  const { patches } = useUnsaved();
  return useMemo(() => patches.reduce<Preferences>(patchedPreferences, saved), [saved, patches]);
}

/** Saves one call at a time, so that quick taps arrive in order. A failure undoes all that wait. */
export function changePreferences(
  patch: PreferencesPatch,
  onFailure: (failure: Failure) => void,
): void {
  useUnsaved.setState(({ patches }) => ({ patches: [...patches, patch] }));
  saving = saving.then(async () => {
    if (!useUnsaved.getState().patches.includes(patch)) return;
    try {
      changeMe({ preferences: await savePreferences(patch) });
      useUnsaved.setState(({ patches }) => ({ patches: patches.slice(1) }));
    } catch (error) {
      useUnsaved.setState({ patches: [] });
      onFailure(asFailure(error));
    }
  });
}

/** Settles once no change is on its way, so that advice follows what the rider last saw. */
export function preferencesSaved(): Promise<void> {
  return saving;
}

const deviceClock24 = getCalendars()[0].uses24hourClock;

/** Figures in the rider's units, with times in a ride's zone or else the phone's. */
export function useFigures(ride: { startAt?: string; timeZone?: string } = {}): Figures {
  const { startAt, timeZone } = ride;
  // Every row of a list calls this, so it follows the units and nothing else.
  const saved = me.use((rider) => rider?.preferences.units) ?? DEFAULT_PREFERENCES.units;
  const units =
    useUnsaved(({ patches }) => patches.findLast((patch) => patch.units)?.units) ?? saved;
  return useMemo(() => {
    const clock24 = deviceClock24 ?? units === 'metric';
    return new Figures({
      units,
      clock24,
      startAt,
      utcOffsetMin: (time) => clockIn(timeZone, time).utcOffset(),
    });
  }, [units, startAt, timeZone]);
}
