import { Figures } from '@cwg/advice';
import { DEFAULT_PREFERENCES, type Preferences } from '@cwg/contracts';
import { getCalendars } from 'expo-localization';
import moment from 'moment';
import { useMemo } from 'react';
import { changeMe, useMe } from '@/features/session/application/session';
import { asFailure } from '@/infrastructure/failure';
import { riderStore } from '@/infrastructure/rider-store';
import { savePreferences } from '../data/preferences-api';

/** Changes that show at once and are still on their way to the server. */
const useUnsaved = riderStore<{ patch: Partial<Preferences> | null }>({ patch: null });
let saving = false;

export function usePreferences(): Preferences {
  const saved = useMe(({ me }) => me?.preferences) ?? DEFAULT_PREFERENCES;
  const { patch } = useUnsaved();
  return useMemo(() => ({ ...saved, ...patch }), [saved, patch]);
}

/** Saves one call at a time, so that quick taps arrive in order. A failure undoes them all. */
export async function changePreferences(
  change: Partial<Preferences>,
  onFailure: (message: string) => void,
): Promise<void> {
  useUnsaved.setState(({ patch }) => ({ patch: { ...patch, ...change } }));
  if (saving) return;
  saving = true;
  try {
    let sent;
    do {
      sent = useUnsaved.getState().patch ?? {};
      changeMe({ preferences: await savePreferences(sent) });
    } while (sent !== useUnsaved.getState().patch);
  } catch (error) {
    onFailure(asFailure(error).message);
  }
  saving = false;
  useUnsaved.setState({ patch: null });
}

const deviceClock24 = getCalendars()[0].uses24hourClock;

/** Figures in the rider's units and on the device's clock. */
export function useFigures(startAt?: string): Figures {
  // Every row of a list calls this, so it follows the units and nothing else.
  const saved = useMe(({ me }) => me?.preferences.units) ?? DEFAULT_PREFERENCES.units;
  const units = useUnsaved(({ patch }) => patch?.units) ?? saved;
  return useMemo(() => {
    const clock24 = deviceClock24 ?? units === 'metric';
    return new Figures({
      units,
      clock24,
      startAt,
      utcOffsetMin: (time) => moment(time).utcOffset(),
    });
  }, [units, startAt]);
}
